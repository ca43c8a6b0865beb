import type {UseQueryResult} from '@tanstack/react-query';

import {countFeaturesByLayer, layerTable, listLayers} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';

import {useStoredQuery} from './useStoredQuery';

/** In drawing order, bottom first. */
export function useLayers(projectId: string): UseQueryResult<Layer[]> {
  return useStoredQuery({
    queryKey: ['layers', projectId],
    tables: ['layers'],
    read: sql => listLayers(sql, projectId),
  });
}

export function useLayerWithFields(
  layerId: string,
): UseQueryResult<{layer: Layer; fields: AttributeField[]}> {
  return useStoredQuery({
    queryKey: ['layerWithFields', layerId],
    tables: ['layers', 'schemas'],
    async read(sql) {
      const layer = await layerTable.rows.get(sql, layerId);
      return {layer, fields: await listLayerFields(sql, layer)};
    },
  });
}

export function useLayerFeatureCounts(
  projectId: string,
): UseQueryResult<Record<string, number>> {
  return useStoredQuery({
    queryKey: ['layerFeatureCounts', projectId],
    tables: ['layers', 'features'],
    read: sql => countFeaturesByLayer(sql, projectId),
  });
}
