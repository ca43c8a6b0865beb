import {useNavigation} from '@react-navigation/native';

import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {Drawing} from '@/survey/drawing/drawing';
import {createFeatureDraft} from '@/survey/drawing/saveDrawing';

import {useMapState} from '../mapState';

/** Returns a function that opens the form of the new feature that a drawing becomes. */
export function useOpenForm(): (drawing: Drawing) => void {
  const navigation = useNavigation();
  const {projectId} = useMapState();
  const {mutate} = useStoredMutation(
    (transaction, drawing: Drawing) =>
      createFeatureDraft(transaction, projectId, drawing),
    draft => {
      // After a double press the first form is already open.
      if (navigation.isFocused()) {
        navigation.navigate('FeatureEditor', {projectId, subject: {draft}});
      }
    },
  );
  return mutate;
}
