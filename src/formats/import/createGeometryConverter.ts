import {createTransformer} from '@/geodesy/createTransformer';
import {METRES_PER_UNIT} from '@/geodesy/units';
import type {CoordinateSystem, HeightUnit} from '@/models/coordinateSystem';
import type {Geometry, Position} from '@/models/geometry';
import {listPositionArrays} from '@/models/geometry';
import type {Steps} from '@/models/steps';
import {VERTICES_PER_STEP} from '@/models/steps';
import {UserError} from '@/models/UserError';

// Shapefiles write "no data" as a number below -1e38, and some GPS software as 1e25.
const MAX_HEIGHT = 1e9;
const NO_DATA_HEIGHT = -9999;

/**
 * Replaces the positions of `geometry` with WGS84 ones that have heights in metres. Returns false if
 * `system` cannot express one of them, and `geometry` is then unusable.
 */
export type ConvertGeometry = (geometry: Geometry) => Steps<boolean>;

export function createGeometryConverter(
  system: CoordinateSystem,
  heightUnit: HeightUnit,
): ConvertGeometry {
  const {toWgs84} = createTransformer(system);
  const metresPerUnit = METRES_PER_UNIT[heightUnit];

  function convertPosition(position: Position): Position {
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
  }

  function* replacePositions(geometry: Geometry): Steps {
    if (geometry.type === 'Point') {
      geometry.coordinates = convertPosition(geometry.coordinates);
    } else if (geometry.type === 'GeometryCollection') {
      for (const member of geometry.geometries) {
        yield* replacePositions(member);
      }
    } else {
      for (const positions of listPositionArrays(geometry)) {
        for (let index = 0; index < positions.length; index++) {
          positions[index] = convertPosition(positions[index]);
          if (index % VERTICES_PER_STEP === 0) {
            yield;
          }
        }
      }
    }
  }

  return function* convertGeometry(geometry) {
    try {
      yield* replacePositions(geometry);
      return true;
    } catch (error) {
      if (
        error instanceof UserError &&
        error.messageKey === 'coordinates:errors.outsideRange'
      ) {
        return false;
      }
      throw error;
    }
  };
}
