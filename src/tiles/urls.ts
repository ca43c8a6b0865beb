import type {TileSource} from '@/models/tileSource';
import {UserError} from '@/models/UserError';

import {flipRow} from './tileGrid';
import type {TileAddress} from './tileGrid';

// React Native's URL class has no setters and misreads hosts, and templates are not valid URLs.
const URL_PATTERN =
  /^(https?):\/\/(?:([^/?#\s]*)@)?([^/?#@\\\s]+)(\/[^?#]*)?(?:\?([^#]*))?(?:#.*)?$/i;
const SUBDOMAIN_PATTERN = /\{(s|(?:switch:)?[\w-]+(?:,[\w-]+)+)\}/;
const TILE_PLACEHOLDER_PATTERN = /\{(z|zoom|x|y|-y|quadkey|q|r)\}/gi;

interface UrlParts {
  /** Scheme, host and port in lowercase. */
  origin: string;
  /** The percent-encoded `username:password`, if the URL has one. */
  userInfo: string | null;
  path: string;
  /** Percent-encoded `name=value` pairs. */
  queryPairs: string[];
}

/** Returns null unless `url` is an HTTP or HTTPS address. */
export function parseUrl(url: string): UrlParts | null {
  const match = URL_PATTERN.exec(url.trim());
  if (!match) {
    return null;
  }
  const [, scheme, userInfo = null, host, path = '', query = ''] = match;
  return {
    origin: `${scheme}://${host}`
      .toLowerCase()
      .replace(/^(http:.*):80$|^(https:.*):443$/, '$1$2'),
    userInfo,
    path,
    queryPairs: query.split('&').filter(Boolean),
  };
}

export function splitUrl(url: string): UrlParts {
  const parts = parseUrl(url);
  if (!parts) {
    throw new TypeError('url must start with http:// or https://');
  }
  return parts;
}

/** Leaves `userInfo` out, so that no password is stored with an address. */
export function joinUrl({origin, path, queryPairs}: UrlParts): string {
  return (
    origin + path + (queryPairs.length > 0 ? `?${queryPairs.join('&')}` : '')
  );
}

/** For display. A subdomain placeholder is left out. */
export function getHost(url: string): string {
  return splitUrl(url).origin.replace(/^\w+:\/\/(\{[^}]*\}\.)?/, '');
}

export function getQueryName(queryPair: string): string {
  return queryPair.split('=')[0].toUpperCase();
}

/** Sets the parameters, replacing those of the same name in any letter case. Null removes one. */
export function setQueryParameters(
  url: string,
  parameters: Record<string, string | null>,
): string {
  const parts = splitUrl(url);
  const names = Object.keys(parameters).map(getQueryName);
  const addedPairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === null
      ? []
      : [`${encodeURIComponent(name)}=${encodeURIComponent(value)}`],
  );
  const keptPairs = parts.queryPairs.filter(
    pair => !names.includes(getQueryName(pair)),
  );
  return joinUrl({...parts, queryPairs: [...keptPairs, ...addedPairs]});
}

/** Returns one template for each subdomain of `{s}` or `{a,b,c}`. */
export function expandSubdomains(urlTemplate: string): string[] {
  const match = SUBDOMAIN_PATTERN.exec(urlTemplate);
  if (!match) {
    return [urlTemplate];
  }
  const names = match[1] === 's' ? 'a,b,c' : match[1].replace('switch:', '');
  return names.split(',').map(name => urlTemplate.replace(match[0], name));
}

function getQuadkey({z, x, y}: TileAddress): string {
  let quadkey = '';
  for (let bit = z - 1; bit >= 0; bit--) {
    quadkey += ((x >> bit) & 1) + 2 * ((y >> bit) & 1);
  }
  return quadkey;
}

export function createTileUrl(urlTemplate: string, tile: TileAddress): string {
  const {z, x, y} = tile;
  const values: Record<string, string | number> = {
    z,
    zoom: z,
    x,
    y,
    '-y': flipRow(y, z),
    quadkey: getQuadkey(tile),
    q: getQuadkey(tile),
    // Leaflet's suffix for double-resolution tiles.
    r: '',
  };
  const templates = expandSubdomains(urlTemplate);
  return templates[(x + y) % templates.length].replace(
    TILE_PLACEHOLDER_PATTERN,
    (_, name: string) => String(values[name.toLowerCase()]),
  );
}

export function hasQuadkey(urlTemplate: string): boolean {
  return /\{(quadkey|q)\}/i.test(urlTemplate);
}

function hasTilePlaceholders(urlTemplate: string): boolean {
  return (
    hasQuadkey(urlTemplate) ||
    [/\{z(oom)?\}/i, /\{x\}/i, /\{-?y\}/i].every(pattern =>
      pattern.test(urlTemplate),
    )
  );
}

/** Returns why tiles cannot be requested with `urlTemplate`, or null. */
export function findTemplateProblem(urlTemplate: string): UserError | null {
  if (!parseUrl(urlTemplate)) {
    return new UserError('baseMaps:errors.address');
  }
  if (!hasTilePlaceholders(urlTemplate)) {
    return new UserError('baseMaps:errors.placeholders');
  }
  const url = createTileUrl(urlTemplate, {z: 1, x: 0, y: 0});
  const placeholder = /\{[^{}]*\}/.exec(url)?.[0];
  return placeholder
    ? new UserError('baseMaps:errors.unknownPlaceholder', {placeholder})
    : null;
}

/** Returns the address or template of a source's server; null for a file. */
export function getSourceUrl(
  definition: TileSource['definition'],
): string | null {
  if ('urlTemplate' in definition) {
    return definition.urlTemplate;
  }
  return 'url' in definition ? definition.url : null;
}
