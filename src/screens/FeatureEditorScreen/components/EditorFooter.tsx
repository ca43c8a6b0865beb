import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {useToast} from '@/hooks/useToast';
import type {Feature} from '@/models/feature';

import type {EditorData} from '../hooks/useEditorData';
import type {FeatureFormState} from '../hooks/useFeatureForm';
import {RecordPositionPanel} from './RecordPositionPanel';

interface EditorFooterProps {
  data: EditorData;
  state: FeatureFormState;
}

export function EditorFooter({data: {isNew, layer}, state}: EditorFooterProps) {
  const {t} = useTranslation(['editor', 'common']);
  const navigation = useNavigation();

  const {showToast} = useToast();
  const {projectId} = layer;
  const confirmAndGoBack = ({name}: Feature) => {
    showToast(t('saved', {name: name || t('common:unnamedFeature')}));
    navigation.goBack();
  };

  // The next form has no position yet: the surveyor is still standing at the saved one.
  const openNextForm = ({name, layerId, kind, icon, color}: Feature) => {
    const draft = {layerId, kind, icon, color, geometry: null};

    navigation.dispatch(
      StackActions.replace('FeatureEditor', {
        projectId,
        subject: {draft},
        previousName: name,
      }),
    );
  };

  if (isNew && !state.feature.geometry) {
    return <RecordPositionPanel projectId={projectId} onRecord={state.place} />;
  }
  return (
    <ButtonRow>
      {isNew && state.feature.kind === 'waypoint' && (
        <Button
          className="grow basis-32"
          variant="secondary"
          label={t('saveAndNext')}
          onPress={() => state.save(openNextForm)}
        />
      )}
      <Button
        className="grow basis-32"
        label={t('common:actions.save')}
        isBusy={state.isSaving}
        onPress={() => state.save(confirmAndGoBack)}
      />
    </ButtonRow>
  );
}
