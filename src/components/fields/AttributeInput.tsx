import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import type {AttributeField} from '@/models/attributeSchema';

import {ChipGroup} from './ChipGroup';
import {DateField} from './DateField';
import type {FieldFrameProps} from './FieldFrame';
import {ListField} from './ListField';
import {NumberField} from './NumberField';
import {TextField} from './TextField';

interface AttributeInputProps extends Omit<FieldFrameProps, 'className'> {
  field: Pick<AttributeField, 'type' | 'options'>;
  /** See `toInputText` and `parseInputText`. */
  text: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
}

/** The control that suits a field's type. */
export function AttributeInput({
  field,
  text,
  onChange,
  onBlur,
  ...frameProps
}: AttributeInputProps) {
  const {t} = useTranslation();
  // A single-line input would drop the line breaks of imported text.
  const [isMultiline] = useState(text.includes('\n'));
  const textProps = {
    ...frameProps,
    value: text,
    onChangeText: onChange,
    onBlur,
  };
  return match(field.type)
    .with('text', () => <TextField {...textProps} multiline={isMultiline} />)
    .with('integer', () => (
      <NumberField {...textProps} isSigned inputMode="numeric" />
    ))
    .with('decimal', () => <NumberField {...textProps} isSigned />)
    .with('date', () => (
      <DateField
        {...frameProps}
        value={text || null}
        onChange={date => onChange(date ?? '')}
      />
    ))
    .with('boolean', () => (
      <ChipGroup
        {...frameProps}
        options={[
          {value: 'true', label: t('yes')},
          {value: 'false', label: t('no')},
        ]}
        value={text}
        onChange={answer => onChange(answer === text ? '' : answer)}
      />
    ))
    .with('list', () => (
      <ListField
        {...frameProps}
        options={field.options}
        value={text}
        onChange={onChange}
      />
    ))
    .exhaustive();
}
