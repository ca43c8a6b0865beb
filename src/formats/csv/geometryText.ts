import {wktToGeoJSON} from 'betterknown';

import {parseMgrs} from '@/geodesy/mgrs';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Geometry} from '@/models/geometry';
import {mapPositions} from '@/models/geometry';

const WKT_START =
  /^(SRID=\d+;\s*)?(MULTI)?(POINT|LINESTRING|POLYGON|GEOMETRYCOLLECTION)\s*(ZM|Z|M)?\s*(\(|EMPTY)/i;
const MGRS_START = /^(\d\d?\s*)?[a-z]\s*[a-z]{2}\s*\d\d/i;
const SRID_PREFIX = /^SRID=(\d+);\s*/i;
const UNTAGGED_TYPE = /(POINT|LINESTRING|POLYGON)\s*\(/gi;

export function isWktText(cell: string): boolean {
  return WKT_START.test(cell);
}

export function isGeometryText(cell: string): boolean {
  return isWktText(cell) || (MGRS_START.test(cell) && parseMgrs(cell) !== null);
}

/** Returns the code in PostGIS's `SRID=27700;` prefix. */
export function readSystemCode(cell: string): string | null {
  const srid = SRID_PREFIX.exec(cell)?.[1];
  return srid ? `EPSG:${srid}` : null;
}

function parseWkt(cell: string): Geometry | null {
  const wkt = cell.replace(SRID_PREFIX, '');
  // PostGIS and older GDAL write heights without the Z tag that the parser requires.
  const dimensionCount =
    /\(\s*([^(),]+)[,)]/.exec(wkt)?.[1].trim().split(/\s+/).length ?? 2;
  const tag = dimensionCount === 3 ? 'Z' : 'ZM';
  try {
    const geometry = wktToGeoJSON(
      dimensionCount > 2 ? wkt.replace(UNTAGGED_TYPE, `$1 ${tag} (`) : wkt,
    );
    return geometry && mapPositions(geometry, position => position.slice(0, 3));
  } catch (error) {
    throw new RangeError(`Invalid WKT: ${String(error)}`);
  }
}

/**
 * Parses WKT or an MGRS reference. An empty cell has no geometry.
 * Throws `RangeError` for other text, and for an SRID that is not that of `fileSystem`.
 */
export function parseGeometryText(
  cell: string,
  fileSystem: CoordinateSystem | null,
): Geometry | null {
  if (cell === '') {
    return null;
  }
  const code = readSystemCode(cell);
  if (code && fileSystem && code !== fileSystem.code) {
    throw new RangeError(
      `The cell is in ${code}, and its file in ${fileSystem.code}`,
    );
  }
  if (isWktText(cell)) {
    return parseWkt(cell);
  }
  const coordinates = parseMgrs(cell);
  if (!coordinates) {
    throw new RangeError('The cell is neither WKT nor an MGRS reference');
  }
  return {type: 'Point', coordinates};
}
