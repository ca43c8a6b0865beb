import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {findInterruptedForm} from '@/survey/forms/openForm';

import {useRuntime} from './useRuntime';
import {useToast} from './useToast';

/** When the project's map mounts, reopens the form that was open when the app was killed. */
export function useRestoreEditorDraft(projectId: string): void {
  const navigation = useNavigation();
  const {database} = useRuntime();
  const {showErrorToast} = useToast();
  useEffect(() => {
    findInterruptedForm(database, projectId).then(form => {
      if (form && navigation.isFocused()) {
        const {newFeature, featureId, edits} = form;
        navigation.navigate('FeatureEditor', {
          projectId,
          subject: newFeature ? {draft: newFeature} : {featureId},
          restoredEdits: edits,
        });
      }
    }, showErrorToast);
  }, [database, navigation, projectId, showErrorToast]);
}
