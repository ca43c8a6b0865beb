import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Option} from '@/components/fields/Option';
import {shiftGridTable} from '@/database/shiftGrids';
import {findDatum} from '@/geodesy/catalogue';
import {findGrid} from '@/geodesy/ntv2';
import {applyDatumShift} from '@/geodesy/selectDatumShift';
import {applyShiftGrid, canGridShiftSystem} from '@/geodesy/shiftGrids';
import {isInsideArea, measureAreaOverlap} from '@/geodesy/systemProperties';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

/** The option's value is the shift's name. */
type ShiftOption = Option<string> & {system: CoordinateSystem};

/** The project's fitting NTv2 grids, then EPSG's shifts for the system's area: valid here first, then by accuracy. */
export function useShiftOptions(
  projectId: string,
  system: CoordinateSystem,
  position: Position | null,
): ShiftOption[] {
  const {t} = useTranslation('coordinates');
  const {data: shiftGrids} = useStoredQuery({
    queryKey: ['shiftGrids', projectId],
    tables: ['shiftGrids'],
    read: sql => shiftGridTable.list(sql, projectId),
  });
  return useMemo(() => {
    const gridOptions = (shiftGrids ?? [])
      .filter(({key}) => {
        const grid = findGrid(key);
        return grid !== null && canGridShiftSystem(grid, system);
      })
      .map(shiftGrid => ({
        value: shiftGrid.name,
        label: shiftGrid.name,
        description: t('shift.gridAccuracy'),
        system: applyShiftGrid(system, shiftGrid),
      }));
    const shiftOptions = (findDatum(system)?.shifts ?? [])
      .filter(
        ({bounds}) =>
          !system.areaOfUse || measureAreaOverlap(bounds, system.areaOfUse) > 0,
      )
      .map(shift => ({
        shift,
        rank: position && isInsideArea(shift.bounds, position) ? 0 : 1,
      }))
      .sort(
        (first, second) =>
          first.rank - second.rank ||
          first.shift.accuracyM - second.shift.accuracyM,
      )
      .map(({shift}) => ({
        value: shift.name,
        label: shift.name,
        description: `${t('shift.accuracy', {accuracyM: shift.accuracyM})}\n${shift.areaName}`,
        system: applyDatumShift(system, shift),
      }));
    return [...gridOptions, ...shiftOptions];
  }, [shiftGrids, system, position, t]);
}
