import type {SkPicture} from '@shopify/react-native-skia';
import {createPicture} from '@shopify/react-native-skia';
import {useCallback, useEffect, useState} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import type {Viewport} from '../camera';

export interface ScenePicture {
  picture: SharedValue<SkPicture>;
  /** The view that `picture` was recorded for. */
  recordedViewport: SharedValue<Viewport | null>;
  showScene: (picture: SkPicture, viewport: Viewport) => void;
}

function createEmptyPicture(): SkPicture {
  return createPicture(() => {});
}

/** Hands scenes to the UI thread without a React render. */
export function useScenePicture(): ScenePicture {
  const [emptyPicture] = useState(createEmptyPicture);
  const picture = useSharedValue(emptyPicture);
  const recordedViewport = useSharedValue<Viewport | null>(null);
  // The swap and the disposal happen on the thread that draws, so it never meets a disposed picture.
  const showScene = useCallback(
    (nextPicture: SkPicture, viewport: Viewport | null) =>
      scheduleOnUI(() => {
        'worklet';
        const previousPicture = picture.get();
        picture.set(nextPicture);
        recordedViewport.set(viewport);
        previousPicture.dispose();
      }),
    [picture, recordedViewport],
  );
  // The last scene holds the layers' bitmaps, whose size the garbage collector does not see.
  useEffect(() => () => showScene(createEmptyPicture(), null), [showScene]);
  return {picture, recordedViewport, showScene};
}
