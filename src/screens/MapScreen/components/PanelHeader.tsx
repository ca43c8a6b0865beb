import {useSetAtom} from 'jotai';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

import {TOOLBAR_PANEL, useMapState} from '../mapState';

interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Controls before the Close button. */
  actions?: ReactNode;
}

export function PanelHeader({
  title,
  subtitle,
  leading,
  actions,
}: PanelHeaderProps) {
  const {t} = useTranslation();
  const setPanel = useSetAtom(useMapState().panelAtom);
  return (
    <View className="flex-row items-center pb-2 pe-2 ps-5">
      {leading && <View className="me-3">{leading}</View>}
      <View className="flex-1">
        <Text
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="font-bold text-header">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="-mt-0.5 text-small text-secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
      <IconButton
        icon={X}
        label={t('actions.close')}
        color={colors.secondary}
        onPress={() => setPanel(TOOLBAR_PANEL)}
      />
    </View>
  );
}
