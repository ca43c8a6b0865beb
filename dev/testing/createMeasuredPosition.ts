import type {Position} from '@/models/geometry';
import type {MeasuredPosition, Observation} from '@/models/observation';

/** An RTK fixed epoch at `position`. */
export function createMeasuredPosition(
  position: Position,
  overrides: Partial<Observation> = {},
): MeasuredPosition {
  return {
    position,
    observation: {
      timestamp: Date.UTC(2027, 0, 10, 9),
      quality: 'fixed',
      horizontalAccuracyM: 0.014,
      verticalAccuracyM: 0.021,
      hdop: 0.6,
      satsUsed: 24,
      ellipsoidalHeightM: position.length > 2 ? position[2] + 44 : null,
      geoidSeparationM: 44,
      poleHeightM: 2,
      phaseCenterOffsetM: 0,
      receiverName: 'Rover 2',
      correctionSource: 'VRS_MSM',
      referenceFrame: null,
      sampleCount: 1,
      horizontalStdDevM: null,
      verticalStdDevM: null,
      ...overrides,
    },
  };
}
