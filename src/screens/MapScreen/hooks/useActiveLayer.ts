import {useLayers} from '@/hooks/useLayers';
import {useSetting} from '@/hooks/useSetting';
import type {Layer} from '@/models/layer';
import type {CaptureTarget} from '@/survey/drawing/activeLayers';
import {
  findActiveLayer,
  getActiveLayersSetting,
} from '@/survey/drawing/activeLayers';

import {useMapState} from '../mapState';

/** Null when the first capture will create the layer. */
export function useActiveLayer(target: CaptureTarget): Layer | null {
  const {projectId} = useMapState();
  const {data: layers = []} = useLayers(projectId);
  const {value: layerIds} = useSetting(getActiveLayersSetting(projectId));
  return findActiveLayer(layers, layerIds, target);
}
