import Radius from 'lucide-react-native/icons/radius';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/buttons/Chip';
import {MapPanel} from '@/components/layout/MapPanel';
import {measureGeometry} from '@/geodesy/measurement';
import {useUnits} from '@/hooks/useUnits';
import {
  circleTool,
  getCircleCenter,
  RADIUS_RANGE_M,
} from '@/survey/drawing/tools/circleTool';

import {useFinishDrawing} from '../../hooks/useFinishDrawing';
import {useMapState} from '../../mapState';
import {LengthSheet} from '../../modals/LengthSheet';
import {ChipRow} from '../ChipRow';
import {ReadoutRow} from '../ReadoutRow';
import {PlaceButton} from './PlaceButton';
import {SourceChips} from './SourceChips';
import {ToolFooter} from './ToolFooter';
import type {DrawingProps} from './ToolPanel';

export function CirclePanel({drawing}: DrawingProps) {
  const {t} = useTranslation('tools');
  const {session} = useMapState();
  const {formatArea, formatLength} = useUnits();
  const finishDrawing = useFinishDrawing();
  const [isTyping, setIsTyping] = useState(false);
  const {radiusM} = drawing.shape;
  const hasCenter = getCircleCenter(drawing.shape) !== null;
  const circle = circleTool.buildFeatures(drawing.shape).at(0);
  const measurement = circle ? measureGeometry(circle.geometry) : null;
  return (
    <MapPanel
      footer={
        <ToolFooter
          drawing={drawing}
          canFinish={circle !== undefined}
          onFinish={finishDrawing}>
          <PlaceButton
            drawing={drawing}
            label={hasCenter ? t('circle.setEdge') : t('circle.setCenter')}
          />
        </ToolFooter>
      }>
      <ReadoutRow
        readouts={[
          {
            label: t('readouts.radius'),
            value: radiusM === undefined ? null : formatLength(radiusM),
          },
          {
            label: t('readouts.area'),
            value: measurement && formatArea(measurement.areaM2),
          },
          {
            label: t('readouts.perimeter'),
            value: measurement && formatLength(measurement.perimeterM),
          },
        ]}
      />
      <ChipRow>
        <Chip
          isCompact
          icon={Radius}
          label={t('readouts.radius')}
          onPress={() => setIsTyping(true)}
        />
        <SourceChips drawing={drawing} />
      </ChipRow>
      <LengthSheet
        isVisible={isTyping}
        onClose={() => setIsTyping(false)}
        title={t('names.circle')}
        label={t('readouts.radius')}
        initialValueM={radiusM}
        rangeM={RADIUS_RANGE_M}
        onSubmit={valueM =>
          session.edit(shape => ({...shape, radiusM: valueM ?? undefined}))
        }
      />
    </MapPanel>
  );
}
