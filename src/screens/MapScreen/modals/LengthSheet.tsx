import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {LengthField} from '@/components/fields/LengthField';
import {useLengthText} from '@/hooks/useLengthText';
import {useUnits} from '@/hooks/useUnits';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';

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
  const {formatLength} = useUnits();
  const {formatLengthText, parseLengthText} = useLengthText();
  const {control, handleSubmit, reset} = useForm({defaultValues: {text: ''}});
  const initialText =
    initialValueM === undefined ? '' : formatLengthText(initialValueM);
  useEffect(() => {
    if (sheetProps.isVisible) {
      reset({text: initialText});
    }
  }, [sheetProps.isVisible, initialText, reset]);

  const submit = handleSubmit(({text}) => {
    if (text !== initialText) {
      onSubmit(parseLengthText(text));
    }
    sheetProps.onClose();
  });
  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button label={t('common:actions.done')} onPress={submit} />}>
      <LengthField
        control={control}
        name="text"
        className="px-5"
        autoFocus
        label={label}
        minimumM={minimum}
        maximumM={maximum}
        isOptional={isOptional}
        errorMessage={t('errors.outOfRange', {
          minimum: formatLength(minimum),
          maximum: formatLength(maximum),
        })}
        onSubmitEditing={() => submit()}
      />
    </BottomSheet>
  );
}
