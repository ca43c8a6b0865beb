import type {Control} from 'react-hook-form';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {NumberField} from '@/components/fields/NumberField';
import {TextField} from '@/components/fields/TextField';
import type {EntryField} from '@/geodesy/coordinateEntry';
import {isEntryTextValid} from '@/geodesy/coordinateEntry';

import type {EntryValues} from './useCoordinateEntry';

const TEXT_EXAMPLES: Partial<Record<EntryField, string>> = {
  latitude: '52 27 40.32 N',
  longitude: '15 01 05.16 E',
  mgrs: '33U WU 01229 12336',
  zone: '33N',
};

interface CoordinateFieldProps {
  control: Control<EntryValues>;
  name: EntryField;
  unitLabel?: string;
  className: string;
}

export function CoordinateField({
  control,
  name,
  unitLabel,
  className,
}: CoordinateFieldProps) {
  const {t} = useTranslation('coordinates');
  const example = TEXT_EXAMPLES[name];
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      validate: text =>
        isEntryTextValid(name, text) ||
        (example
          ? t('entry.invalidText', {example})
          : t('entry.invalidNumber')),
    },
  });
  const fieldProps = {
    className,
    label: t(`entry.fields.${name}`),
    value: field.value ?? '',
    error: fieldState.error?.message,
    onChangeText: field.onChange,
  };
  return example ? (
    <TextField
      {...fieldProps}
      placeholder={example}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  ) : (
    <NumberField {...fieldProps} unit={unitLabel} isSigned />
  );
}
