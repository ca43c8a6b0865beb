import {magneticField} from 'magvar';

import type {Position} from '@/models/geometry';

/** The range of the Earth's field, for when the position is unknown. */
const MIN_EARTH_STRENGTH_MICROTESLA = 22;
const MAX_EARTH_STRENGTH_MICROTESLA = 67;

/** Relative deviations from the model. They differ, so that the warning does not flicker. */
const DISTURBED_DEVIATION = 0.2;
const RECOVERED_DEVIATION = 0.15;

export interface ModelField {
  /** From true north to magnetic north, east positive. */
  declinationDeg: number;
  strengthMicrotesla: number;
}

/** Evaluates the World Magnetic Model 2025 at sea level. */
export function computeModelField(
  [lon, lat]: Position,
  date = new Date(),
): ModelField {
  const {declination, f} = magneticField(lat, lon, 0, date);
  return {declinationDeg: declination, strengthMicrotesla: f / 1000};
}

export function isFieldDisturbed(
  strengthMicrotesla: number,
  modelField: ModelField | null,
  wasDisturbed: boolean,
): boolean {
  if (!modelField) {
    return (
      strengthMicrotesla < MIN_EARTH_STRENGTH_MICROTESLA ||
      strengthMicrotesla > MAX_EARTH_STRENGTH_MICROTESLA
    );
  }
  const deviation = Math.abs(
    strengthMicrotesla / modelField.strengthMicrotesla - 1,
  );
  return deviation > (wasDisturbed ? RECOVERED_DEVIATION : DISTURBED_DEVIATION);
}
