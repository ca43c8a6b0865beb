import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';

export function ProjectSection({projectId}: {projectId: string}) {
  const {t} = useTranslation(['settings', 'coordinates']);
  const navigation = useNavigation();
  const {systemName} = useCoordinateFormat(projectId);
  return (
    <>
      <SectionHeader title={t('project')} />
      <Row
        icon={Globe}
        label={t('coordinates:title')}
        description={systemName}
        onPress={() => navigation.navigate('CoordinateSystem', {projectId})}
      />
    </>
  );
}
