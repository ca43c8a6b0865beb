import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {colors, shadows} from '@/constants/theme';

import {Text} from '../Text';

interface FloatingChipProps {
  text: string;
  /** Read by screen readers in place of `text`. */
  label?: string;
  icon?: LucideIcon;
  color?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A small button over the map. */
export function FloatingChip({
  text,
  label = text,
  icon: Icon,
  color = colors.ink,
  leading,
  trailing,
  onPress,
}: FloatingChipProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={4}
      onPress={() => onPress()}
      style={shadows.floating}
      className="min-h-10 max-w-full flex-row items-center gap-1.5 rounded-full bg-white px-3 active:bg-divider">
      {Icon && <Icon size={18} color={color} />}
      {leading}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink font-semibold text-small"
        style={{color}}>
        {text}
      </Text>
      {trailing}
    </Pressable>
  );
}
