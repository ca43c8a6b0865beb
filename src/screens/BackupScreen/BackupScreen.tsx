import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LAST_BACKUP_SETTING} from '@/archive/createBackup';
import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {QueryView} from '@/components/feedback/QueryView';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {CheckRow} from '@/components/rows/CheckRow';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useArchivePicker} from '@/hooks/useArchivePicker';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useSetting} from '@/hooks/useSetting';
import {describeError} from '@/locales/translateMessage';

import {useBackup, useBackupSizes} from './hooks/useBackup';

export function BackupScreen() {
  const {t} = useTranslation('archive');
  const {formatAge, formatByteCount} = useLocaleFormat();
  const {value: lastBackupAt} = useSetting(LAST_BACKUP_SETTING);
  const [includesTiles, setIncludesTiles] = useState(true);
  const sizesQuery = useBackupSizes();
  const backup = useBackup();
  const pickArchive = useArchivePicker();
  const footer = backup.isPending ? (
    <TaskProgress
      label={t('backup.creating')}
      fraction={backup.progress}
      onCancel={backup.cancel}
    />
  ) : (
    <>
      {backup.failure && (
        <Notice tone="danger" message={describeError(backup.failure)} />
      )}
      <Button
        label={t('backup.create')}
        onPress={() => backup.mutate({includesTiles})}
      />
    </>
  );
  return (
    <ScreenLayout title={t('backup.title')} footer={footer}>
      <Notice
        className="mx-5 my-2"
        tone={lastBackupAt === null ? 'warning' : 'success'}
        icon={lastBackupAt === null ? ShieldAlert : ShieldCheck}
        title={
          lastBackupAt === null
            ? t('backup.never')
            : t('backup.last', {age: formatAge(lastBackupAt)})
        }
        message={t('backup.intro')}
      />
      <QueryView query={sizesQuery}>
        {({surveyByteCount, tileByteCount, freeByteCount}) => (
          <>
            <Row
              icon={DatabaseBackup}
              label={t('backup.surveys')}
              description={formatByteCount(surveyByteCount)}
            />
            <CheckRow
              role="checkbox"
              icon={MapIcon}
              label={t('backup.tiles')}
              description={formatByteCount(tileByteCount)}
              isChecked={includesTiles}
              isDisabled={backup.isPending}
              onPress={() => setIncludesTiles(!includesTiles)}
            />
            <Row
              label={t('backup.total')}
              value={formatByteCount(
                surveyByteCount + (includesTiles ? tileByteCount : 0),
              )}
            />
            <Row
              label={t('backup.free')}
              value={formatByteCount(freeByteCount)}
            />
          </>
        )}
      </QueryView>
      <SectionHeader title={t('restore.title')} />
      <Row
        icon={ArchiveRestore}
        label={t('backup.restore')}
        isDisabled={backup.isPending}
        onPress={pickArchive}
      />
    </ScreenLayout>
  );
}
