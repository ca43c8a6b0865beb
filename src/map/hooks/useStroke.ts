import {useRef} from 'react';

import {colors} from '@/constants/theme';
import type {Position} from '@/models/geometry';

import type {MapRenderer} from '../rendering/MapRenderer';

export interface StrokeProps {
  /** While it is set, one finger draws and two move the map. Called when the finger lifts. */
  onStroke?: (positions: Position[]) => void;
  strokeStyle?: {color: string; width: number};
}

/** Returns the function that extends the freehand stroke, which is drawn without a React render. */
export function useStroke(
  renderer: MapRenderer | null,
  {onStroke, strokeStyle = {color: colors.accent, width: 3}}: StrokeProps,
): (position: Position, isFinished: boolean) => void {
  const positionsRef = useRef<Position[]>([]);
  return (position, isFinished) => {
    const positions = positionsRef.current;
    if (isFinished) {
      positionsRef.current = [];
      renderer?.setStroke(null);
      if (positions.length > 1) {
        onStroke?.(positions);
      }
    } else {
      positions.push(position);
      renderer?.setStroke({
        id: 'stroke',
        geometry: {type: 'LineString', coordinates: positions},
        style: strokeStyle,
      });
    }
  };
}
