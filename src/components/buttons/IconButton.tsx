import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {colors, shadows} from '@/constants/theme';

const VARIANTS = {
  plain: 'h-12 w-12 rounded-full active:bg-divider',
  outlined:
    'h-14 w-14 rounded-button border border-outline bg-white active:bg-page',
  /** Over the map. */
  floating: 'h-[52px] w-[52px] rounded-full bg-white active:bg-divider',
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: string;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = colors.ink,
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === 'floating' ? shadows.floating : undefined}
      className={mergeClassNames(
        'items-center justify-center',
        VARIANTS[variant],
        className,
      )}>
      <Icon size={24} color={isDisabled ? colors.outline : color} />
    </Pressable>
  );
}
