import {useNavigation} from '@react-navigation/native';

import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {MeasuredPosition} from '@/models/observation';
import {createWaypointDrawing} from '@/survey/drawing/drawing';
import {createFeatureDraft} from '@/survey/drawing/saveDrawing';

/** Returns the function that opens the form of a new waypoint at a measured position. */
export function useOpenWaypointDraft(
  projectId: string,
  onOpened: () => void,
): (measured: MeasuredPosition) => void {
  const navigation = useNavigation();
  return useStoredMutation(
    (transaction, measured: MeasuredPosition) =>
      createFeatureDraft(
        transaction,
        projectId,
        createWaypointDrawing(measured),
      ),
    draft => {
      navigation.navigate('FeatureEditor', {projectId, subject: {draft}});
      onOpened();
    },
  ).mutate;
}
