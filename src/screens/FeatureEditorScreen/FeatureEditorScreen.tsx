import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';
import type {FormEdits} from '@/survey/forms/formEdits';

import {FeatureForm} from './components/FeatureForm';
import {LockedFeature} from './components/LockedFeature';
import type {EditorSubject} from './hooks/useEditorData';
import {useEditorData} from './hooks/useEditorData';

export interface FeatureEditorScreenParams {
  projectId: string;
  subject: EditorSubject;
  /** What had been entered when the app was killed. */
  restoredEdits?: FormEdits;
  /** The feature that "Save and next" has just saved. */
  previousName?: string;
}

export function FeatureEditorScreen({route}: ScreenProps<'FeatureEditor'>) {
  const {t} = useTranslation('editor');
  const {subject, restoredEdits, previousName} = route.params;
  const query = useEditorData(subject);
  if (!query.data) {
    return (
      <ScreenLayout title={t('title')} isScrollable={false}>
        <QueryView query={query}>{() => null}</QueryView>
      </ScreenLayout>
    );
  }
  if (query.data.layer.isLocked && !query.data.isNew) {
    return <LockedFeature {...query.data} />;
  }
  return (
    <FeatureForm
      key={query.data.feature.id}
      data={query.data}
      restoredEdits={restoredEdits}
      previousName={previousName}
    />
  );
}
