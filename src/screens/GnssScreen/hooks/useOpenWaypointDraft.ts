import {useNavigation} from '@react-navigation/native';

import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {MeasuredPosition} from '@/models/observation';
import {ensureCaptureLayer} from '@/survey/drawing/ensureCaptureLayer';

/** Returns the function that opens the form of a new waypoint at a measured position. */
export function useOpenWaypointDraft(
  projectId: string,
  onOpened: () => void,
): (measured: MeasuredPosition) => void {
  const navigation = useNavigation();
  return useStoredMutation(
    (transaction, _measured: MeasuredPosition) =>
      ensureCaptureLayer(transaction, projectId, 'point'),
    (layer, {position, observation}) => {
      navigation.navigate('FeatureEditor', {
        projectId,
        subject: {
          draft: {
            layerId: layer.id,
            kind: 'waypoint',
            geometry: {type: 'Point', coordinates: position},
            observations: {0: observation},
          },
        },
      });
      onOpened();
    },
  ).mutate;
}
