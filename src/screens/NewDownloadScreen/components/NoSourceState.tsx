import {useNavigation} from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';

export function NoSourceState({projectId}: {projectId: string}) {
  const {t} = useTranslation(['downloads', 'baseMaps']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MapIcon}
      title={t('noSource.title')}
      message={t('noSource.message')}
      action={{
        label: t('baseMaps:add'),
        icon: Plus,
        onPress: () => navigation.navigate('BaseMapEditor', {projectId}),
      }}
    />
  );
}
