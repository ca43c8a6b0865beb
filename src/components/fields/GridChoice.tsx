import type {PropsWithChildren} from 'react';
import {Pressable} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';

interface GridChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One round cell of an icon or colour grid. */
export function GridChoice({
  label,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<GridChoiceProps>) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-[50px] w-[50px] items-center justify-center rounded-full border-[3px] active:opacity-70',
        isSelected ? 'border-ink' : 'border-transparent',
      )}>
      {children}
    </Pressable>
  );
}
