import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/Text';
import {colors, shadows} from '@/constants/theme';

interface TopPillProps {
  text: string;
  caption?: string;
  /** Read by screen readers. */
  label: string;
  leading?: ReactNode;
  icon?: LucideIcon;
  onPress?: () => void;
}

export function TopPill({
  text,
  caption,
  label,
  leading,
  icon: Icon,
  onPress,
}: TopPillProps) {
  return (
    <Pressable
      role={onPress ? 'button' : 'heading'}
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={shadows.floating}
      className="h-[52px] max-w-md flex-1 flex-row items-center gap-2.5 rounded-full bg-white pe-4 ps-5 active:bg-divider">
      {leading}
      <View className="flex-1">
        {caption !== undefined && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="-mb-0.5 font-medium text-caption text-secondary">
            {caption}
          </Text>
        )}
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="font-semibold text-button">
          {text}
        </Text>
      </View>
      {Icon && <Icon size={22} color={colors.ink} />}
    </Pressable>
  );
}
