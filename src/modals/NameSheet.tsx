import {useMutation} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';
import {useEffect} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {TextField} from '@/components/fields/TextField';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';

const DEFAULT_MAX_LENGTH = 80;

interface NameSheetProps extends SheetProps {
  title: string;
  label: string;
  submitLabel: string;
  initialName?: string;
  placeholder?: string;
  maxLength?: number;
  /** The sheet closes when this resolves. After a failure it stays open with the typed name. */
  onSubmit: (name: string) => Promise<unknown>;
}

/** Asks for the name of something new, or for a new name. */
export function NameSheet({
  label,
  submitLabel,
  initialName = '',
  placeholder,
  maxLength = DEFAULT_MAX_LENGTH,
  onSubmit,
  children,
  ...sheetProps
}: PropsWithChildren<NameSheetProps>) {
  const {t} = useTranslation();
  const {control, handleSubmit, reset} = useForm({
    defaultValues: {name: initialName},
  });
  const submission = useMutation({
    mutationFn: (name: string) => onSubmit(name),
    onSuccess: sheetProps.onClose,
  });
  const submitName = handleSubmit(({name}) => submission.mutate(name.trim()));

  useEffect(() => {
    if (sheetProps.isVisible) {
      reset({name: initialName});
    }
  }, [sheetProps.isVisible, initialName, reset]);

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button
          label={submitLabel}
          isBusy={submission.isPending}
          onPress={submitName}
        />
      }>
      <Controller
        control={control}
        name="name"
        rules={{
          validate: name => name.trim() !== '' || t('errors.nameRequired'),
        }}
        render={({field, fieldState}) => (
          <TextField
            className="px-5"
            autoFocus
            selectTextOnFocus
            label={label}
            placeholder={placeholder}
            maxLength={maxLength}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitName()}
          />
        )}
      />
      {children ? <View className="px-5 pt-4">{children}</View> : null}
    </BottomSheet>
  );
}
