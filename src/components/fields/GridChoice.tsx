import type {PropsWithChildren} from 'react';
import {Pressable} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';

interface GridChoiceProps {
  label: string;
  isSelected: boolean;
  isOnDark?: boolean;
  onPress: () => void;
}

/** One round cell of an icon, colour or pen grid. */
export function GridChoice({
  label,
  isSelected,
  isOnDark = false,
  onPress,
  children,
}: PropsWithChildren<GridChoiceProps>) {
  const selectedClassName = isOnDark ? 'border-white' : 'border-ink';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-12 w-12 items-center justify-center rounded-full border-[3px] active:opacity-70',
        isSelected ? selectedClassName : 'border-transparent',
      )}>
      {children}
    </Pressable>
  );
}
