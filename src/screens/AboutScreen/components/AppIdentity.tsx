import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BrandMark} from '@/components/BrandMark';
import {Text} from '@/components/Text';
import {APP_VERSION} from '@/constants/app';

export function AppIdentity() {
  const {t} = useTranslation(['about', 'common']);
  return (
    <View className="grow items-center justify-center gap-1 px-5 py-4">
      <View className="mb-2 h-20 w-20 items-center justify-center overflow-hidden rounded-sheet bg-brand">
        <BrandMark size={112} />
      </View>
      <Text maxFontSizeMultiplier={1.5} className="font-bold text-title">
        {t('common:appName')}
      </Text>
      <Text className="text-secondary">
        {t('version', {version: APP_VERSION})}
      </Text>
      <Text className="mt-2 max-w-xs text-center text-secondary">
        {t('privacy')}
      </Text>
    </View>
  );
}
