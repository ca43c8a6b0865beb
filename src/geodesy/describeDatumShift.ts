import {translateMessage} from '@/locales/translateMessage';
import type {CoordinateSystem} from '@/models/coordinateSystem';

import {findGrid} from './ntv2';
import {parseProjString} from './projString';
import {WGS84} from './systemProperties';

interface DatumShiftDescription {
  /** Translated, for example "OSGB36 to WGS 84 (6)". */
  name: string;
  /** Translated, for example "Accurate to about 2 m". */
  accuracy: string;
  /** False when the system's degrees are taken as WGS84 for want of a shift, which can be hundreds of metres off. */
  isKnown: boolean;
}

export function isOnWgs84({definition, datumCode}: CoordinateSystem): boolean {
  const {datum, nadgrids} = parseProjString(definition);
  return (
    datumCode === WGS84.datumCode || datum === 'WGS84' || nadgrids === '@null'
  );
}

export function describeDatumShift(
  system: CoordinateSystem,
): DatumShiftDescription {
  const {definition, datumShift} = system;
  const {towgs84, datum, nadgrids} = parseProjString(definition);
  if (nadgrids && nadgrids !== '@null' && !findGrid(nadgrids)) {
    return {
      name: datumShift?.name ?? nadgrids,
      accuracy: translateMessage('coordinates:errors.missingGrid', {
        name: system.name,
      }),
      isKnown: false,
    };
  }
  if (isOnWgs84(system)) {
    return {
      name: translateMessage('coordinates:shift.none'),
      accuracy: translateMessage('coordinates:shift.noneAccuracy'),
      isKnown: true,
    };
  }
  if (datumShift) {
    const {name, accuracyM} = datumShift;
    const accuracy =
      accuracyM === null
        ? translateMessage('coordinates:shift.gridAccuracy')
        : translateMessage('coordinates:shift.accuracy', {accuracyM});
    return {name, accuracy, isKnown: true};
  }
  const isKnown = Boolean(towgs84 ?? datum ?? nadgrids);
  return {
    name: translateMessage(
      isKnown ? 'coordinates:shift.custom' : 'coordinates:shift.unknown',
    ),
    accuracy: translateMessage(
      isKnown
        ? 'coordinates:shift.customAccuracy'
        : 'coordinates:shift.unknownAccuracy',
    ),
    isKnown,
  };
}
