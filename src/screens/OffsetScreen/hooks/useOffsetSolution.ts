import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useLengthText} from '@/hooks/useLengthText';
import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';
import {MAX_OFFSET_DISTANCE_M} from '@/survey/offsets/intersections';
import type {LegName, OffsetFormValues} from '@/survey/offsets/offsetForm';
import {
  MIN_OFFSET_DISTANCE_M,
  parseBearingDeg,
} from '@/survey/offsets/offsetForm';
import type {Leg, OffsetProblem} from '@/survey/offsets/solveOffset';
import {solveOffset} from '@/survey/offsets/solveOffset';

export interface OffsetSolution {
  problem: OffsetProblem;
  /** Null while the form is incomplete, and with an error. */
  position: Position | null;
  error: UserError | null;
}

export function useOffsetSolution(
  projectId: string,
  values: OffsetFormValues,
): OffsetSolution {
  const {display} = useCoordinateFormat(projectId);
  const {parseLengthText} = useLengthText();
  const parseLeg = (name: LegName): Leg => {
    const {base, distance, bearing} = values[name];
    const distanceM = parseLengthText(distance) ?? 0;
    const isInRange =
      distanceM >= MIN_OFFSET_DISTANCE_M && distanceM <= MAX_OFFSET_DISTANCE_M;
    return {
      position: base?.position ?? null,
      distanceM: isInRange ? distanceM : null,
      bearingDeg: parseBearingDeg(bearing),
    };
  };
  const problem = {
    ...values,
    first: parseLeg('first'),
    second: parseLeg('second'),
  };
  try {
    return {problem, position: solveOffset(problem, display), error: null};
  } catch (error) {
    if (error instanceof UserError) {
      return {problem, position: null, error};
    }
    throw error;
  }
}
