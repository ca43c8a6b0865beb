export interface TestSubgrid {
  /** `[west, south, east, north]` in degrees. The subgrid is one cell. */
  bounds: [number, number, number, number];
  eastShiftArcSeconds: number;
  northShiftArcSeconds: number;
}

const BESSEL_AXES_M = [6_377_397.155, 6_356_078.963];
const GRS80_AXES_M = [6_378_137, 6_356_752.314];
const INTEGER_RECORDS = ['NUM_OREC', 'NUM_SREC', 'NUM_FILE', 'GS_COUNT'];

function encodeRecords(records: Record<string, string | number>): Buffer[] {
  return Object.entries(records).map(([name, value]) => {
    const record = Buffer.alloc(16);
    record.write(name.padEnd(8));
    if (typeof value === 'string') {
      record.write(value.padEnd(8), 8);
    } else if (INTEGER_RECORDS.includes(name)) {
      record.writeInt32LE(value, 8);
    } else {
      record.writeDoubleLE(value, 8);
    }
    return record;
  });
}

function encodeSubgrid(
  {bounds, eastShiftArcSeconds, northShiftArcSeconds}: TestSubgrid,
  index: number,
): Buffer[] {
  const [west, south, east, north] = bounds.map(degrees => degrees * 3600);
  const node = Buffer.from(
    new Float32Array([northShiftArcSeconds, -eastShiftArcSeconds, 0, 0]).buffer,
  );
  const header = encodeRecords({
    SUB_NAME: `GRID${index}`,
    PARENT: index === 0 ? 'NONE' : 'GRID0',
    CREATED: '',
    UPDATED: '',
    S_LAT: south,
    N_LAT: north,
    E_LONG: -east,
    W_LONG: -west,
    LAT_INC: north - south,
    LONG_INC: east - west,
    GS_COUNT: 4,
  });
  return [...header, node, node, node, node];
}

/** A grid from the Bessel ellipsoid to GRS80. The first subgrid is the parent of the others. */
export function createNtv2File(subgrids: TestSubgrid[]): Buffer {
  const header = encodeRecords({
    NUM_OREC: 11,
    NUM_SREC: 11,
    NUM_FILE: subgrids.length,
    GS_TYPE: 'SECONDS',
    VERSION: 'NTv2.0',
    SYSTEM_F: 'BESSEL',
    SYSTEM_T: 'ETRS89',
    MAJOR_F: BESSEL_AXES_M[0],
    MINOR_F: BESSEL_AXES_M[1],
    MAJOR_T: GRS80_AXES_M[0],
    MINOR_T: GRS80_AXES_M[1],
  });
  return Buffer.concat([...header, ...subgrids.flatMap(encodeSubgrid)]);
}
