import Folder from 'lucide-react-native/icons/folder';
import {useQuery} from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import {listMissingPasswordNames} from '@/archive/logins';
import type {UnpackedArchive} from '@/archive/unpackArchive';
import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {sumByteCounts} from '@/models/sumByteCounts';
import type {DeviceServices} from '@/services/DeviceServices';

import {BackupSummary} from './BackupSummary';

interface BackupContentsProps {
  services: DeviceServices;
  backup: UnpackedArchive;
}

/** In landscape the screen shows `BackupSummary` as its aside. */
export function BackupContents({services, backup}: BackupContentsProps) {
  const {t} = useTranslation(['archive', 'common']);
  const {formatByteCount} = useLocaleFormat();
  const isLandscape = useIsLandscape();
  const {manifest, projects} = backup;
  const {data: passwordNames = []} = useQuery({
    queryKey: ['missingPasswords', backup.directory],
    queryFn: () => listMissingPasswordNames(services.secrets, manifest),
  });
  const tileFiles = manifest.files.filter(file =>
    file.path.startsWith('tiles/'),
  );
  return (
    <>
      {!isLandscape && <BackupSummary backup={backup} />}
      {passwordNames.length > 0 && (
        <Notice
          className="mx-5 mt-2"
          tone="info"
          icon={KeyRound}
          title={t('restore.passwordsTitle')}
          message={passwordNames.join('\n')}
        />
      )}{' '}
      <SectionHeader title={t('restore.projects')} />
      {projects.map(({id, name, featureCount}) => (
        <Row
          key={id}
          icon={Folder}
          label={name}
          description={t('common:featureCount', {count: featureCount})}
        />
      ))}
      {projects.length === 0 && <Row label={t('restore.noProjects')} />}
      <SectionHeader title={t('storage.maps')} />
      <Row
        icon={MapIcon}
        label={t('backup.tiles')}
        value={formatByteCount(sumByteCounts(tileFiles))}
      />
    </>
  );
}
