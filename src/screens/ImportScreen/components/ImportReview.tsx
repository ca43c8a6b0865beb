import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {Notice} from '@/components/feedback/Notice';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {describeError} from '@/locales/translateMessage';

import {useImportPlans} from '../hooks/useImportPlans';
import {useImportRun} from '../hooks/useImportRun';
import type {OpenedImport} from '../hooks/useImportSession';
import {countIncludedLayers} from '../includedLayers';
import {ImportFailure} from './ImportFailure';
import {ImportResult} from './ImportResult';
import {LayerChecklist} from './LayerChecklist';
import {PreviewMap} from './PreviewMap';
import {ProblemList} from './ProblemList';
import {QuestionCard} from './QuestionCard';
import {SourceDetails} from './SourceDetails';

interface ImportReviewProps {
  projectId: string;
  opened: OpenedImport;
  fileNames?: string;
  onPickFiles: () => void;
}

/** The preview, the running import, and then its result. */
export function ImportReview({
  projectId,
  opened,
  fileNames,
  onPickFiles,
}: ImportReviewProps) {
  const {t} = useTranslation('importing');
  const {
    plans,
    isUpdating,
    changeChoices,
    toggleLayer,
    toggleAllLayers,
    askForEncoding,
  } = useImportPlans(opened);
  const {run, failure, problems} = useImportRun(
    projectId,
    opened.session,
    plans,
    askForEncoding,
  );
  const isLandscape = useIsLandscape();
  const layerCount = plans.reduce(
    (total, plan) => total + countIncludedLayers(plan),
    0,
  );
  const askingIndex = plans.findIndex(
    plan => plan.preview.question && countIncludedLayers(plan) > 0,
  );
  const onlyFailure = plans.length === 1 ? plans[0].preview.failure : null;

  if (run.data) {
    return (
      <ImportResult
        projectId={projectId}
        summary={run.data}
        fileNames={fileNames}
      />
    );
  }
  if (onlyFailure) {
    return (
      <ImportFailure
        error={onlyFailure}
        fileNames={fileNames}
        onPickFiles={onPickFiles}
      />
    );
  }
  const actionArea = run.isPending ? (
    <TaskProgress label={t('importing')} task={run} />
  ) : (
    <>
      {failure && (
        <Notice
          tone="danger"
          title={t('notImported')}
          message={describeError(failure)}
        />
      )}
      <Button
        label={t('importLayers', {count: layerCount})}
        isDisabled={layerCount === 0 || askingIndex >= 0}
        isBusy={isUpdating}
        onPress={() => run.mutate()}
      />
    </>
  );
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={fileNames}
      actions={
        !run.isPending && (
          <IconButton
            icon={FolderOpen}
            label={t('chooseOtherFiles')}
            onPress={onPickFiles}
          />
        )
      }
      isScrollable={false}
      aside={
        askingIndex >= 0 ? (
          <SummaryCard
            isAside
            icon={CircleHelp}
            tone="warning"
            title={t('needsAnswer')}
          />
        ) : (
          <PreviewMap projectId={projectId} plans={plans} className="flex-1" />
        )
      }
      footer={actionArea}>
      <View
        pointerEvents={run.isPending || isUpdating ? 'none' : 'auto'}
        className={run.isPending ? 'flex-1 opacity-50' : 'flex-1 opacity-100'}>
        <LayerChecklist
          plans={plans}
          onToggle={toggleLayer}
          onToggleAll={toggleAllLayers}
          header={
            askingIndex >= 0 ? (
              <QuestionCard
                preview={plans[askingIndex].preview}
                onChange={changes => changeChoices(askingIndex, changes)}
              />
            ) : (
              !isLandscape && (
                <PreviewMap
                  projectId={projectId}
                  plans={plans}
                  className="mx-5 mt-2 h-48"
                />
              )
            )
          }
          footer={
            <>
              <SourceDetails
                plans={plans}
                askingIndex={askingIndex}
                onChange={changeChoices}
              />
              <ProblemList title={t('willBeSkipped')} problems={problems} />
            </>
          }
        />
      </View>
    </ScreenLayout>
  );
}
