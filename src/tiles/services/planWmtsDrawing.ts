import {clamp} from '@/models/clamp';
import type {Projection, TileMatrix} from '@/models/tileSource';
import {MAX_TILE_ZOOM, tileMatrixSchema} from '@/models/tileSource';
import {UserError} from '@/models/UserError';

import {WORLD_SIZE_M} from '../tileGrid';
import {joinUrl, parseUrl, setQueryParameters} from '../urls';
import type {
  MatrixLimits,
  MatrixSet,
  WmtsCapabilities,
  WmtsLayer,
} from './capabilities';
import {PROJECTIONS_BY_CRS} from './capabilities';
import {getMatrixZoom} from './fetchWmtsTile';
import type {LayerDrawing} from './layerDrawing';
import {chooseFormat, createCrsProblem} from './layerDrawing';
import {resolveEndpoint, resolveOnSameHost} from './serverAddresses';

/** WMTS scales assume pixels of this size. */
const STANDARD_PIXEL_SIZE_M = 0.00028;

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

function isValidMatrix(matrix: TileMatrix): boolean {
  return tileMatrixSchema.safeParse(matrix).success;
}

/** Returns how to draw the layer, or why it cannot be drawn. */
export function planWmtsDrawing(
  capabilities: WmtsCapabilities,
  layer: WmtsLayer,
  enteredUrl: string,
): LayerDrawing | UserError {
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
