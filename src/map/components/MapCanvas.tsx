import {Canvas, Group, Picture} from '@shopify/react-native-skia';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {DerivedValue, SharedValue} from 'react-native-reanimated';
import {useDerivedValue} from 'react-native-reanimated';

import type {Point, Viewport} from '../camera';
import {convertWorldToScreen} from '../camera';
import type {MarkerState} from '../hooks/useMarkerState';
import type {ScenePicture} from '../hooks/useScenePicture';
import {GuideLines} from './GuideLines';
import {PositionMarker} from './PositionMarker';

interface MapCanvasProps extends Pick<
  ScenePicture,
  'picture' | 'recordedViewport'
> {
  viewport: DerivedValue<Viewport>;
  markerState: SharedValue<MarkerState | null>;
  guidePoints: SharedValue<Point[]>;
}

/**
 * Every prop is a shared value, so React renders this once. A gesture only changes the scene's transform.
 * A canvas is drawn again whole, so the position marker has its own.
 */
export const MapCanvas = memo(function MapCanvasContent({
  picture,
  recordedViewport,
  viewport,
  markerState,
  guidePoints,
}: MapCanvasProps) {
  const transform = useDerivedValue(() => {
    const current = viewport.value;
    const recorded = recordedViewport.value ?? current;
    const center = convertWorldToScreen(current, recorded);
    return [
      {translateX: center.x},
      {translateY: center.y},
      {rotate: recorded.bearing - current.bearing},
      {scale: 2 ** (current.zoom - recorded.zoom)},
      {translateX: -recorded.width / 2},
      {translateY: -recorded.height / 2},
    ];
  });
  return (
    <>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={transform}>
          <Picture picture={picture} />
        </Group>
        <GuideLines viewport={viewport} points={guidePoints} />
      </Canvas>
      <Canvas style={StyleSheet.absoluteFill}>
        <PositionMarker viewport={viewport} state={markerState} />
      </Canvas>
    </>
  );
});
