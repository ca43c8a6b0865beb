import {useNavigation} from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';

export function AppSection() {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('common:appName')} />
      <Row
        icon={DatabaseBackup}
        label={t('backup')}
        onPress={() => navigation.navigate('Backup')}
      />
      <Row
        icon={HardDrive}
        label={t('storage')}
        onPress={() => navigation.navigate('Storage')}
      />
      <Row
        icon={Info}
        label={t('about')}
        onPress={() => navigation.navigate('About')}
      />
    </>
  );
}
