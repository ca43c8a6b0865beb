import {useMutation} from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import type {
  ExportedFile,
  ExportRequest,
} from '@/formats/export/exportFeatures';
import {exportFeatures} from '@/formats/export/exportFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import {useTask} from '@/hooks/useTask';
import {describeError} from '@/locales/translateMessage';
import {getBaseName} from '@/models/filePath';

import {hashSelection} from '../hashSelection';

interface ExportFooterProps {
  request: ExportRequest;
  featureCount: number;
  isCounting: boolean;
  /** Shown above the button until there is a result. */
  report: ReactNode;
}

export function ExportFooter({
  request,
  featureCount,
  isCounting,
  report,
}: ExportFooterProps) {
  const {t} = useTranslation('exporting');
  const runtime = useRuntime();
  const {mutate: shareFile} = useMutation({
    mutationFn: ({path, mimeType}: ExportedFile) =>
      runtime.services.documents.share(path, mimeType),
  });
  const task = useTask(
    (taskRequest: ExportRequest, options) =>
      exportFeatures(runtime, taskRequest, options),
    {onSuccess: file => shareFile(file)},
  );
  if (task.isPending) {
    return <TaskProgress label={t('progress')} task={task} />;
  }
  const isResultCurrent =
    task.variables !== undefined &&
    hashSelection(task.variables) === hashSelection(request);
  if (isResultCurrent && task.isSuccess) {
    return (
      <>
        <Notice
          tone="success"
          message={t('ready', {name: getBaseName(task.data.path)})}
        />
        <Button
          icon={Share2}
          label={t('shareAgain')}
          onPress={() => shareFile(task.data)}
        />
      </>
    );
  }
  return (
    <>
      {isResultCurrent && task.failure ? (
        <Notice tone="danger" message={describeError(task.failure)} />
      ) : (
        report
      )}
      <Button
        icon={Share2}
        label={
          featureCount > 0 ? t('submit', {count: featureCount}) : t('title')
        }
        isBusy={isCounting}
        isDisabled={!isCounting && featureCount === 0}
        onPress={() => task.mutate(request)}
      />
    </>
  );
}
