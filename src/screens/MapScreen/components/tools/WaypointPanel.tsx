import {View} from 'react-native';

import {countVertices} from '@/survey/drawing/shape';

import {useFinishDrawing} from '../../hooks/useFinishDrawing';
import {CenterReadout} from '../CenterReadout';
import {ChipRow} from '../ChipRow';
import {MapPanel} from '@/components/MapPanel';
import {HeightChip} from './HeightChip';
import {PlaceButton} from './PlaceButton';
import {SourceChips} from './SourceChips';
import {ToolFooter} from './ToolFooter';
import type {DrawingProps} from './ToolPanel';
import {VertexStepper} from './VertexStepper';

/** Placing a new waypoint opens its form at once. A stored one is moved, then saved. */
export function WaypointPanel({drawing}: DrawingProps) {
  const finishDrawing = useFinishDrawing();
  const {shape, selectedVertex, isNewFeature} = drawing;
  const placeButton = <PlaceButton drawing={drawing} />;
  return (
    <MapPanel
      footer={
        isNewFeature ? (
          <View className="flex-row px-4 py-3">{placeButton}</View>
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
      {selectedVertex && countVertices(shape) > 1 && (
        <VertexStepper shape={shape} address={selectedVertex} />
      )}
      <ChipRow>
        <SourceChips drawing={drawing} />
        {!isNewFeature && <HeightChip drawing={drawing} />}
      </ChipRow>
    </MapPanel>
  );
}
