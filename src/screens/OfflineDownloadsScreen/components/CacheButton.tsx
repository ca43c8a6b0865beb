import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {BottomSheet} from '@/modals/BottomSheet';

import {CacheSettings} from './CacheSettings';

export function CacheButton() {
  const {t} = useTranslation('downloads');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={HardDrive}
        label={t('cache.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('cache.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <CacheSettings />
      </BottomSheet>
    </>
  );
}
