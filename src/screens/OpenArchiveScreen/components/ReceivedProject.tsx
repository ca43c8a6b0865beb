import Copy from 'lucide-react-native/icons/copy';
import GitMerge from 'lucide-react-native/icons/git-merge';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  addArchiveAsCopy,
  mergeArchive,
  previewArchiveMerge,
} from '@/archive/receiveProject';
import type {UnpackedArchive} from '@/archive/unpackArchive';
import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {projectTable} from '@/database/projects';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import {useTask} from '@/hooks/useTask';
import {useToast} from '@/hooks/useToast';
import {describeError} from '@/locales/translateMessage';
import {PROJECT_NAME_MAX_LENGTH} from '@/models/project';
import {sumByteCounts} from '@/models/sumByteCounts';
import {CancellationError} from '@/models/task';

import {useShowProject} from '../hooks/useShowProject';
import {MergeReview} from './MergeReview';

interface ReceivedProjectProps {
  archive: UnpackedArchive;
  /** Unpacks the file again, after "Keep both" has rewritten the unpacked IDs and then failed. */
  onReopen: () => void;
}

export function ReceivedProject({archive, onReopen}: ReceivedProjectProps) {
  const {t} = useTranslation(['archive', 'common']);
  const runtime = useRuntime();
  const showProject = useShowProject();
  const {showErrorToast} = useToast();
  const {formatDateTime, formatByteCount} = useLocaleFormat();
  const [project] = archive.projects;
  const {data: localProject} = useStoredQuery({
    queryKey: ['existingProject', project.id],
    tables: [],
    read: sql => projectTable.find(sql, project.id),
  });
  const adding = useTask(
    (_: void, options) => mergeArchive(runtime, archive, {}, options),
    showProject,
  );
  const comparing = useTask((_: void, options) =>
    previewArchiveMerge(runtime, archive, options),
  );
  const copying = useTask((_: void, options) => {
    const name = t('open.copyName', {name: project.name}).slice(
      0,
      PROJECT_NAME_MAX_LENGTH,
    );
    return addArchiveAsCopy(runtime, archive, name, options);
  }, showProject);
  const keepBoth = () =>
    copying.mutate(undefined, {
      onError(error) {
        if (!(error instanceof CancellationError)) {
          showErrorToast(error);
        }
        onReopen();
      },
    });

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
  const footer = runningTask ? (
    <TaskProgress
      label={t(runningTask === comparing ? 'merge.comparing' : 'open.adding')}
      fraction={runningTask.progress}
      onCancel={runningTask.cancel}
    />
  ) : (
    localProject === null && (
      <Button label={t('open.add')} onPress={adding.mutate} />
    )
  );
  return (
    <ScreenLayout title={t('open.title')} footer={footer}>
      <View className="mx-5 my-3 flex-row items-center gap-4 rounded-card bg-page p-4">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-brand">
          <MapIcon size={28} color={colors.white} />
        </View>
        <View className="flex-1">
          <Text className="font-bold text-header">{project.name}</Text>
          <Text className="text-small text-secondary">
            {`${t('common:featureCount', {count: project.featureCount})} · ${formatByteCount(sumByteCounts(archive.manifest.files))}`}
          </Text>
          <Text className="text-small text-secondary">
            {t('open.sharedAt', {
              date: formatDateTime(archive.manifest.createdAt),
            })}
          </Text>
        </View>
      </View>
      {failure && (
        <Notice
          className="mx-5 mb-3"
          tone="danger"
          message={describeError(failure)}
        />
      )}
      {localProject && !runningTask && (
        <>
          <Notice
            className="mx-5 mb-2"
            tone="info"
            message={t('open.exists', {name: localProject.name})}
          />
          <Row
            icon={GitMerge}
            label={t('open.merge')}
            description={t('open.mergeHint')}
            onPress={comparing.mutate}
          />
          <Row
            icon={Copy}
            label={t('open.keepBoth')}
            description={t('open.keepBothHint')}
            onPress={keepBoth}
          />
        </>
      )}
    </ScreenLayout>
  );
}
