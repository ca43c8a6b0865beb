import {hasStandardWkt, writeWkt} from '@/geodesy/wkt/writeWkt';
import type {Geometry} from '@/models/geometry';
import type {WkbView} from '@/models/wkbView';
import {hasEveryHeight} from '@/models/wkbView';

import type {
  ExportColumn,
  ExportFeature,
  ExportFormat,
  ExportJob,
  ExportLayer,
} from '../export/ExportFormat';
import {createNameColumn} from '../export/listColumns';
import {
  hasMissingHeights,
  reportCount,
  reportIf,
  reportNames,
  reportRenamedColumns,
} from '../export/losses';
import {orientRings} from '../export/orientRings';
import {encodeUtf8} from '../export/OutputFile';
import {UniqueNames} from '../export/UniqueNames';
import {sanitizeFileName} from '../sanitizeFileName';
import {
  DbfWriter,
  listDbfNames,
  MAX_COLUMN_COUNT,
  MAX_TEXT_BYTE_COUNT,
} from './DbfWriter';
import type {ShapeParts, ShapeType} from './ShpWriter';
import {ShpWriter} from './ShpWriter';

const SHAPE_TYPES: Record<Geometry['type'], ShapeType[]> = {
  Point: ['point'],
  MultiPoint: ['multipoint'],
  LineString: ['line'],
  MultiLineString: ['line'],
  Polygon: ['polygon'],
  MultiPolygon: ['polygon'],
  GeometryCollection: ['multipoint', 'line', 'polygon'],
};

const PART_TYPES: Record<ShapeType, Geometry['type']> = {
  point: 'Point',
  multipoint: 'Point',
  line: 'LineString',
  polygon: 'Polygon',
};

/** Links are joined with semicolons. Those that do not fit one column continue in the next. */
function listPhotoColumns({photosByRowId}: ExportLayer): ExportColumn[] {
  const photoLists = [...photosByRowId.values()];
  const linkByteCount = photoLists
    .flat()
    .reduce((count, {linkPath}) => Math.max(count, linkPath.length + 1), 1);
  const maxPhotoCount = photoLists.reduce(
    (count, photos) => Math.max(count, photos.length),
    0,
  );
  const linksPerColumn = Math.floor(MAX_TEXT_BYTE_COUNT / linkByteCount);
  return Array.from(
    {length: Math.ceil(maxPhotoCount / linksPerColumn)},
    (_, index) => ({
      name: index === 0 ? 'photos' : `photos_${index}`,
      type: 'text',
      role: 'photos',
      maxByteCount: Math.min(maxPhotoCount, linksPerColumn) * linkByteCount,
      getValue: ({rowId}) =>
        photosByRowId
          .get(rowId)
          ?.slice(index * linksPerColumn, (index + 1) * linksPerColumn)
          .map(photo => photo.linkPath)
          .join(';'),
    }),
  );
}

/** A DBF table needs at least one column. */
function listTableColumns(layer: ExportLayer): ExportColumn[] {
  const columns = [...layer.columns, ...listPhotoColumns(layer)];
  return columns.length > 0 ? columns : [createNameColumn(0)];
}

/** Points join the multipoints where a layer has both. Features without geometry go with the first type. */
function listShapeTypes({geometryTypes}: ExportLayer): ShapeType[] {
  const types = new Set(geometryTypes.flatMap(type => SHAPE_TYPES[type]));
  if (types.has('multipoint')) {
    types.delete('point');
  }
  return types.size > 0 ? [...types] : ['point'];
}

/** Returns those vertices of `geometry` that a shapefile of `type` holds. */
function listShapeParts(geometry: WkbView, type: ShapeType): ShapeParts {
  if (geometry.type !== PART_TYPES[type]) {
    return geometry.members.flatMap(member => listShapeParts(member, type));
  }
  if (type === 'polygon') {
    orientRings(geometry.sequences, 'clockwise');
  }
  return geometry.sequences;
}

/** The contents of one shapefile. The format cannot mark a missing height, so shapes without heights get their own. */
interface ShapeGroup {
  type: ShapeType;
  hasZ: boolean;
}

function hasCompleteHeights(layer: ExportLayer): boolean {
  return layer.heightFeatureCount > layer.partialHeightCount;
}

function isSplitByHeights(layer: ExportLayer): boolean {
  return hasCompleteHeights(layer) && hasMissingHeights(layer);
}

