import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {describeError} from '@/locales/translateMessage';

interface ImportFailureProps {
  error: unknown;
  fileNames?: string;
  onPickFiles: () => void;
}

export function ImportFailure({
  error,
  fileNames,
  onPickFiles,
}: ImportFailureProps) {
  const {t} = useTranslation('importing');
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={fileNames}
      isScrollable={false}
      footer={
        <Button
          icon={FolderOpen}
          label={t('chooseOtherFiles')}
          onPress={onPickFiles}
        />
      }>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('cannotOpen')}
        message={describeError(error)}
      />
    </ScreenLayout>
  );
}
