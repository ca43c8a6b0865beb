import type {PropsWithChildren} from 'react';
import {Pressable} from 'react-native';

import {shadows} from '@/constants/theme';

interface FloatingChipProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export function FloatingChip({
  label,
  onPress,
  children,
}: PropsWithChildren<FloatingChipProps>) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={4}
      onPress={() => onPress()}
      style={shadows.floating}
      className="min-h-10 max-w-[80%] flex-row items-center gap-1.5 rounded-full bg-white pe-3 ps-2.5 active:bg-divider">
      {children}
    </Pressable>
  );
}
