import type {PropsWithChildren} from 'react';
import {Pressable} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';

interface ToolChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ToolChoice({
  label,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<ToolChoiceProps>) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-12 w-12 items-center justify-center rounded-full border-2 active:opacity-60',
        isSelected ? 'border-white bg-white/15' : 'border-transparent',
      )}>
      {children}
    </Pressable>
  );
}
