import {clamp} from '@/models/clamp';
import type {Bounds} from '@/models/geometry';
import {createTimeSlicer} from '@/models/task';
import type {
  Projection,
  TileMatrix,
  WmsDefinition,
  WmtsDefinition,
} from '@/models/tileSource';
import {MAX_TILE_ZOOM, tileMatrixSchema} from '@/models/tileSource';
import {UserError} from '@/models/UserError';

import {WORLD_SIZE_M} from '../tileGrid';
import {joinUrl, parseUrl, setQueryParameters} from '../urls';
import type {
  Capabilities,
  MatrixLimits,
  MatrixSet,
  WmsCapabilities,
  WmsLayer,
  WmtsCapabilities,
  WmtsLayer,
} from './capabilities';
import {PROJECTIONS_BY_CRS} from './capabilities';
import {getMatrixZoom} from './fetchWmtsTile';
import {resolveEndpoint, resolveOnSameHost} from './serverAddresses';

const WMS_MAX_ZOOM = 21;
const MAX_LISTED_CRS_COUNT = 3;
/** WMTS scales assume pixels of this size. */
const STANDARD_PIXEL_SIZE_M = 0.00028;
/** Best first. Variants such as `image/png8` and `image/jpgpng` follow the exact types. */
const FORMAT_PATTERNS = [
  /^image\/png$/i,
  /^image\/(png|jpgpng)/i,
  /^image\/jpe?g/i,
  /^image\/(webp|gif)/i,
];

interface LayerDrawing {
  definition: WmsDefinition | WmtsDefinition;
  minZoom: number;
  maxZoom: number;
}

export interface ServerLayer {
  name: string;
  title: string;
  attribution: string;
  bounds: Bounds | null;
  /** How to draw the layer, or why it cannot be drawn. */
  drawing: LayerDrawing | UserError;
}

function chooseFormat(formats: string[]): string | undefined {
  return FORMAT_PATTERNS.flatMap(pattern =>
    formats.filter(format => pattern.test(format)),
  )[0];
}

function createCrsProblem(codes: string[]): UserError {
  return codes.length === 0
    ? new UserError('baseMaps:server.incomplete')
    : new UserError('baseMaps:server.unsupportedCrs', {
        codes: [...new Set(codes)].slice(0, MAX_LISTED_CRS_COUNT).join(', '),
      });
}

function planWmsDrawing(
  {version, getMapUrl, formats}: WmsCapabilities,
  {name, crsGroups}: WmsLayer,
  enteredUrl: string,
): ServerLayer['drawing'] {
  const format = chooseFormat(formats);
  if (!format) {
    return new UserError('baseMaps:server.unsupportedFormat');
  }
  for (const [crs, projection] of PROJECTIONS_BY_CRS) {
    if (crsGroups.some(group => group.has(crs))) {
      const url = resolveEndpoint(getMapUrl, enteredUrl);
      return {
        definition: {
          type: 'wms',
          url,
          version,
          layerName: name,
          format,
          crs,
          projection,
        },
        minZoom: 0,
        maxZoom: WMS_MAX_ZOOM,
      };
    }
  }
  return createCrsProblem(crsGroups.flatMap(group => [...group]));
}

/** EPSG:4326 corners are latitude first, but some servers ignore that; a value beyond 90° shows it. */
function readCorner([first, second]: number[], crs: string): [number, number] {
  return crs === 'EPSG:4326' && Math.abs(first) <= 90
    ? [second, first]
    : [first, second];
}

function listMatrices(
  {crs, matrices}: MatrixSet,
  projection: Projection,
  limits: Map<string, MatrixLimits>,
): TileMatrix[] {
  const unitsPerMetre = projection === 'mercator' ? 1 : 360 / WORLD_SIZE_M;
  const hasLimits = matrices.some(({id}) => limits.has(id));
  return matrices
    .filter(({id}) => !hasLimits || limits.has(id))
    .map(({id, scaleDenominator, topLeftCorner, tileSize, matrixSize}) => {
      const [left, top] = readCorner(topLeftCorner, crs);
      return {
        id,
        left,
        top,
        pixelSize: scaleDenominator * STANDARD_PIXEL_SIZE_M * unitsPerMetre,
        tileWidth: tileSize[0],
        tileHeight: tileSize[1],
        minColumn: 0,
        maxColumn: matrixSize[0] - 1,
        minRow: 0,
        maxRow: matrixSize[1] - 1,
        ...limits.get(id),
      };
    })
    .sort((first, second) => second.pixelSize - first.pixelSize);
}

