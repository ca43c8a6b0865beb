import {useEffect} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {NumberField} from '@/components/fields/NumberField';
import {useUnits} from '@/hooks/useUnits';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {parseDecimal} from '@/models/parseDecimal';

interface LengthSheetProps extends SheetProps {
  title: string;
  label: string;
  initialValueM: number | undefined;
  rangeM: {minimum: number; maximum: number};
  /** Lets the field be empty, which submits null. */
  isOptional?: boolean;
  onSubmit: (valueM: number | null) => void;
}

/** Asks for a length or a height in the user's unit. */
export function LengthSheet({
  label,
  initialValueM,
  rangeM: {minimum, maximum},
  isOptional = false,
  onSubmit,
  ...sheetProps
}: LengthSheetProps) {
  const {t} = useTranslation(['tools', 'common']);
  const {lengthUnitLabel, toMetres, fromMetres, formatLength} = useUnits();
  const {control, handleSubmit, reset} = useForm({defaultValues: {text: ''}});
  const initialText =
    initialValueM === undefined
      ? ''
      : String(Number(fromMetres(initialValueM).toFixed(3)));
  useEffect(() => {
    if (sheetProps.isVisible) {
      reset({text: initialText});
    }
  }, [sheetProps.isVisible, initialText, reset]);

  const parseMetres = (text: string) => {
    const value = parseDecimal(text);
    return value === null ? null : toMetres(value);
  };
  const validateText = (text: string) => {
    const valueM = parseMetres(text);
    const isValid =
      valueM === null
        ? isOptional && text.trim() === ''
        : valueM >= minimum && valueM <= maximum;
    return (
      isValid ||
      t('errors.outOfRange', {
        minimum: formatLength(minimum),
        maximum: formatLength(maximum),
      })
    );
  };
  const submit = handleSubmit(({text}) => {
    if (text !== initialText) {
      onSubmit(parseMetres(text));
    }
    sheetProps.onClose();
  });
  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button label={t('common:actions.done')} onPress={submit} />}>
      <Controller
        control={control}
        name="text"
        rules={{validate: validateText}}
        render={({field, fieldState}) => (
          <NumberField
            className="px-5"
            autoFocus
            selectTextOnFocus
            label={label}
            unit={lengthUnitLabel}
            isSigned={minimum < 0}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submit()}
          />
        )}
      />
    </BottomSheet>
  );
}
