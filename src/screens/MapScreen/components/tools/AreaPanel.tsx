import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {measureGeometry} from '@/geodesy/measurement';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {countVertices} from '@/survey/drawing/shape';
import {
  buildPartialArea,
  findSelfIntersections,
} from '@/survey/drawing/tools/areaTool';

import {useFinishDrawing} from '../../hooks/useFinishDrawing';
import {ReadoutRow} from '../ReadoutRow';
import {PathPanel} from './PathPanel';
import type {DrawingProps} from './ToolPanel';

export function AreaPanel({drawing}: DrawingProps) {
  const {t} = useTranslation(['tools', 'common']);
  const {formatArea, formatLength} = useUnits();
  const {formatNumber} = useLocaleFormat();
  const finishDrawing = useFinishDrawing();
  const [isConfirming, setIsConfirming] = useState(false);
  const area = buildPartialArea(drawing.shape);
  const measurement = area && measureGeometry(area);
  const crossesItself = findSelfIntersections(drawing.shape).length > 0;
  return (
    <>
      <PathPanel
        drawing={drawing}
        onFinish={crossesItself ? () => setIsConfirming(true) : undefined}>
        <ReadoutRow
          readouts={[
            {
              label: t('readouts.area'),
              value:
                measurement && !crossesItself
                  ? formatArea(measurement.areaM2)
                  : null,
            },
            {
              label: t('readouts.perimeter'),
              value: measurement && formatLength(measurement.perimeterM),
            },
            {
              label: t('readouts.points'),
              value: formatNumber(countVertices(drawing.shape)),
            },
          ]}
        />
      </PathPanel>
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('selfIntersection.title')}
        message={t('selfIntersection.message')}
        confirmLabel={t('selfIntersection.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={finishDrawing}
      />
    </>
  );
}
