import {translateMessage} from '@/locales/translateMessage';
import type {CoordinateSystem} from '@/models/coordinateSystem';

import {parseProjString} from './projString';

export interface DatumShiftDescription {
  /** Translated, for example "OSGB36 to WGS 84 (6)". */
  name: string;
  /** Translated, for example "Accurate to about 2 m". */
  accuracy: string;
  /** False when the system's degrees are taken as WGS84 for want of a shift, which can be hundreds of metres off. */
  isKnown: boolean;
}

export function describeDatumShift({
  definition,
  datumCode,
  datumShift,
}: CoordinateSystem): DatumShiftDescription {
  const {towgs84, datum, nadgrids} = parseProjString(definition);
  if (datumCode === 4326 || datum === 'WGS84' || nadgrids === '@null') {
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
