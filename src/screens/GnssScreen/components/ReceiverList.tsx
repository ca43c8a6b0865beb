import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CheckRow} from '@/components/rows/CheckRow';
import type {ReceiverSetup} from '@/database/receivers';
import {selectReceiver} from '@/database/receivers';
import {useStoredMutation} from '@/hooks/useStoredMutation';

import {ReceiverMenu} from './ReceiverMenu';
import {TRANSPORT_ICONS} from './transportIcons';

export function ReceiverList({setup}: {setup: ReceiverSetup}) {
  const {t} = useTranslation('gnss');
  const selection = useStoredMutation(selectReceiver);
  return (
    <View role="radiogroup" aria-label={t('receiver.source')}>
      <CheckRow
        role="radio"
        icon={Smartphone}
        label={t('receiver.phone')}
        description={t('receiver.phoneDescription')}
        isChecked={setup.receiver === null}
        accessory={setup.savedReceivers.length > 0 && <View className="w-12" />}
        onPress={() => selection.mutate(null)}
      />
      {setup.savedReceivers.map(receiver => (
        <CheckRow
          key={receiver.id}
          role="radio"
          icon={TRANSPORT_ICONS[receiver.transport]}
          label={receiver.name}
          description={t(`receiver.transports.${receiver.transport}`)}
          isChecked={receiver.id === setup.receiver?.id}
          accessory={<ReceiverMenu receiver={receiver} />}
          onPress={() => selection.mutate(receiver.id)}
        />
      ))}
    </View>
  );
}
