import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import {PixelRatio} from 'react-native';

import {getSettingTable, readSetting} from '@/database/settings';
import {getProjectBounds} from '@/database/spatialIndex/queryFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';

import type {Bounds} from '@/models/geometry';
import {computeBounds, mergeBounds} from '@/models/geometry';
import {projectBounds} from '@/models/webMercator';
import {FORMAT_JPEG} from '@/services/skiaConstants';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Camera, Size} from '../camera';
import {convertViewToCamera, fitCamera} from '../camera';
import {getMapViewSetting} from '../mapViewSetting';
import {renderMapImage} from '../rendering/renderMapImage';

import type {MapShape} from '../types';
import {WORLD_CAMERA} from './useMapCamera';
import {usePainter} from './usePainter';
import {useSceneContent} from './useSceneContent';

const JPEG_QUALITY = 90;
const MAX_PIXEL_RATIO = 2;
const CACHE_TIME_MS = 60_000;
/** On a slow connection the image is drawn again with the tiles that have arrived since. */
const RETRY_DELAY_MS = 1000;
const MAX_RENDER_COUNT = 8;
/** Keeps the markers at the edge of the bounds inside the image. */
const FIT_INSETS = {top: 10, bottom: 10, left: 10, right: 10};

export interface ThumbnailProps {
  /** Draws the project's base map and layers. */
  projectId?: string;
  /** By default the shapes, or else the project's features. */
  bounds?: Bounds | null;
  shapes?: MapShape[];
  showsFeatures?: boolean;
  /** How far small bounds are enlarged; 18 by default. */
  maxZoom?: number;
}

interface Thumbnail {
  uri: string;
  hasPendingTiles: boolean;
}

async function chooseCamera(
  sql: SqlExecutor,
  size: Size,
  {projectId = '', bounds, shapes = [], maxZoom}: ThumbnailProps,
): Promise<Camera> {
  const shownBounds =
    bounds ??
    shapes
      .map(shape => computeBounds(shape.geometry))
      .reduce(mergeBounds, null) ??
    (await getProjectBounds(sql, projectId));
  if (shownBounds) {
    return fitCamera(projectBounds(shownBounds), size, FIT_INSETS, maxZoom);
  }
  const view = await readSetting(sql, getMapViewSetting(projectId));
  return view ? convertViewToCamera(view) : {...WORLD_CAMERA, zoom: 1};
}

/** Returns a data URI. A screen that is not in front draws nothing until it returns. */
export function useThumbnailUri(
  size: Size | null,
  props: ThumbnailProps,
): string | undefined {
  const {projectId = '', bounds, shapes = [], showsFeatures = true} = props;
  const {tiles} = useRuntime();
  const painter = usePainter();
  const content = useSceneContent({
    projectId,
    showsFeatures,
    showsLabels: false,
  });
  return useStoredQuery<Thumbnail>({
    queryKey: [
      'mapThumbnail',
      projectId,
      size,
      bounds,
      shapes,
      props.maxZoom,
      content,
    ],
    tables: ['features', getSettingTable(getMapViewSetting(projectId))],
    enabled: painter !== null && content !== null && size !== null,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
    refetchInterval: ({state}) =>
      state.data?.hasPendingTiles && state.dataUpdateCount < MAX_RENDER_COUNT
        ? RETRY_DELAY_MS
        : false,
    async read(sql) {
      if (!painter || !content || !size) {
        throw new Error('A thumbnail needs a painter, content and a size');
      }
      const viewport = {...(await chooseCamera(sql, size, props)), ...size};
      const pixelRatio = Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
      const {image, hasPendingTiles} = await renderMapImage(
        {sql, painter, tiles, pixelRatio},
        viewport,
        {...content, shapes},
      );
      const base64 = image.encodeToBase64(FORMAT_JPEG, JPEG_QUALITY);
      image.dispose();
      return {uri: `data:image/jpeg;base64,${base64}`, hasPendingTiles};
    },
  }).data?.uri;
}
