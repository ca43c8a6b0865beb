import {useMemo} from 'react';
import {View} from 'react-native';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {ErrorState} from '@/components/feedback/ErrorState';
import {listLayerFeatures} from '@/database/features/readFeatures';
import {expandBounds} from '@/geodesy/measurement';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import {MapView} from '@/map/MapView';
import type {Bounds} from '@/models/geometry';
import {computeBounds, mergeBounds} from '@/models/geometry';
import type {Layer} from '@/models/layer';
import type {LayerStyle} from '@/models/layerStyle';
import type {SqlExecutor} from '@/services/SqliteService';

const MAX_SHOWN_FEATURE_COUNT = 100;
const SURROUNDINGS_M = 40;
/** Keeps the markers and labels at the edge of the bounds inside the preview. */
const INSETS = {top: 16, bottom: 0, left: 0, right: 0};

/** A small layer is shown whole. Of a large one, the first feature is shown close enough to judge its symbol. */
async function readPreviewBounds(
  sql: SqlExecutor,
  layerId: string,
): Promise<Bounds | null> {
  const features = await listLayerFeatures(sql, layerId, {
    afterRowId: 0,
    limit: MAX_SHOWN_FEATURE_COUNT + 1,
  });
  const allBounds = features.flatMap(({geometry}) =>
    geometry ? [computeBounds(geometry)] : [],
  );
  const shownBounds =
    features.length > MAX_SHOWN_FEATURE_COUNT
      ? allBounds[0]
      : allBounds.reduce(mergeBounds, null);
  return shownBounds ? expandBounds(shownBounds, SURROUNDINGS_M) : null;
}

/** The project's map with the unsaved style. A layer without features shows its symbol instead. */
export function StylePreview({
  layer,
  style,
}: {
  layer: Layer;
  style: LayerStyle;
}) {
  const previewLayer = useMemo(() => ({...layer, style}), [layer, style]);
  const bounds = useStoredQuery({
    queryKey: ['stylePreviewBounds', layer.id],
    tables: [],
    read: sql => readPreviewBounds(sql, layer.id),
  });
  return (
    <View className="flex-1 overflow-hidden rounded-card border border-divider bg-page">
      {bounds.data && (
        <MapView
          projectId={layer.projectId}
          initialBounds={bounds.data}
          previewLayer={previewLayer}
          insets={INSETS}
          showsScaleBar={false}
        />
      )}
      {bounds.data === null && (
        <View className="flex-1 items-center justify-center">
          <LayerSymbol layer={previewLayer} size={88} />
        </View>
      )}
      {bounds.isError && (
        <ErrorState error={bounds.error} onRetry={bounds.refetch} />
      )}
    </View>
  );
}
