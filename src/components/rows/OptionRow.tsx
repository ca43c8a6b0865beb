import {useState} from 'react';

import type {Option} from '@/components/fields/Option';
import {OptionSheet} from '@/modals/OptionSheet';

import type {RowProps} from './Row';
import {Row} from './Row';

interface OptionRowProps<Value> extends Omit<RowProps, 'value' | 'onPress'> {
  options: Option<Value>[];
  value: Value | null | undefined;
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens a sheet with the others. */
export function OptionRow<Value>({
  options,
  value,
  placeholder,
  onChange,
  ...rowProps
}: OptionRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        value={
          options.find(option => option.value === value)?.label ?? placeholder
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={rowProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
