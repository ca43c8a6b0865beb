import {moveLayer} from '@/database/layerOrder';
import {useStoredMutation} from '@/hooks/useStoredMutation';

/** The function moves a layer to `index` in the drawing order, where 0 is the bottom. */
export function useMoveLayer(
  projectId: string,
): (move: {layerId: string; index: number}) => void {
  return useStoredMutation(
    (transaction, {layerId, index}: {layerId: string; index: number}) =>
      moveLayer(transaction, projectId, layerId, index),
  ).mutate;
}
