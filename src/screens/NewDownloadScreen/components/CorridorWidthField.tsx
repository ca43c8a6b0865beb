import {useTranslation} from 'react-i18next';

import {SliderField} from '@/components/fields/SliderField';
import {useUnits} from '@/hooks/useUnits';

import type {Corridor} from '../hooks/useCorridor';

/** The steps grow with the width, so that narrow corridors can be set exactly. */
const WIDTHS_M = [
  50, 75, 100, 150, 200, 250, 300, 400, 500, 600, 750, 1000, 1250, 1500, 2000,
  2500, 3000, 4000, 5000,
];

export function CorridorWidthField({corridor}: {corridor: Corridor}) {
  const {t} = useTranslation('downloads');
  const {formatLength} = useUnits();
  return (
    <SliderField
      label={t('corridorWidth')}
      valueText={formatLength(corridor.widthM, 0)}
      value={WIDTHS_M.indexOf(corridor.widthM)}
      minimum={0}
      maximum={WIDTHS_M.length - 1}
      step={1}
      onChange={index => corridor.setWidthM(WIDTHS_M[Math.round(index)])}
    />
  );
}
