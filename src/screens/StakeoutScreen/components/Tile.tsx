import type {LucideIcon} from 'lucide-react-native';
import {Pressable, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {colors} from '@/constants/theme';

export interface TileContent {
  icon?: LucideIcon;
  label: string;
  /** Null shows `placeholder`, or a dash. */
  value: string | null;
  placeholder?: string;
}

interface TileProps extends TileContent {
  valueClassName: string;
  showsIcon: boolean;
  /** Makes the tile a button. */
  action?: {hint: string; onPress: () => void};
}

export function Tile({
  icon: Icon,
  label,
  value,
  placeholder,
  valueClassName,
  showsIcon,
  action,
}: TileProps) {
  const showsPlaceholder = value === null && placeholder !== undefined;
  const text = value ?? placeholder ?? NO_VALUE;
  const className = 'min-h-[70px] flex-1 rounded-card p-2';
  const content = (
    <>
      <View className="flex-row items-center gap-1">
        {Icon && showsIcon && <Icon size={16} color={colors.secondary} />}
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink font-medium text-small text-secondary">
          {label}
        </Text>
      </View>
      <Text
        numberOfLines={showsPlaceholder ? 3 : 1}
        adjustsFontSizeToFit
        // The value already fills the tile's width.
        maxFontSizeMultiplier={1}
        className={mergeClassNames(
          'mt-auto font-bold',
          showsPlaceholder ? 'text-small text-brand' : valueClassName,
        )}>
        {text}
      </Text>
    </>
  );
  return action ? (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      accessibilityHint={action.hint}
      className={`${className} bg-accent-tint active:opacity-70`}
      onPress={() => action.onPress()}>
      {content}
    </Pressable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      className={`${className} bg-page`}>
      {content}
    </View>
  );
}
