import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Bounds, Position} from '@/models/geometry';

import type {DatumShift} from './catalogueData';
import {updateProjString} from './projString';
import {
  isInsideArea,
  measureAreaOverlap,
  measureAreaSize,
} from './systemProperties';

const WORLD: Bounds = [-180, -90, 180, 90];

function findMostAccurate(shifts: DatumShift[]): DatumShift | null {
  return shifts.reduce<DatumShift | null>(
    (best, shift) => (best && best.accuracyM <= shift.accuracyM ? best : shift),
    null,
  );
}

/** The bounding box of a sea area also covers land, where its shift is not valid. */
function isOffshoreOnly({areaName}: DatumShift): boolean {
  return /offshore/i.test(areaName) && !/onshore/i.test(areaName);
}

/** Returns the most accurate shift at `near`, or else the most accurate that covers most of `area`. */
export function selectDatumShift(
  shifts: DatumShift[],
  area: Bounds = WORLD,
  near?: Position | null,
): DatumShift | null {
  const measureOverlap = (shift: DatumShift) =>
    measureAreaOverlap(shift.bounds, area);
  const landShifts = shifts.filter(shift => !isOffshoreOnly(shift));
  const localShifts = near
    ? landShifts.filter(shift => isInsideArea(shift.bounds, near))
    : [];
  const widespreadShifts = landShifts.filter(
    shift => measureOverlap(shift) >= measureAreaSize(area) / 2,
  );
  const [widestShift = null] = [...shifts].sort(
    (first, second) => measureOverlap(second) - measureOverlap(first),
  );
  return (
    findMostAccurate(localShifts) ??
    findMostAccurate(widespreadShifts) ??
    widestShift
  );
}

/** With a null `shift` the system is returned unchanged. */
export function applyDatumShift(
  system: CoordinateSystem,
  shift: DatumShift | null,
): CoordinateSystem {
  // `+nadgrids=@null` marks Web Mercator, whose sphere takes WGS84 degrees as they are.
  if (!shift || system.definition.includes('+nadgrids=@null')) {
    return system;
  }
  return {
    ...system,
    definition: updateProjString(system.definition, {
      nadgrids: undefined,
      towgs84: shift.towgs84,
    }),
    datumShift: {name: shift.name, accuracyM: shift.accuracyM},
  };
}
