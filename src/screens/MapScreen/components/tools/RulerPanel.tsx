import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import {measureRoute} from '@/survey/drawing/tools/routeTool';

import {ReadoutRow} from '../ReadoutRow';
import {PathPanel} from './PathPanel';
import type {DrawingProps} from './ToolPanel';

export function RulerPanel({drawing}: DrawingProps) {
  const {t} = useTranslation('tools');
  const {formatLength, formatBearing} = useUnits();
  const {lengthM, lastSegment} = measureRoute(drawing.shape);
  return (
    <PathPanel drawing={drawing}>
      <ReadoutRow
        readouts={[
          {label: t('readouts.length'), value: formatLength(lengthM, 2)},
          {
            label: t('readouts.lastSegment'),
            value: lastSegment && formatLength(lastSegment.distanceM, 2),
          },
          {
            label: t('readouts.bearing'),
            value: lastSegment && formatBearing(lastSegment.bearingDeg),
          },
        ]}
      />
    </PathPanel>
  );
}
