import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {OptionSheet} from '@/modals/OptionSheet';

import {ChipGroup} from './ChipGroup';
import type {FieldFrameProps} from './FieldFrame';
import {SelectField} from './SelectField';

const MAX_CHIP_COUNT = 8;

interface ListFieldProps extends Omit<FieldFrameProps, 'className'> {
  options: string[];
  /** The empty string is unanswered. */
  value: string;
  onChange: (value: string) => void;
}

/** Chips for a short list, and a sheet for a long one. Pressing the chosen chip clears it. */
export function ListField({
  options,
  value,
  onChange,
  ...frameProps
}: ListFieldProps) {
  const {t} = useTranslation('editor');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A stored value stays on offer after its option has left the list.
  const [firstValue] = useState(value);
  const choices = [...new Set([...options, firstValue, value])]
    .filter(option => option !== '')
    .map(option => ({value: option, label: option}));
  if (choices.length <= MAX_CHIP_COUNT) {
    return (
      <ChipGroup
        {...frameProps}
        options={choices}
        value={value}
        onChange={option => onChange(option === value ? '' : option)}
      />
    );
  }
  return (
    <>
      <SelectField
        {...frameProps}
        valueText={value || null}
        placeholder={t('choose')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={frameProps.label}
        options={[{value: '', label: t('unanswered')}, ...choices]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
