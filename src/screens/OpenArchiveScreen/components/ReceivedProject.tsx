import {FlashList} from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import GitMerge from 'lucide-react-native/icons/git-merge';
import {useTranslation} from 'react-i18next';

import {
  addArchiveAsCopy,
  mergeArchive,
  previewArchiveMerge,
} from '@/archive/receiveProject';
import type {UnpackedArchive} from '@/archive/unpackArchive';
import {Button} from '@/components/buttons/Button';
import {LayerSummaryRow} from '@/components/features/LayerSummaryRow';
import {Notice} from '@/components/feedback/Notice';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import {projectTable} from '@/database/projects';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import {useTask} from '@/hooks/useTask';
import {describeError} from '@/locales/translateMessage';
import {PROJECT_NAME_MAX_LENGTH} from '@/models/project';

import {useShowProject} from '../hooks/useShowProject';
import {MergeReview} from './MergeReview';
import {ProjectSummaryCard} from './ProjectSummaryCard';

interface ReceivedProjectProps {
  archive: UnpackedArchive;
  /** Unpacks the file again, after "Keep both" has rewritten the unpacked IDs and then failed. */
  onReopen: () => void;
}

export function ReceivedProject({archive, onReopen}: ReceivedProjectProps) {
  const {t} = useTranslation(['archive', 'layers']);
  const runtime = useRuntime();
  const showProject = useShowProject();

  const isLandscape = useIsLandscape();
  const [project] = archive.projects;
  const {data: localProject} = useStoredQuery({
    queryKey: ['existingProject', project.id],
    tables: [],
    read: sql => projectTable.find(sql, project.id),
  });
  const adding = useTask(
    (_: void, options) => mergeArchive(runtime, archive, {}, options),
    {onSuccess: showProject},
  );
  const comparing = useTask((_: void, options) =>
    previewArchiveMerge(runtime, archive, options),
  );
  const copying = useTask(
    (_: void, options) => {
      const name = t('open.copyName', {name: project.name}).slice(
        0,
        PROJECT_NAME_MAX_LENGTH,
      );
      return addArchiveAsCopy(runtime, archive, name, options);
    },
    {onSuccess: showProject, showsErrorToast: true},
  );

  if (comparing.data && localProject) {
    return (
      <MergeReview
        archive={archive}
        project={localProject}
        preview={comparing.data}
      />
    );
  }

  const runningTask = [adding, comparing, copying].find(task => task.isPending);
  const failure = adding.failure ?? comparing.failure;
  const actions = localProject ? (
    <>
      <Text maxFontSizeMultiplier={1.5} className="text-small text-secondary">
        {t('open.mergeHint')}
      </Text>
      <Button
        icon={GitMerge}
        label={t('open.merge')}
        onPress={comparing.mutate}
      />
    </>
  ) : (
    <Button
      label={t('open.add')}
      isBusy={localProject === undefined}
      onPress={adding.mutate}
    />
  );

  return (
    <ScreenLayout
      title={t('open.title')}
      isScrollable={false}
      aside={<ProjectSummaryCard archive={archive} isAside />}
      footer={
        runningTask ? (
          <TaskProgress
            label={t(
              runningTask === comparing ? 'merge.comparing' : 'open.adding',
            )}
            task={runningTask}
          />
        ) : (
          <>
            {failure && (
              <Notice tone="danger" message={describeError(failure)} />
            )}
            {actions}
          </>
        )
      }>
      <FlashList
        data={[...archive.layers].reverse()}
        keyExtractor={layer => layer.id}
        renderItem={({item}) => (
          <LayerSummaryRow layer={item} featureCount={item.featureCount} />
        )}
        ListHeaderComponent={
          <>
            {!isLandscape && <ProjectSummaryCard archive={archive} />}
            {localProject && (
              <>
                <Notice
                  className="mx-5 my-2"
                  tone="warning"
                  message={t('open.exists', {name: localProject.name})}
                />
                <Row
                  icon={Copy}
                  label={t('open.keepBoth')}
                  description={t('open.keepBothHint')}
                  isDisabled={runningTask !== undefined}
                  onPress={() => copying.mutate(undefined, {onError: onReopen})}
                />
              </>
            )}
            {archive.layers.length > 0 && (
              <SectionHeader title={t('layers:title')} />
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
