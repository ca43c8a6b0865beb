import {Controller, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hostSchema, portSchema} from '@/models/ntripProfile';
import {parseDecimal} from '@/models/parseDecimal';
import type {TcpAddress} from '@/services/TcpService';

import {TextField} from './TextField';

export interface TcpAddressValues {
  host: string;
  port: string;
}

/** `values` must have passed the fields' validation. */
export function parseTcpAddress({host, port}: TcpAddressValues): TcpAddress {
  return {host: host.trim(), port: parseDecimal(port)!};
}

/** The `host` and `port` fields of the enclosing `FormProvider`. */
export function TcpAddressFields() {
  const {t} = useTranslation('gnss');
  const {control} = useFormContext<TcpAddressValues>();
  return (
    <View className="flex-row gap-3">
      <Controller
        control={control}
        name="host"
        rules={{
          validate: host =>
            hostSchema.safeParse(host.trim()).success || t('errors.host'),
        }}
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            className="flex-[3]"
            label={t('ntrip.host')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="port"
        rules={{
          validate: port =>
            portSchema.safeParse(parseDecimal(port)).success ||
            t('errors.port'),
        }}
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            className="flex-[2]"
            label={t('ntrip.port')}
            inputMode="numeric"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
    </View>
  );
}