/** Prefers the host that the user entered: its REST template, then its key-value endpoint. */
function createWmtsTemplate(
  {getTileUrl}: WmtsCapabilities,
  layer: WmtsLayer,
  matrixSetId: string,
  format: string,
  enteredUrl: string,
): string | null {
  const values = {
    ...layer.dimensionDefaults,
    LAYER: layer.name,
    STYLE: layer.style,
    TILEMATRIXSET: matrixSetId,
  };
  const valuesByName = new Map(
    Object.entries(values).map(([name, value]) => [name.toUpperCase(), value]),
  );
  const templates = layer.templates
    .filter(template => template.format === format)
    .map(({urlTemplate}) =>
      urlTemplate.replace(/\{([^{}]+)\}/g, (placeholder, name: string) => {
        const value = valuesByName.get(name.toUpperCase());
        return value === undefined ? placeholder : encodeURIComponent(value);
      }),
    );
  const [ownTemplate] = templates.flatMap(
    template => resolveOnSameHost(template, enteredUrl) ?? [],
  );
  if (ownTemplate) {
    return ownTemplate;
  }
  if (getTileUrl === null) {
    const otherTemplate = parseUrl(templates[0] ?? '');
    return otherTemplate && joinUrl(otherTemplate);
  }
  const url = setQueryParameters(resolveEndpoint(getTileUrl, enteredUrl), {
    SERVICE: 'WMTS',
    REQUEST: 'GetTile',
    VERSION: '1.0.0',
    FORMAT: format,
    ...values,
  });
  return `${url}&TILEMATRIX={TileMatrix}&TILEROW={TileRow}&TILECOL={TileCol}`;
}

function planWmtsDrawing(
  capabilities: WmtsCapabilities,
  layer: WmtsLayer,
  enteredUrl: string,
): ServerLayer['drawing'] {
  const format =
    chooseFormat(layer.templates.map(template => template.format)) ??
    chooseFormat(layer.formats);
  if (!format) {
    return new UserError('baseMaps:server.unsupportedFormat');
  }
  const links = layer.matrixSetLinks.flatMap(link => {
    const matrixSet = capabilities.matrixSets.get(link.id);
    return matrixSet?.matrices.length ? [{...link, matrixSet}] : [];
  });
  for (const [crs, projection] of PROJECTIONS_BY_CRS) {
    const link = links.find(({matrixSet}) => matrixSet.crs === crs);
    if (link) {
      const matrices = listMatrices(link.matrixSet, projection, link.limits);
      const urlTemplate = createWmtsTemplate(
        capabilities,
        layer,
        link.id,
        format,
        enteredUrl,
      );
      if (!urlTemplate || !matrices.every(isValidMatrix)) {
        return new UserError('baseMaps:server.incomplete');
      }
      const [minZoom, maxZoom] = [matrices[0], matrices[matrices.length - 1]]
        .map(matrix => Math.round(getMatrixZoom(matrix, projection)))
        .map(zoom => clamp(zoom, 0, MAX_TILE_ZOOM));
      return {
        definition: {type: 'wmts', urlTemplate, projection, matrices},
        // One zoom below the coarsest matrix takes only four of its tiles.
        minZoom: Math.max(0, minZoom - 1),
        maxZoom,
      };
    }
  }
  return createCrsProblem(links.map(({matrixSet}) => matrixSet.crs));
}

function isValidMatrix(matrix: TileMatrix): boolean {
  return tileMatrixSchema.safeParse(matrix).success;
}

/** Works out the requests for each layer. A server can list thousands, so this yields to the event loop. */
export async function listServerLayers(
  capabilities: Capabilities,
  enteredUrl: string,
  signal?: AbortSignal,
): Promise<ServerLayer[]> {
  const slicer = createTimeSlicer(signal);
  const layers: ServerLayer[] = [];
  for (const [index, {name, title, bounds}] of capabilities.layers.entries()) {
    const details =
      capabilities.service === 'WMS'
        ? {
            attribution: capabilities.layers[index].attribution,
            drawing: planWmsDrawing(
              capabilities,
              capabilities.layers[index],
              enteredUrl,
            ),
          }
        : {
            attribution: capabilities.attribution,
            drawing: planWmtsDrawing(
              capabilities,
              capabilities.layers[index],
              enteredUrl,
            ),
          };
    layers.push({name, title, bounds, ...details});
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return layers;
}
