import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {createTransformer} from './createTransformer';
import {formatProjString, parseProjString} from './projString';

/** The EPSG code of the geographic system of each frame in which casters broadcast. */
const FRAME_DATUM_CODES: Record<string, number> = {
  ETRS89: 4258,
  'NAD83(2011)': 6318,
  'NAD83(CSRS)': 4617,
  GDA2020: 7844,
  GDA94: 4283,
  NZGD2000: 4167,
  'SIRGAS 2000': 4674,
  JGD2011: 6668,
  CGCS2000: 4490,
  'Korea 2000': 4737,
  TUREF: 5252,
  Hartebeesthoek94: 4148,
};

export const REFERENCE_FRAMES = Object.keys(FRAME_DATUM_CODES);

/**
 * Converts a position that a caster's corrections put in `frame` (null for WGS84) to the stored WGS84.
 * EPSG relates these frames to WGS84 by a zero shift. If the project's grid is on the frame and uses another
 * shift, that shift is applied here, so that the grid's own conversion cancels it exactly.
 */
export function convertFrameToWgs84(
  position: Position,
  frame: string | null,
  projectSystem: CoordinateSystem | null,
): Position {
  if (
    !frame ||
    !projectSystem?.datumCode ||
    projectSystem.datumCode !== FRAME_DATUM_CODES[frame]
  ) {
    return position;
  }
  const {ellps, a, b, rf, towgs84, nadgrids} = parseProjString(
    projectSystem.definition,
  );
  const definition = formatProjString({
    proj: 'longlat',
    ellps,
    a,
    b,
    rf,
    towgs84,
    nadgrids,
  });
  return createTransformer({code: null, name: frame, definition}).toWgs84(
    position,
  );
}
