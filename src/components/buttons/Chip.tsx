import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import {Pressable} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  /** For a row of actions in a map panel. */
  isCompact?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
  isCompact = false,
}: ChipProps) {
  const Icon = icon ?? (isSelected ? Check : null);
  const enabledColor = isSelected ? colors.brand : colors.ink;
  const color = isDisabled ? colors.secondary : enabledColor;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-12 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70',
        isSelected ? 'border-brand bg-brand-tint' : 'border-outline bg-white',
        isDisabled && 'border-divider bg-page',
        isCompact && 'gap-1 px-2.5',
      )}>
      {Icon && <Icon size={18} color={color} />}
      <Text
        maxFontSizeMultiplier={isCompact ? 1.4 : 2}
        className={mergeClassNames(
          'shrink font-semibold',
          isCompact && 'text-small',
        )}
        style={{color}}>
        {label}
      </Text>
    </Pressable>
  );
}
