import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useController} from 'react-hook-form';

import {useLengthText} from '@/hooks/useLengthText';
import {useUnits} from '@/hooks/useUnits';

import {NumberField} from './NumberField';
import type {TextFieldProps} from './TextField';

interface LengthFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'className' | 'autoFocus' | 'onSubmitEditing'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  minimumM?: number;
  maximumM?: number;
  /** Accepts empty text. */
  isOptional?: boolean;
  /** Shown for text that is not a number within the limits. */
  errorMessage: string;
}

/** A length typed in the user's unit. The form holds the text; convert it with `useLengthText`. */
export function LengthField<Values extends FieldValues>({
  control,
  name,
  minimumM = -Infinity,
  maximumM = Infinity,
  isOptional = false,
  errorMessage,
  ...fieldProps
}: LengthFieldProps<Values>) {
  const {lengthUnitLabel} = useUnits();
  const {parseLengthText} = useLengthText();
  const validateText = (text: string) => {
    const lengthM = parseLengthText(text);
    const isValid =
      lengthM === null
        ? isOptional && text.trim() === ''
        : lengthM >= minimumM && lengthM <= maximumM;
    return isValid || errorMessage;
  };
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: validateText},
  });
  return (
    <NumberField
      {...fieldProps}
      ref={field.ref}
      selectTextOnFocus
      isSigned={minimumM < 0}
      unit={lengthUnitLabel}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
