import {useMemo} from 'react';

import type {UnitFormat} from '@/geodesy/createUnitFormat';
import {createUnitFormat} from '@/geodesy/createUnitFormat';
import {UNITS_SETTING} from '@/geodesy/units';

import {useLocaleFormat} from './useLocaleFormat';
import {useSetting} from './useSetting';

/** Formats measurements in the units chosen in Settings. */
export function useUnits(): UnitFormat {
  const {value: units} = useSetting(UNITS_SETTING);
  const {formatNumber} = useLocaleFormat();
  return useMemo(
    () => createUnitFormat(units, formatNumber),
    [units, formatNumber],
  );
}
