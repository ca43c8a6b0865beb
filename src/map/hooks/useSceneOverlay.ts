import {useMemo} from 'react';

import {colors} from '@/constants/theme';
import {useFeature} from '@/hooks/useFeature';

import {projectPosition} from '../camera';
import type {SceneOverlay} from '../rendering/drawScene';
import type {MapSymbol} from '../rendering/SymbolPlacer';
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
  const symbols = useMemo(
    () =>
      handles?.map(({position, kind, isSelected}): MapSymbol => ({
        ...projectPosition(position),
        marker: {
          kind: isSelected ? 'selectedVertex' : kind,
          color: colors.accent,
        },
      })),
    [handles],
  );
  return useMemo(
    () => ({shapes: shapes ?? [], selection, symbols}),
    [shapes, selection, symbols],
  );
}
