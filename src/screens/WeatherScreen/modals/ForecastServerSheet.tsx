import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {TextField} from '@/components/fields/TextField';
import {writeSetting} from '@/database/settings';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {isForecastUrl} from '@/weather/createOpenMeteoSource';
import {FORECAST_URL_SETTING} from '@/weather/storedForecast';

const EXAMPLE_URL = 'https://example.org/v1/forecast';
const MAX_URL_LENGTH = 2000;

interface ForecastServerSheetProps extends SheetProps {
  url: string | null;
}

export function ForecastServerSheet({
  url,
  ...sheetProps
}: ForecastServerSheetProps) {
  const {t} = useTranslation(['weather', 'common']);
  const {control, handleSubmit, reset} = useForm({defaultValues: {url: ''}});
  const {field, fieldState} = useController({
    control,
    name: 'url',
    rules: {
      validate: text => isForecastUrl(text.trim()) || t('server.invalid'),
    },
  });
  useEffect(() => reset({url: url ?? ''}), [sheetProps.isVisible, url, reset]);
  const saving = useStoredMutation(
    (transaction, value: string | null) =>
      writeSetting(transaction, FORECAST_URL_SETTING, value),
    sheetProps.onClose,
  );
  const submitUrl = handleSubmit(values => saving.mutate(values.url.trim()));
  return (
    <BottomSheet
      {...sheetProps}
      title={t('server.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={saving.isPending}
          onPress={submitUrl}
        />
      }>
      <View className="gap-2 px-5">
        <TextField
          label={t('server.url')}
          hint={t('server.hint')}
          placeholder={EXAMPLE_URL}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_URL_LENGTH}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={() => submitUrl()}
        />
        {url !== null && (
          <Button
            variant="dangerText"
            label={t('server.remove')}
            onPress={() => saving.mutate(null)}
          />
        )}
      </View>
    </BottomSheet>
  );
}
