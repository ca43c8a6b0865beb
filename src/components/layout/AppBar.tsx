import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {ArrowBack} from '@/components/directionalIcons';
import {Text} from '@/components/Text';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

export function AppBar({title, subtitle, actions}: AppBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton
        icon={ArrowBack}
        label={t('actions.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1 py-1">
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="font-semibold text-header">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="-mt-1 text-small text-secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
