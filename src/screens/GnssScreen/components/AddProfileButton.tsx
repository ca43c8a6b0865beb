import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';

export function AddProfileButton() {
  const {t} = useTranslation('gnss');
  const navigation = useNavigation();
  return (
    <Button
      icon={Plus}
      label={t('ntrip.add')}
      onPress={() => navigation.navigate('NtripProfile', {})}
    />
  );
}
