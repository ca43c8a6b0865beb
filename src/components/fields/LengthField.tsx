import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useController} from 'react-hook-form';

import {useUnits} from '@/hooks/useUnits';
import {parseDecimal} from '@/models/parseDecimal';

import {NumberField} from './NumberField';

interface LengthFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  minimumM?: number;
  maximumM?: number;
  /** Shown for text that is not a number within the limits. */
  errorMessage: string;
}

/** A required length, typed in the user's unit. The form holds the text. */
export function LengthField<Values extends FieldValues>({
  control,
  name,
  minimumM = -Infinity,
  maximumM = Infinity,
  errorMessage,
  ...fieldProps
}: LengthFieldProps<Values>) {
  const {lengthUnitLabel, toMetres} = useUnits();
  const validateText = (text: string) => {
    const length = parseDecimal(text);
    const isInRange =
      length !== null &&
      toMetres(length) >= minimumM &&
      toMetres(length) <= maximumM;
    return isInRange || errorMessage;
  };
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: validateText},
  });
  return (
    <NumberField
      {...fieldProps}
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
