import {View} from 'react-native';

import {MapPanel} from '@/components/layout/MapPanel';
import {countVertices} from '@/survey/drawing/shape';

import {useFinishDrawing} from '../../hooks/useFinishDrawing';
import {CenterReadout} from '../CenterReadout';
import {ChipRow} from '../ChipRow';
import {HeightChip} from './HeightChip';
import {PlaceButton} from './PlaceButton';
import {SourceChips} from './SourceChips';
import {ToolFooter} from './ToolFooter';
import type {DrawingProps} from './ToolPanel';
import {VertexChips} from './VertexChips';
import {VertexStepper} from './VertexStepper';

/** Placing a new waypoint opens its form at once. A stored one is moved, then saved. */
export function WaypointPanel({drawing}: DrawingProps) {
  const finishDrawing = useFinishDrawing();
  const {shape, selectedVertex, isNewFeature} = drawing;
  const multipointVertex = countVertices(shape) > 1 ? selectedVertex : null;
  const placeButton = <PlaceButton drawing={drawing} />;
  return (
    <MapPanel
      footer={
        isNewFeature ? (
          <View className="flex-row px-5 py-3">{placeButton}</View>
        ) : (
          <ToolFooter
            drawing={drawing}
            canFinish={countVertices(shape) > 0}
            onFinish={finishDrawing}>
            {placeButton}
          </ToolFooter>
        )
      }>
      <CenterReadout />
      {multipointVertex && (
        <VertexStepper shape={shape} address={multipointVertex} />
      )}
      <ChipRow>
        <SourceChips drawing={drawing} />
        {multipointVertex && (
          <VertexChips drawing={drawing} address={multipointVertex} />
        )}
        {!isNewFeature && !multipointVertex && <HeightChip drawing={drawing} />}
      </ChipRow>
    </MapPanel>
  );
}
