import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {
  parseTcpAddress,
  TcpAddressFields,
} from '@/components/fields/TcpAddressFields';
import {Text} from '@/components/Text';
import type {ReceiverAddress} from '@/database/receivers';

interface TcpReceiverFormProps {
  onSubmit: (receiver: ReceiverAddress) => void;
}

export function TcpReceiverForm({onSubmit}: TcpReceiverFormProps) {
  const {t} = useTranslation('gnss');
  const form = useForm({defaultValues: {host: '', port: ''}});
  const submitAddress = form.handleSubmit(values => {
    const {host, port} = parseTcpAddress(values);
    onSubmit({name: `${host}:${port}`, transport: 'tcp', address: host, port});
  });
  return (
    <View className="grow gap-4 px-5 pt-1">
      <Text className="text-secondary">{t('receiver.tcpHint')}</Text>
      <FormProvider {...form}>
        <TcpAddressFields />
      </FormProvider>
      <Button
        className="mt-auto"
        label={t('receiver.connect')}
        onPress={submitAddress}
      />
    </View>
  );
}
