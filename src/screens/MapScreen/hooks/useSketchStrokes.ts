import {useAtomValue} from 'jotai';

import {colors} from '@/constants/theme';
import type {Position} from '@/models/geometry';
import type {Pen} from '@/survey/drawing/shape';
import {
  addStroke,
  eraseStrokes,
  simplifyStroke,
} from '@/survey/drawing/tools/sketchTool';

import {useMapState} from '../mapState';

const STROKE_TOLERANCE_PT = 0.5;
const ERASER: Pen = {color: colors.outline, width: 28};

interface SketchMapProps {
  onStroke?: (positions: Position[]) => void;
  strokeStyle?: Pen;
}

/** While the sketch tool is active, returns the map props that make one finger draw or erase. */
export function useSketchStrokes(): SketchMapProps {
  const {mapRef, session, toolNameAtom, penAtom, isErasingAtom} = useMapState();
  const toolName = useAtomValue(toolNameAtom);
  const pen = useAtomValue(penAtom);
  const isErasing = useAtomValue(isErasingAtom);
  if (toolName !== 'sketch') {
    return {};
  }
  return {
    strokeStyle: isErasing ? ERASER : pen,
    onStroke(positions) {
      const metersPerPoint = mapRef.current?.getMetersPerPoint() ?? 0;
      session.edit(shape =>
        isErasing
          ? eraseStrokes(shape, positions, (ERASER.width / 2) * metersPerPoint)
          : addStroke(
              shape,
              simplifyStroke(positions, STROKE_TOLERANCE_PT * metersPerPoint),
              pen,
            ),
      );
    },
  };
}
