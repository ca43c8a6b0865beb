import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

const VARIANTS = {
  primary: {container: 'bg-brand active:bg-brand-pressed', color: colors.white},
  secondary: {
    container: 'border border-outline bg-white active:bg-page',
    color: colors.ink,
  },
  /** Only for the action that records a position. */
  capture: {
    container: 'min-h-16 bg-accent active:bg-accent-pressed',
    color: colors.ink,
  },
  danger: {
    container: 'bg-danger active:bg-danger-pressed',
    color: colors.white,
  },
  text: {container: 'min-h-12 px-3 active:bg-brand-tint', color: colors.brand},
  dangerText: {
    container: 'min-h-12 px-3 active:bg-danger-tint',
    color: colors.danger,
  },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const {container, color} = VARIANTS[variant];
  const contentColor = isDisabled ? colors.secondary : color;
  const isFilled = variant !== 'text' && variant !== 'dangerText';
  const hasIcon = Icon !== undefined && !isBusy;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-14 flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
        container,
        isDisabled && isFilled && 'border-divider bg-divider active:bg-divider',
        className,
      )}>
      {isBusy && <ActivityIndicator color={contentColor} />}
      {hasIcon && <Icon size={22} color={contentColor} />}
      <Text
        maxFontSizeMultiplier={1.5}
        className={mergeClassNames(
          'shrink font-semibold text-button',
          // A wrapped label stays beside its icon, and a link in line with the text above it.
          isFilled && !hasIcon && 'text-center',
        )}
        style={{color: contentColor}}>
        {label}
      </Text>
    </Pressable>
  );
}
