import {useMemo} from 'react';

import {colors} from '@/constants/theme';
import {useFeature} from '@/hooks/useFeature';

import {projectPosition} from '../camera';
import type {SceneOverlay} from '../rendering/drawScene';
import type {MapHandle, MapShape} from '../types';

export interface SceneOverlayProps {
  shapes?: MapShape[];
  selectedFeatureId?: string | null;
  handles?: MapHandle[];
}

/** What is drawn above the layers. */
export function useSceneOverlay({
  shapes,
  selectedFeatureId = null,
  handles,
}: SceneOverlayProps): SceneOverlay {
  const {data: selectedFeature} = useFeature(selectedFeatureId);
  const selection =
    selectedFeature?.deletedAt === null ? selectedFeature.geometry : null;
  return useMemo(
    () => ({
      shapes: shapes ?? [],
      selection,
      symbols: handles?.map(({position, kind, isSelected}) => ({
        ...projectPosition(position),
        marker: {
          kind: isSelected ? 'selectedVertex' : kind,
          color: colors.accent,
        },
      })),
    }),
    [shapes, selection, handles],
  );
}
