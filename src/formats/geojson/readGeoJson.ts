import {findSystemByCode, preloadCatalogue} from '@/geodesy/catalogue';
import {WGS84} from '@/geodesy/systemProperties';
import type {AttributeValue} from '@/models/attributeSchema';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Geometry} from '@/models/geometry';
import {isRecord} from '@/models/isRecord';
import {colorSchema} from '@/models/layerStyle';
import {UserError} from '@/models/UserError';
import type {FileService} from '@/services/FileService';

import type {FieldValues} from '../import/FieldList';
import {FieldList} from '../import/FieldList';
import type {
  ReaderOptions,
  SourceContext,
  SourceFeature,
  SourceReader,
} from '../import/ImportSource';
import type {InputFile} from '../import/InputFiles';
import {getFileTitle} from '../import/InputFiles';
import {reportDamagedGeometry} from '../import/reportDamagedGeometry';
import {decodeText, UTF_8} from '../text/encodings';
import {readFileHead, TextChunkReader} from '../text/TextChunkReader';
import {FeatureSplitter} from './FeatureSplitter';

const TAIL_BYTE_COUNT = 2048;
const GEOJSON_MEMBERS = ['features', 'coordinates', 'geometries'];
const MAX_COLLECTION_DEPTH = 16;
const CRS_MEMBER =
  /"crs"\s*:\s*\{[^{}]*\{[^{}]*"(?:name|code|href)"\s*:\s*"?([^",}]+)/;
/** How deeply each type nests arrays around its positions. */
const NESTING_DEPTHS = new Map<unknown, number>([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

type JsonObject = Record<string, unknown>;

function isFeature(item: JsonObject): boolean {
  return (
    item.type === 'Feature' || ('geometry' in item && 'properties' in item)
  );
}

function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'number' &&
    typeof value[1] === 'number' &&
    typeof (value[2] ?? 0) === 'number'
  );
}

function isCoordinates(value: unknown, depth: number): boolean {
  if (depth === 0) {
    return isPosition(value);
  }
  return (
    Array.isArray(value) &&
    value.every(
      depth === 1 ? isPosition : member => isCoordinates(member, depth - 1),
    )
  );
}

// Checked by hand: zod takes longer per position than the rest of the import.
function isGeometry(value: unknown, collectionDepth = 0): value is Geometry {
  if (!isRecord(value)) {
    return false;
  }
  const {type, coordinates, geometries} = value;
  if (type === 'GeometryCollection') {
    return (
      collectionDepth < MAX_COLLECTION_DEPTH &&
      Array.isArray(geometries) &&
      geometries.every(member => isGeometry(member, collectionDepth + 1))
    );
  }
  const depth = NESTING_DEPTHS.get(type);
  const isEmpty = Array.isArray(coordinates) && coordinates.length === 0;
  return depth !== undefined && (isEmpty || isCoordinates(coordinates, depth));
}

/** An array or object is kept as its JSON text. */
function toAttributeValue(value: unknown): AttributeValue | undefined {
  if (value === null || value === undefined) {
    return undefined;
  }
  return typeof value === 'object'
    ? JSON.stringify(value)
    : (value as AttributeValue);
}

function isEpsgName(name: string | undefined): name is string {
  return name !== undefined && !/CRS:?84/.test(name);
}

function findNamedSystem(name: string | undefined): CoordinateSystem | null {
  return isEpsgName(name)
    ? findSystemByCode(`EPSG:${/\d{4,}/.exec(name)?.[0]}`)
    : WGS84;
}

/** The 2008 format lets a feature or geometry have its own `crs`, but a layer has only one system. */
function hasOtherSystem(
  member: unknown,
  system: CoordinateSystem | null,
): boolean {
  if (!isRecord(member) || !member.crs) {
    return false;
  }
  const name = CRS_MEMBER.exec(JSON.stringify({crs: member.crs}))?.[1];
  return findNamedSystem(name)?.code !== system?.code;
}

/** The 2008 format's `crs` member, which GDAL writes before the features and GeoServer after them. */
async function readDeclaredSystem(
  files: FileService,
  file: InputFile,
  headText: string,
  encoding: string,
): Promise<CoordinateSystem | null> {
  const tail = await files.readRange(
    file.path,
    Math.max(0, file.byteCount - TAIL_BYTE_COUNT),
    TAIL_BYTE_COUNT,
  );
  const name = (CRS_MEMBER.exec(headText) ??
    CRS_MEMBER.exec(decodeText(tail, encoding)))?.[1];
  if (isEpsgName(name)) {
    await preloadCatalogue();
  }
  return findNamedSystem(name);
}

export async function openGeoJsonReader(
  {storage, file}: SourceContext,
  {choices, reportProblem, slicer}: ReaderOptions,
): Promise<SourceReader> {
  const {files} = storage.services;
  const head = await readFileHead(files, file);
  const encoding = choices.encoding ?? head.unicodeEncoding ?? UTF_8;
  const chunks = new TextChunkReader(files, file, encoding);
  const splitter = new FeatureSplitter();
  const fieldList = new FieldList();
  const system = await readDeclaredSystem(files, file, head.text, encoding);
  let featureCount = 0;

  function readFeature(item: JsonObject, number: number): SourceFeature {
    const geometry = isFeature(item) ? (item.geometry ?? null) : item;
    if (geometry !== null && !isGeometry(geometry)) {
      throw new RangeError(`Feature ${number} has an invalid geometry`);
    }
    if (hasOtherSystem(item, system) || hasOtherSystem(geometry, system)) {
      throw new RangeError(`Feature ${number} has another crs than its file`);
    }
    const properties = isRecord(item.properties) ? item.properties : {};
    const values: FieldValues = [];
    if (item.id !== undefined && item.id !== properties.id) {
      fieldList.setValue(
        values,
        'id' in properties ? 'feature_id' : 'id',
        toAttributeValue(item.id),
      );
    }
    for (const name of Object.keys(properties)) {
      fieldList.setValue(values, name, toAttributeValue(properties[name]));
    }
    // The simplestyle convention.
    const color = properties['marker-color'] ?? properties.stroke;
    return {
      layerIndex: 0,
      number,
      geometry,
      values,
      color:
        color === undefined ? undefined : colorSchema.safeParse(color).data,
    };
  }

  return {
    layers: [{name: getFileTitle(file), fieldList}],
    system,
    encoding,
    async readBatch() {
      const features: SourceFeature[] = [];
      for (const item of splitter.write(await chunks.readChunk())) {
        if (
          !isRecord(item) ||
          !(isFeature(item) || GEOJSON_MEMBERS.some(name => name in item))
        ) {
          throw new UserError('importing:errors.notGeoJson');
        }
        if (slicer.isSliceOver()) {
          await slicer.yieldToEventLoop();
        }
        if (!Array.isArray(item.features)) {
          const number = ++featureCount;
          try {
            features.push(readFeature(item, number));
          } catch (error) {
            reportDamagedGeometry(error, reportProblem, number);
          }
        }
      }
      if (chunks.isAtEnd) {
        splitter.close();
      }
      return {features, fraction: chunks.fraction, isLast: chunks.isAtEnd};
    },
  };
}
