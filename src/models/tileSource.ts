import {z} from 'zod';

import {sharedEntitySchema} from './sharedEntity';

export const MAX_TILE_ZOOM = 24;

/** The ID names the source's tile file. */
const sourceIdSchema = z.string().regex(/^[\w-]+$/);
const zoomSchema = z.int().min(0).max(MAX_TILE_ZOOM);
const httpUrlSchema = z.string().regex(/^https?:\/\//i);

/** `mercator` is in EPSG:3857 metres, `geographic` in degrees of longitude and latitude. */
const projectionSchema = z.enum(['mercator', 'geographic']);

export type Projection = z.infer<typeof projectionSchema>;

export const tileMatrixSchema = z.object({
  id: z.string(),
  /** `left`, `top` and `pixelSize` are in the projection's unit. */
  left: z.number(),
  top: z.number(),
  pixelSize: z.number().positive(),
  tileWidth: z.int().positive(),
  tileHeight: z.int().positive(),
  minColumn: z.int(),
  maxColumn: z.int(),
  minRow: z.int(),
  maxRow: z.int(),
});

export type TileMatrix = z.infer<typeof tileMatrixSchema>;

const xyzDefinitionSchema = z.object({
  type: z.literal('xyz'),
  urlTemplate: httpUrlSchema,
});

const wmsDefinitionSchema = z.object({
  type: z.literal('wms'),
  url: httpUrlSchema,
  version: z.string(),
  layerName: z.string(),
  format: z.string(),
  /** The code as the server spells it. */
  crs: z.string(),
  projection: projectionSchema,
});

const wmtsDefinitionSchema = z.object({
  type: z.literal('wmts'),
  /** Its remaining placeholders are `{TileMatrix}`, `{TileRow}` and `{TileCol}`. */
  urlTemplate: httpUrlSchema,
  projection: projectionSchema,
  /** Coarsest first. */
  matrices: z.array(tileMatrixSchema).min(1),
});

const mbtilesDefinitionSchema = z.object({type: z.literal('mbtiles')});

export type WmsDefinition = z.infer<typeof wmsDefinitionSchema>;
export type WmtsDefinition = z.infer<typeof wmtsDefinitionSchema>;

const coverageShape = {
  id: sourceIdSchema,
  attribution: z.string(),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  /** Null for the whole world. East exceeds 180 across the antimeridian. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
};

/** Base maps belong to the device, and every project can use them. */
export const baseMapSchema = z.object({
  ...coverageShape,
  name: z.string().min(1),
  createdAt: z.number(),
  updatedAt: z.number(),
  definition: z.union([xyzDefinitionSchema, mbtilesDefinitionSchema]),
});

export type BaseMap = z.infer<typeof baseMapSchema>;

/** What a layer of kind `raster` or `wms` draws. */
export const rasterSourceSchema = sharedEntitySchema.extend({
  ...coverageShape,
  layerId: z.string(),
  definition: z.union([
    wmsDefinitionSchema,
    wmtsDefinitionSchema,
    mbtilesDefinitionSchema,
    z.object({type: z.literal('groundOverlay')}),
  ]),
  /** Relative to the project directory; null for a service. */
  filePath: z.string().nullable(),
});

export type RasterSource = z.infer<typeof rasterSourceSchema>;

/** A base map or raster layer, as a pyramid of Web Mercator tiles. */
export interface TileSource extends Pick<BaseMap, keyof typeof coverageShape> {
  name: string;
  /** Changes when the source is edited, so that tiles held in memory can be dropped. */
  revision: number;
  definition: BaseMap['definition'] | RasterSource['definition'];
  /** Set when the tiles come from a file of a project. */
  projectFile: {projectId: string; filePath: string} | null;
}

export function isRemoteSource({definition}: TileSource): boolean {
  return definition.type !== 'mbtiles' && definition.type !== 'groundOverlay';
}

export function createBaseMapSource(baseMap: BaseMap): TileSource {
  return {...baseMap, revision: baseMap.updatedAt, projectFile: null};
}

export function createLayerSource(
  rasterSource: RasterSource,
  name: string,
): TileSource {
  const {projectId, filePath} = rasterSource;
  return {
    ...rasterSource,
    name,
    revision: rasterSource.updatedAt,
    projectFile: filePath === null ? null : {projectId, filePath},
  };
}
