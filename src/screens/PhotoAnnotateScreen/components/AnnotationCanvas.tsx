import type {SkPoint} from '@shopify/react-native-skia';
import {
  Canvas,
  createPicture,
  Group,
  Image,
  Picture,
} from '@shopify/react-native-skia';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {FILTER_LINEAR, MIPMAP_LINEAR} from '@/services/skiaConstants';

import type {Annotation, AnnotationContext, Pen} from '../annotations';
import {drawAnnotations} from '../annotations';

const SAMPLING = {filter: FILTER_LINEAR, mipmap: MIPMAP_LINEAR};

interface AnnotationCanvasProps {
  context: AnnotationContext;
  annotations: Annotation[];
  /** Draws the stroke under the finger. Null while placing text. */
  pen: Pen | null;
  /** Called when the finger lifts, with its path in the photo's pixels. */
  onTouchEnd: (points: SkPoint[]) => void;
}

export function AnnotationCanvas({
  context,
  annotations,
  pen,
  onTouchEnd,
}: AnnotationCanvasProps) {
  const {t} = useTranslation('photos');
  const [viewSize, setViewSize] = useState({width: 0, height: 0});
  const [livePoints, setLivePoints] = useState<SkPoint[]>([]);
  const pointsRef = useRef<SkPoint[]>([]);
  const width = context.image.width();
  const height = context.image.height();
  const scale = Math.min(viewSize.width / width, viewSize.height / height);
  const left = (viewSize.width - width * scale) / 2;
  const top = (viewSize.height - height * scale) / 2;

  const setPoints = (points: SkPoint[]) => {
    pointsRef.current = points;
    setLivePoints(points);
  };
  const addPoint = ({x, y}: SkPoint) =>
    setPoints([
      ...pointsRef.current,
      {x: (x - left) / scale, y: (y - top) / scale},
    ]);
  const pan = usePanGesture({
    // With `runOnJS` the callbacks would still be copied to the UI thread, which freezes `pointsRef`.
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize() {
      if (pointsRef.current.length > 0) {
        onTouchEnd(pointsRef.current);
      }
      setPoints([]);
    },
  });

  const finishedPicture = useMemo(
    () =>
      createPicture(canvas => drawAnnotations(context, canvas, annotations)),
    [annotations, context],
  );
  const livePicture =
    pen &&
    livePoints.length > 0 &&
    createPicture(canvas =>
      drawAnnotations(context, canvas, [{...pen, points: livePoints}]),
    );
  const bounds = {x: 0, y: 0, width, height};
  return (
    <GestureDetector gesture={pan}>
      <View
        role="img"
        aria-label={t('annotate.canvas')}
        collapsable={false}
        style={styles.fill}
        onLayout={event => setViewSize(event.nativeEvent.layout)}>
        <Canvas style={styles.fill}>
          <Group transform={[{translateX: left}, {translateY: top}, {scale}]}>
            <Group clip={bounds}>
              <Image
                image={context.image}
                rect={bounds}
                fit="fill"
                sampling={SAMPLING}
              />
              <Picture picture={finishedPicture} />
              {livePicture && <Picture picture={livePicture} />}
            </Group>
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
