import {useQuery} from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {listMissingPasswordNames} from '@/archive/logins';
import type {UnpackedArchive} from '@/archive/unpackArchive';
import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {sumByteCounts} from '@/models/sumByteCounts';
import type {DeviceServices} from '@/services/DeviceServices';

interface BackupContentsProps {
  services: DeviceServices;
  backup: UnpackedArchive;
}

export function BackupContents({services, backup}: BackupContentsProps) {
  const {t} = useTranslation(['archive', 'common']);
  const {formatDateTime, formatByteCount} = useLocaleFormat();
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
      <View className="gap-3 px-5 pt-2">
        <Text className="font-bold text-header">
          {t('restore.madeAt', {date: formatDateTime(manifest.createdAt)})}
        </Text>
        <Notice tone="warning" message={t('restore.warning')} />
        {passwordNames.length > 0 && (
          <Notice
            tone="info"
            icon={KeyRound}
            title={t('restore.passwordsTitle')}
            message={passwordNames.join('\n')}
          />
        )}
      </View>
      <SectionHeader title={t('restore.projects')} />
      {projects.map(({id, name, featureCount}) => (
        <Row
          key={id}
          label={name}
          value={t('common:featureCount', {count: featureCount})}
        />
      ))}
      {projects.length === 0 && <Row label={t('restore.noProjects')} />}
      <SectionHeader title={t('storage.maps')} />
      <Row
        label={t('backup.tiles')}
        value={formatByteCount(sumByteCounts(tileFiles))}
      />
    </>
  );
}
