import {Buffer} from 'node:buffer';

/** As ArcGIS writes them, with no EPSG code and no datum shift. */
export const ESRI_PRJ = {
  wgs84:
    'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]',
  utm33n:
    'PROJCS["WGS_1984_UTM_Zone_33N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",15.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]',
};

export const SHAPE_TYPES = {
  point: 1,
  polygon: 5,
  pointZ: 11,
  polylineZ: 13,
  multiPatch: 31,
};

export interface TestRecord {
  /** One part with one position for a point; no parts for a null shape. */
  parts: number[][][];
  partTypes?: number[];
  cells?: (string | Uint8Array)[];
  isDeleted?: boolean;
  /** Unused bytes before the record, as an edit in place leaves them. */
  gapByteCount?: number;
}

export interface TestShapefile {
  shapeType?: number;
  records: TestRecord[];
  /** Name, dBASE type letter and width. */
  columns?: [string, string, number][];
  languageDriverId?: number;
  prj?: string | null;
  cpg?: string;
}

function encodeIntegers(values: number[], isBigEndian = false): Buffer {
  const bytes = Buffer.from(new Int32Array(values).buffer);
  return isBigEndian ? bytes.swap32() : bytes;
}

function encodeDoubles(values: number[]): Buffer {
  return Buffer.from(new Float64Array(values).buffer);
}

function encodeShape(
  shapeType: number,
  {parts, partTypes = []}: TestRecord,
): Buffer {
  const positions = parts.flat();
  if (parts.length === 0) {
    return encodeIntegers([0]);
  }
  if (shapeType === SHAPE_TYPES.point || shapeType === SHAPE_TYPES.pointZ) {
    return Buffer.concat([
      encodeIntegers([shapeType]),
      encodeDoubles(positions[0]),
    ]);
  }
  const starts = parts.map((_, index) => parts.slice(0, index).flat().length);
  return Buffer.concat([
    encodeIntegers([shapeType]),
    encodeDoubles([0, 0, 0, 0]),
    encodeIntegers([parts.length, positions.length, ...starts, ...partTypes]),
    encodeDoubles(positions.flatMap(position => position.slice(0, 2))),
    encodeDoubles(
      shapeType > 10 ? [0, 0, ...positions.map(position => position[2])] : [],
    ),
  ]);
}

function addShapeHeader(shapeType: number, pieces: Buffer[]): Buffer {
  const body = Buffer.concat(pieces);
  return Buffer.concat([
    encodeIntegers([9994, 0, 0, 0, 0, 0, (100 + body.length) / 2], true),
    encodeIntegers([1000, shapeType]),
    Buffer.alloc(64),
    body,
  ]);
}

function encodeDbf({
  records,
  columns = [],
  languageDriverId = 0,
}: TestShapefile): Buffer {
  const header = Buffer.alloc(32 * (columns.length + 1) + 1);
  header[0] = 3;
  header.writeUInt32LE(records.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(
    columns.reduce((total, column) => total + column[2], 1),
    10,
  );
  header[29] = languageDriverId;
  header[header.length - 1] = 0x0d;
  columns.forEach(([name, type, width], index) => {
    header.write(name, 32 * (index + 1));
    header.write(type, 32 * (index + 1) + 11);
    header[32 * (index + 1) + 16] = width;
  });
  const rows = records.flatMap(({cells = [], isDeleted}) => [
    Buffer.from(isDeleted ? '*' : ' '),
    ...columns.map(([, , width], index) =>
      Buffer.concat(
        [Buffer.from(cells[index] ?? ''), Buffer.alloc(width, ' ')],
        width,
      ),
    ),
  ]);
  return Buffer.concat([header, ...rows]);
}

/** Returns the files by name. It shares no code with the app's writer, and can write what that never would. */
export function buildShapefile(
  name: string,
  shapefile: TestShapefile,
): Record<string, Uint8Array> {
  const {
    shapeType = SHAPE_TYPES.point,
    records,
    prj = ESRI_PRJ.wgs84,
    cpg,
  } = shapefile;
  const shapePieces: Buffer[] = [];
  const indexEntries: Buffer[] = [];
  let offset = 100;
  records.forEach((record, index) => {
    const content = encodeShape(shapeType, record);
    const gap = Buffer.alloc(record.gapByteCount ?? 0);
    shapePieces.push(
      gap,
      encodeIntegers([index + 1, content.length / 2], true),
      content,
    );
    indexEntries.push(
      encodeIntegers([(offset + gap.length) / 2, content.length / 2], true),
    );
    offset += gap.length + 8 + content.length;
  });
  return {
    [`${name}.shp`]: addShapeHeader(shapeType, shapePieces),
    [`${name}.shx`]: addShapeHeader(shapeType, indexEntries),
    [`${name}.dbf`]: encodeDbf(shapefile),
    ...(prj !== null && {[`${name}.prj`]: Buffer.from(prj)}),
    ...(cpg !== undefined && {[`${name}.cpg`]: Buffer.from(cpg)}),
  };
}

/** A clockwise ring. */
export function createSquare(x: number, y: number, size: number): number[][] {
  return [
    [x, y],
    [x, y + size],
    [x + size, y + size],
    [x + size, y],
    [x, y],
  ];
}

export function createPoint(
  x: number,
  changes: Partial<TestRecord> = {},
): TestRecord {
  return {parts: [[[x, 50]]], ...changes};
}
