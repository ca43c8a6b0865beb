import type {SkPicture} from '@shopify/react-native-skia';
import {useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {PixelRatio} from 'react-native';

import {isOnlineAtom} from '@/atoms/network';
import {tileErrorsAtom} from '@/atoms/tiles';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';

import type {Size, Viewport} from '../camera';
import type {CameraTracker} from '../CameraTracker';
import type {SceneContent, SceneOverlay} from '../rendering/drawScene';
import {MapRenderer} from '../rendering/MapRenderer';
import {usePainter} from './usePainter';

interface MapRendererInputs {
  tracker: CameraTracker;
  size: Size | null;
  content: SceneContent | null;
  overlay: SceneOverlay;
  /** A map under another screen, or in the background, draws and reads nothing. */
  isActive: boolean;
  showScene: (picture: SkPicture, viewport: Viewport) => void;
}

/** Keeps a renderer up to date with the camera, the database and the props. */
export function useMapRenderer({
  tracker,
  size,
  content,
  overlay,
  isActive,
  showScene,
}: MapRendererInputs): MapRenderer | null {
  const {database, tiles} = useRuntime();
  const {showErrorToast} = useToast();
  const painter = usePainter();
  const store = useStore();
  const isOnline = useAtomValue(isOnlineAtom);
  const hasContent = content !== null;
  const [renderer, setRenderer] = useState<MapRenderer | null>(null);

  useEffect(() => {
    if (!painter) {
      return undefined;
    }
    const created = new MapRenderer({
      sql: database,
      tiles,
      painter,
      pixelRatio: PixelRatio.get(),
      onScene: showScene,
      onError: showErrorToast,
    });
    const unsubscribe = database.subscribe(changes =>
      created.invalidate(changes),
    );
    setRenderer(created);
    return () => {
      unsubscribe();
      created.dispose();
    };
  }, [database, tiles, painter, showScene, showErrorToast]);

  useEffect(() => {
    if (!renderer || !size || !hasContent || !isActive) {
      return undefined;
    }
    const unsubscribe = tracker.subscribe((camera, isSettled) =>
      renderer.setViewport({...camera, ...size}, isSettled),
    );
    return () => {
      unsubscribe();
      renderer.pause();
    };
  }, [renderer, tracker, size, hasContent, isActive]);

  useEffect(() => {
    if (content) {
      renderer?.setContent(content);
    }
  }, [renderer, content]);
  useEffect(() => renderer?.setOverlay(overlay), [renderer, overlay]);
  useEffect(() => renderer?.setOnline(isOnline), [renderer, isOnline]);

  // A source's error is cleared when it answers again, or when its login changes.
  useEffect(() => {
    let failingSourceIds = Object.keys(store.get(tileErrorsAtom));
    return store.sub(tileErrorsAtom, () => {
      const errors = store.get(tileErrorsAtom);
      if (failingSourceIds.some(sourceId => !(sourceId in errors))) {
        renderer?.retryTiles();
      }
      failingSourceIds = Object.keys(errors);
    });
  }, [renderer, store]);
  return renderer;
}
