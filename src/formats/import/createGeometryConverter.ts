import {createTransformer} from '@/geodesy/createTransformer';
import {METRES_PER_UNIT} from '@/geodesy/units';
import type {CoordinateSystem, HeightUnit} from '@/models/coordinateSystem';
import type {Geometry, Position} from '@/models/geometry';
import {mapPositions} from '@/models/geometry';
import {UserError} from '@/models/UserError';

// Shapefiles write "no data" as a number below -1e38, and some GPS software as 1e25.
const MAX_HEIGHT = 1e9;
const NO_DATA_HEIGHT = -9999;

/** Returns WGS84 with heights in metres, or null if `system` cannot express one of the positions. */
export type ConvertGeometry = (geometry: Geometry) => Geometry | null;

export function createGeometryConverter(
  system: CoordinateSystem,
  heightUnit: HeightUnit,
): ConvertGeometry {
  const {toWgs84} = createTransformer(system);
  const metresPerUnit = METRES_PER_UNIT[heightUnit];
  const convertPosition = (position: Position) => {
    const converted = toWgs84(position);
    if (converted.length > 2) {
      const height = converted[2];
      if (
        height !== null &&
        height !== NO_DATA_HEIGHT &&
        height > -MAX_HEIGHT &&
        height < MAX_HEIGHT
      ) {
        converted[2] = height * metresPerUnit;
      } else {
        converted.pop();
      }
    }
    return converted;
  };
  return geometry => {
    try {
      return mapPositions(geometry, convertPosition);
    } catch (error) {
      if (
        error instanceof UserError &&
        error.messageKey === 'coordinates:errors.outsideRange'
      ) {
        return null;
      }
      throw error;
    }
  };
}
