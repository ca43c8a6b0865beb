import {useTranslation} from 'react-i18next';

import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import {countVertices} from '@/survey/drawing/shape';
import {measureRoute} from '@/survey/drawing/tools/routeTool';

import {ReadoutRow} from '../ReadoutRow';
import {PathPanel} from './PathPanel';
import type {DrawingProps} from './ToolPanel';

export function RoutePanel({drawing}: DrawingProps) {
  const {t} = useTranslation('tools');
  const {formatLength} = useUnits();
  const {formatNumber} = useLocaleFormat();
  const {lengthM, lastSegment} = measureRoute(drawing.shape);
  return (
    <PathPanel drawing={drawing}>
      <ReadoutRow
        readouts={[
          {label: t('readouts.length'), value: formatLength(lengthM)},
          {
            label: t('readouts.lastSegment'),
            value: lastSegment && formatLength(lastSegment.distanceM),
          },
          {
            label: t('readouts.points'),
            value: formatNumber(countVertices(drawing.shape)),
          },
        ]}
      />
    </PathPanel>
  );
}