function listShapeGroups(layer: ExportLayer): ShapeGroup[] {
  return listShapeTypes(layer).flatMap(type =>
    isSplitByHeights(layer)
      ? [
          {type, hasZ: true},
          {type, hasZ: false},
        ]
      : {type, hasZ: hasCompleteHeights(layer)},
  );
}

function formatFileName(layer: ExportLayer, {type, hasZ}: ShapeGroup): string {
  return [
    sanitizeFileName(layer.layer.name),
    listShapeTypes(layer).length > 1 ? `_${type}s` : '',
    isSplitByHeights(layer) && !hasZ ? '_2d' : '',
  ].join('');
}

async function createShapefile(
  job: ExportJob,
  layer: ExportLayer,
  {type, hasZ}: ShapeGroup,
  name: string,
) {
  const {files} = job.services;
  const basePath = `${job.outputDirectory}/${name}`;
  const createFile = (extension: string) =>
    job.createFile(`${basePath}.${extension}`);
  const shp = new ShpWriter(createFile('shp'), createFile('shx'), type, hasZ);
  const dbf = new DbfWriter(
    createFile('dbf'),
    listTableColumns(layer).slice(0, MAX_COLUMN_COUNT),
  );
  await files.writeFile(`${basePath}.prj`, encodeUtf8(writeWkt(job.system)));
  await files.writeFile(`${basePath}.cpg`, encodeUtf8('UTF-8'));
  await shp.begin();
  await dbf.begin();
  return {shp, dbf};
}

async function writeLayer(
  job: ExportJob,
  layer: ExportLayer,
  fileNames: UniqueNames,
): Promise<void> {
  const groups = listShapeGroups(layer);
  const isSplit = isSplitByHeights(layer);
  // A file is created by its first record, since a collection may lack some types.
  const shapefiles = new Map<ShapeGroup, {shp: ShpWriter; dbf: DbfWriter}>();
  await job.readFeatures(layer, async features => {
    for (const group of groups) {
      const shapes: ShapeParts[] = [];
      const records: ExportFeature[] = [];
      for (const feature of features) {
        const parts = feature.geometry
          ? listShapeParts(feature.geometry, group.type)
          : [];
        const isInGroup = feature.geometry
          ? parts.length > 0 &&
            (!isSplit || parts.every(hasEveryHeight) === group.hasZ)
          : group === groups[0];
        if (isInGroup) {
          shapes.push(parts);
          records.push(feature);
        }
      }
      if (records.length > 0) {
        const shapefile =
          shapefiles.get(group) ??
          (await createShapefile(
            job,
            layer,
            group,
            fileNames.claim(formatFileName(layer, group)),
          ));
        shapefiles.set(group, shapefile);
        await shapefile.shp.writeShapes(shapes);
        await shapefile.dbf.writeRecords(records);
      }
    }
  });
  for (const {shp, dbf} of shapefiles.values()) {
    await shp.finish();
    await dbf.finish();
  }
}

export const SHAPEFILE_FORMAT: ExportFormat = {
  title: 'Shapefile',
  extension: 'shp',
  zipExtension: 'zip',
  mimeType: 'application/zip',
  isWgs84Only: false,
  listLosses(layer, {system}) {
    const allColumns = listTableColumns(layer);
    const columns = allColumns.slice(0, MAX_COLUMN_COUNT);
    const longColumns = columns.filter(
      column => column.maxByteCount > MAX_TEXT_BYTE_COUNT,
    );
    return [
      ...reportRenamedColumns(columns, listDbfNames(columns)),
      ...reportNames(
        longColumns.map(column => column.name),
        'exporting:losses.cutText',
      ),
      ...reportNames(
        allColumns.slice(MAX_COLUMN_COUNT).map(column => column.name),
        'exporting:losses.droppedColumns',
      ),
      ...reportIf(
        listShapeTypes(layer).length > 1,
        'exporting:losses.splitByType',
      ),
      ...reportIf(isSplitByHeights(layer), 'exporting:losses.splitByHeights'),
      ...reportCount(
        layer.partialHeightCount,
        'exporting:losses.partialHeights',
      ),
      ...reportIf(!hasStandardWkt(system), 'exporting:losses.customProjection'),
    ];
  },
  async write(job) {
    const fileNames = new UniqueNames();
    for (const layer of job.layers) {
      await writeLayer(job, layer, fileNames);
    }
  },
};
