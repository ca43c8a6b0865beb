import {useMemo} from 'react';

import {listHiddenFolderIds} from '@/database/spatialIndex/queryFeatures';
import {useFeature} from '@/hooks/useFeature';
import {useLayers} from '@/hooks/useLayers';
import {useProjectSources} from '@/hooks/useRasterSources';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {Layer} from '@/models/layer';
import {isFeatureLayer} from '@/models/layer';

import type {SceneContent, SceneLayer} from '../rendering/drawScene';

export interface SceneContentProps {
  projectId: string;
  showsFeatures?: boolean;
  showsLabels?: boolean;
  hiddenFeatureId?: string | null;
  /** Drawn in place of the stored layer of the same ID, even if that one is hidden. */
  previewLayer?: Layer;
}

/** The base map and the visible layers of a project; null while they load. */
export function useSceneContent({
  projectId,
  showsFeatures = true,
  showsLabels = true,
  hiddenFeatureId = null,
  previewLayer,
}: SceneContentProps): SceneContent | null {
  const {data: layers} = useLayers(projectId);
  const {data: sources} = useProjectSources(projectId);
  const {data: hiddenFeature} = useFeature(hiddenFeatureId);
  const {data: hiddenFolderIds} = useStoredQuery({
    queryKey: ['hiddenFolderIds', projectId],
    tables: ['folders'],
    read: sql => listHiddenFolderIds(sql, projectId),
  });
  return useMemo(() => {
    if (!layers || !sources || !hiddenFolderIds) {
      return null;
    }
    const toSceneLayers = (layer: Layer): SceneLayer[] => {
      const {id, opacity} = layer;
      if (!isFeatureLayer(layer)) {
        const source = sources.sourcesByLayerId[id];
        return source ? [{source, opacity}] : [];
      }
      const style = showsLabels
        ? layer.style
        : {...layer.style, labelField: null};
      const hiddenRowId =
        hiddenFeature?.layerId === id ? hiddenFeature.rowId : null;
      return showsFeatures
        ? [
            {
              opacity,
              request: {layer: {id, style}, hiddenFolderIds, hiddenRowId},
            },
          ]
        : [];
    };
    return {
      baseMap: sources.baseMap,
      layers: layers
        .map(layer =>
          layer.id === previewLayer?.id
            ? {...previewLayer, isVisible: true}
            : layer,
        )
        .filter(layer => layer.isVisible)
        .flatMap(toSceneLayers),
    };
  }, [
    layers,
    hiddenFolderIds,
    sources,
    hiddenFeature,
    showsFeatures,
    showsLabels,
    previewLayer,
  ]);
}
