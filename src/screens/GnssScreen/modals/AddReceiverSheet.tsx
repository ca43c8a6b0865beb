import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/fields/SegmentedControl';
import type {ReceiverAddress} from '@/database/receivers';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';

import {BluetoothScanList} from '../components/BluetoothScanList';
import {TcpReceiverForm} from '../components/TcpReceiverForm';

interface AddReceiverSheetProps extends SheetProps {
  onClosed: () => void;
  onSelect: (receiver: ReceiverAddress) => void;
}

export function AddReceiverSheet({
  onSelect,
  ...sheetProps
}: AddReceiverSheetProps) {
  const {t} = useTranslation('gnss');
  const isShortWindow = useIsShortWindow();
  const [isTcp, setIsTcp] = useState(false);
  return (
    <BottomSheet {...sheetProps} title={t('receiver.add')}>
      <View className="px-5 pb-3">
        <SegmentedControl
          label={t('receiver.add')}
          options={[
            {value: false, label: t('receiver.transports.spp')},
            {value: true, label: t('receiver.transports.tcp')},
          ]}
          value={isTcp}
          onChange={setIsTcp}
        />
      </View>
      <View className={isShortWindow ? 'min-h-44' : 'min-h-64'}>
        {isTcp ? (
          <TcpReceiverForm onSubmit={onSelect} />
        ) : (
          <BluetoothScanList onSelect={onSelect} />
        )}
      </View>
    </BottomSheet>
  );
}
