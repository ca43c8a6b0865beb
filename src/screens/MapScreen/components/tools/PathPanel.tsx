import type {PropsWithChildren} from 'react';

import {MapPanel} from '@/components/layout/MapPanel';
import {listDrawnPaths} from '@/survey/drawing/shape';
import {isCompleteRing} from '@/survey/drawing/tools/areaTool';
import {isCompleteLine} from '@/survey/drawing/tools/routeTool';

import {useFinishDrawing} from '../../hooks/useFinishDrawing';
import {ChipRow} from '../ChipRow';
import {HeightChip} from './HeightChip';
import {PlaceButton} from './PlaceButton';
import {ShapeChips} from './ShapeChips';
import {SourceChips} from './SourceChips';
import {ToolFooter} from './ToolFooter';
import type {DrawingProps} from './ToolPanel';
import {VertexChips} from './VertexChips';
import {VertexStepper} from './VertexStepper';

interface PathPanelProps extends DrawingProps {
  /** Replaces finishing, for a tool that asks first. */
  onFinish?: () => void;
}

/** The controls that the line and area tools share. `children` are the tool's measurements. */
export function PathPanel({
  drawing,
  onFinish,
  children,
}: PropsWithChildren<PathPanelProps>) {
  const finishDrawing = useFinishDrawing();
  const {shape, toolName, selectedVertex} = drawing;
  const paths = listDrawnPaths(shape);
  const isComplete =
    paths.length > 0 &&
    paths.every(toolName === 'area' ? isCompleteRing : isCompleteLine);
  return (
    <MapPanel
      footer={
        <ToolFooter
          drawing={drawing}
          canFinish={isComplete}
          onFinish={onFinish ?? finishDrawing}>
          <PlaceButton drawing={drawing} />
        </ToolFooter>
      }>
      {children}
      {selectedVertex ? (
        <>
          <VertexStepper shape={shape} address={selectedVertex} />
          <ChipRow>
            <VertexChips drawing={drawing} address={selectedVertex} />
            <SourceChips drawing={drawing} />
          </ChipRow>
        </>
      ) : (
        <ChipRow>
          {toolName === 'slopeRoute' && <HeightChip drawing={drawing} />}
          <SourceChips drawing={drawing} />
          <ShapeChips drawing={drawing} isComplete={isComplete} />
        </ChipRow>
      )}
    </MapPanel>
  );
}
