import {Pressable, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';

import type {Option} from './Option';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-input bg-divider/60 p-1">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'min-h-11 shrink grow items-center justify-center rounded-[9px] border px-2 active:opacity-70',
              isSelected ? 'border-outline bg-white' : 'border-transparent',
            )}>
            <Text
              maxFontSizeMultiplier={1.5}
              className={mergeClassNames(
                'text-center font-semibold text-small',
                !isSelected && 'text-secondary',
              )}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
