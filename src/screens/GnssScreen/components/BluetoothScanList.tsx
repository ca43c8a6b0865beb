import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {ReceiverAddress} from '@/database/receivers';
import {LinkError} from '@/gnss/link/LinkError';
import {useRuntime} from '@/hooks/useRuntime';
import {describeError} from '@/locales/translateMessage';

import {useBluetoothScan} from '../hooks/useBluetoothScan';
import {PermissionNotice} from './PermissionNotice';
import {TRANSPORT_ICONS} from './transportIcons';

interface BluetoothScanListProps {
  onSelect: (receiver: ReceiverAddress) => void;
}

export function BluetoothScanList({onSelect}: BluetoothScanListProps) {
  const {t} = useTranslation('gnss');
  const {bluetooth} = useRuntime().services;
  const {devices, isScanning, error, restart} = useBluetoothScan();
  const isDenied =
    error instanceof LinkError && error.failure === 'bluetoothDenied';
  return (
    <>
      {devices.map(device => (
        <Row
          key={device.transport + device.address}
          icon={TRANSPORT_ICONS[device.transport]}
          label={device.name}
          description={t(`receiver.transports.${device.transport}`)}
          onPress={() => onSelect({...device, port: null})}
        />
      ))}
      <View className="grow gap-3 px-5 pt-3">
        {isDenied && (
          <PermissionNotice
            name="bluetooth"
            message={describeError(error)}
            onAnswered={restart}
          />
        )}
        {error !== null && !isDenied && (
          <Notice tone="warning" message={describeError(error)} />
        )}
        {!isScanning && error === null && devices.length === 0 && (
          <Notice
            tone="info"
            title={t('receiver.noneFoundTitle')}
            message={t('receiver.noneFoundMessage')}
          />
        )}
        {!bluetooth.supportsSpp && (
          <Text className="text-small text-secondary">
            {t('receiver.noSpp')}
          </Text>
        )}
        {isScanning ? (
          <View className="min-h-14 grow flex-row items-center justify-center gap-3">
            <ActivityIndicator color={colors.brand} />
            <Text className="shrink font-medium text-secondary">
              {t('receiver.scanning')}
            </Text>
          </View>
        ) : (
          <Button
            className="mt-auto"
            variant="secondary"
            icon={RefreshCw}
            label={t('receiver.scanAgain')}
            onPress={restart}
          />
        )}
      </View>
    </>
  );
}
