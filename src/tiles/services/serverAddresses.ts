import {
  getQueryName,
  joinUrl,
  parseUrl,
  setQueryParameters,
  splitUrl,
} from '../urls';

/** What a pasted GetCapabilities, GetMap or GetTile request adds to the address of its server. */
const REQUEST_PARAMETER_NAMES = [
  'SERVICE',
  'REQUEST',
  'VERSION',
  'ACCEPTVERSIONS',
  'FORMAT',
  'LAYERS',
  'STYLES',
  'SRS',
  'CRS',
  'BBOX',
  'WIDTH',
  'HEIGHT',
  'TRANSPARENT',
  'LAYER',
  'STYLE',
  'TILEMATRIXSET',
  'TILEMATRIX',
  'TILEROW',
  'TILECOL',
];

/** Keeps the parameters that belong to the server, such as a key or MapServer's `map`. */
function getServerUrl(url: string): string {
  return setQueryParameters(
    url,
    Object.fromEntries(REQUEST_PARAMETER_NAMES.map(name => [name, null])),
  );
}

/** Returns the addresses at which the server may have its capabilities, the likeliest first. */
export function listCapabilitiesUrls(enteredUrl: string): string[] {
  const serverUrl = getServerUrl(enteredUrl);
  const server = splitUrl(serverUrl);
  if (/\.xml$/i.test(server.path)) {
    return [serverUrl];
  }
  const wmsUrl = setQueryParameters(serverUrl, {
    SERVICE: 'WMS',
    REQUEST: 'GetCapabilities',
    VERSION: /[?&]version=(1\.[13]\.\d)/i.exec(enteredUrl)?.[1] ?? null,
  });
  const wmtsUrls = [
    setQueryParameters(serverUrl, {
      SERVICE: 'WMTS',
      REQUEST: 'GetCapabilities',
    }),
    joinUrl({
      ...server,
      path: server.path.replace(
        /(\/1\.0\.0)?\/?$/,
        '/1.0.0/WMTSCapabilities.xml',
      ),
    }),
  ];
  return /wmts/i.test(enteredUrl) && !/[?&]service=wms/i.test(enteredUrl)
    ? [...wmtsUrls, wmsUrl]
    : [wmsUrl, ...wmtsUrls];
}

function getHostName(origin: string): string {
  return origin.replace(/^\w+:\/\/|:\d+$/g, '');
}

/**
 * Gives an address that the capabilities name the scheme, port and query of the address that
 * the user entered, which servers behind a proxy do not know. Returns null for another host.
 */
export function resolveOnSameHost(
  advertisedUrl: string,
  enteredUrl: string,
): string | null {
  const advertised = parseUrl(advertisedUrl);
  const server = splitUrl(getServerUrl(enteredUrl));
  if (
    !advertised ||
    getHostName(advertised.origin) !== getHostName(server.origin)
  ) {
    return null;
  }
  const advertisedNames = advertised.queryPairs.map(getQueryName);
  const missingPairs = server.queryPairs.filter(
    pair => !advertisedNames.includes(getQueryName(pair)),
  );
  return joinUrl({
    ...advertised,
    origin: server.origin,
    queryPairs: [...advertised.queryPairs, ...missingPairs],
  });
}

/** Returns where key-value requests go. Servers often advertise an internal host, so the entered one wins. */
export function resolveEndpoint(
  advertisedUrl: string,
  enteredUrl: string,
): string {
  const isStaticDocument = /\.xml$/i.test(splitUrl(enteredUrl).path);
  const fallbackUrl =
    isStaticDocument && parseUrl(advertisedUrl) ? advertisedUrl : enteredUrl;
  return getServerUrl(
    resolveOnSameHost(advertisedUrl, enteredUrl) ?? fallbackUrl,
  );
}
