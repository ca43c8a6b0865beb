import type {UseMutationResult} from '@tanstack/react-query';

import {layerTable} from '@/database/layers';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {Layer} from '@/models/layer';

export function useUpdateLayer(
  layerId: string,
): UseMutationResult<Layer, Error, Partial<Layer>> {
  return useStoredMutation((transaction, changes: Partial<Layer>) =>
    layerTable.update(transaction, layerId, changes),
  );
}
