import type {Units} from './units';
import {METRES_PER_UNIT} from './units';

export const LENGTH_LABELS = {metre: 'm', foot: 'ft', usSurveyFoot: 'ftUS'};
const FEET_PER_MILE = 5280;
const SQUARE_FEET_PER_ACRE = 43_560;
const SQUARE_METRES_PER_HECTARE = 10_000;
/** From this many metres or feet, a length is in kilometres or miles. */
const LONG_LENGTH_THRESHOLD = 10_000;

export interface UnitFormat {
  /** "0.42 m", "454.3 m", "12.40 km". `fractionDigitCount` fixes the decimals of metres or feet. */
  formatLength(lengthM: number, fractionDigitCount?: number): string;
  formatArea(areaM2: number): string;
  /** "412.36 m". */
  formatHeight(heightM: number, fractionDigitCount?: number): string;
  /** "1.4 cm", "3.2 m", without the ± sign. */
  formatAccuracy(accuracyM: number): string;
  /** "038.2°". */
  formatBearing(bearingDeg: number): string;
  lengthUnitLabel: string;
  toMetres(length: number): number;
  fromMetres(lengthM: number): number;
}

export function createUnitFormat(
  units: Units,
  formatNumber: (value: number, fractionDigitCount: number) => string,
): UnitFormat {
  const isMetric = units.length === 'metre';
  const metresPerUnit = METRES_PER_UNIT[units.length];
  const lengthUnitLabel = LENGTH_LABELS[units.length];
  const formatQuantity = (
    value: number,
    fractionDigitCount: number,
    label: string,
  ) => {
    // Adding 0 turns a rounded -0 into 0.
    const roundedValue = Number(value.toFixed(fractionDigitCount)) + 0;
    return `${formatNumber(roundedValue, fractionDigitCount)} ${label}`;
  };
  return {
    lengthUnitLabel,
    toMetres: length => length * metresPerUnit,
    fromMetres: lengthM => lengthM / metresPerUnit,
    formatLength(lengthM, fractionDigitCount) {
      const length = lengthM / metresPerUnit;
      if (Math.abs(length) >= LONG_LENGTH_THRESHOLD) {
        return isMetric
          ? formatQuantity(length / 1000, 2, 'km')
          : formatQuantity(length / FEET_PER_MILE, 2, 'mi');
      }
      return formatQuantity(
        length,
        fractionDigitCount ?? (Math.abs(length) < 100 ? 2 : 1),
        lengthUnitLabel,
      );
    },
    formatArea(areaM2) {
      if (units.area === 'hectare' || units.area === 'squareMetre') {
        return units.area === 'hectare' && areaM2 >= SQUARE_METRES_PER_HECTARE
          ? formatQuantity(areaM2 / SQUARE_METRES_PER_HECTARE, 2, 'ha')
          : formatQuantity(areaM2, areaM2 < 100 ? 2 : 1, 'm²');
      }
      const areaFt2 =
        areaM2 / (isMetric ? METRES_PER_UNIT.foot : metresPerUnit) ** 2;
      return units.area === 'acre' && areaFt2 >= SQUARE_FEET_PER_ACRE
        ? formatQuantity(areaFt2 / SQUARE_FEET_PER_ACRE, 2, 'ac')
        : formatQuantity(areaFt2, areaFt2 < 1000 ? 1 : 0, 'ft²');
    },
    formatHeight: (heightM, fractionDigitCount = 2) =>
      formatQuantity(
        heightM / metresPerUnit,
        fractionDigitCount,
        lengthUnitLabel,
      ),
    formatAccuracy(accuracyM) {
      if (isMetric && accuracyM < 1) {
        return formatQuantity(accuracyM * 100, accuracyM < 0.1 ? 1 : 0, 'cm');
      }
      const accuracy = accuracyM / metresPerUnit;
      const fractionDigitCount = accuracy < 1 ? 2 : 1;
      return formatQuantity(
        accuracy,
        accuracy < 10 ? fractionDigitCount : 0,
        lengthUnitLabel,
      );
    },
    formatBearing(bearingDeg) {
      const tenths = ((Math.round(bearingDeg * 10) % 3600) + 3600) % 3600;
      return `${formatNumber(tenths / 10, 1).padStart(5, formatNumber(0, 0))}°`;
    },
  };
}
