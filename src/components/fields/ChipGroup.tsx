import {View} from 'react-native';

import {Chip} from '@/components/buttons/Chip';

import {FieldFrame} from './FieldFrame';
import type {Option} from './Option';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isRequired?: boolean;
  hint?: string;
  error?: string;
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: ChipGroupProps<Value>) {
  return (
    <FieldFrame {...frameProps}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
