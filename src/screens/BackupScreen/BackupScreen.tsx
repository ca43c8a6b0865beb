import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapIcon from 'lucide-react-native/icons/map';
import Sigma from 'lucide-react-native/icons/sigma';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {QueryView} from '@/components/feedback/QueryView';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {CheckRow} from '@/components/rows/CheckRow';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useArchivePicker} from '@/hooks/useArchivePicker';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {describeError} from '@/locales/translateMessage';

import {LastBackupCard} from './components/LastBackupCard';
import {useBackup, useBackupSizes} from './hooks/useBackup';

export function BackupScreen() {
  const {t} = useTranslation('archive');
  const {formatByteCount} = useLocaleFormat();
  const isLandscape = useIsLandscape();
  const [includesTiles, setIncludesTiles] = useState(true);
  const sizesQuery = useBackupSizes();
  const backup = useBackup();
  const pickArchive = useArchivePicker();
  const footer = backup.isPending ? (
    <TaskProgress label={t('backup.creating')} task={backup} />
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
    <ScreenLayout
      title={t('backup.title')}
      aside={<LastBackupCard isAside />}
      footer={footer}>
      {!isLandscape && <LastBackupCard />}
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
              icon={Sigma}
              label={t('backup.total')}
              value={formatByteCount(
                surveyByteCount + (includesTiles ? tileByteCount : 0),
              )}
            />
            <Row
              icon={HardDrive}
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
