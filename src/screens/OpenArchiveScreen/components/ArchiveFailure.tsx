import {StackActions, useNavigation} from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useArchivePicker} from '@/hooks/useArchivePicker';
import {describeError} from '@/locales/translateMessage';
import {UserError} from '@/models/UserError';
import type {LocalDocument} from '@/services/DocumentService';

interface ArchiveFailureProps {
  document: LocalDocument;
  error: Error;
}

/** A file that is no archive is often a shapefile or KML, so it can be passed to the Import screen. */
export function ArchiveFailure({document, error}: ArchiveFailureProps) {
  const {t} = useTranslation(['archive', 'importing']);
  const navigation = useNavigation();
  const pickArchive = useArchivePicker();
  const isForeign =
    error instanceof UserError && error.messageKey === 'archive:errors.foreign';
  const importDocument = () =>
    navigation.dispatch(
      StackActions.replace('Import', {documents: [document]}),
    );
  return (
    <ScreenLayout
      title={t('open.title')}
      isScrollable={false}
      footer={
        <>
          {isForeign && (
            <Button
              icon={FileInput}
              label={t('open.importInstead')}
              onPress={importDocument}
            />
          )}
          <Button
            variant={isForeign ? 'secondary' : 'primary'}
            icon={FolderOpen}
            label={t('importing:chooseOtherFiles')}
            onPress={pickArchive}
          />
        </>
      }>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('open.failedTitle')}
        message={describeError(error)}
      />
    </ScreenLayout>
  );
}
