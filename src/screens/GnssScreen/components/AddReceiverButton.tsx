import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {addReceiver} from '@/database/receivers';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useActionAfterClose} from '@/modals/useActionAfterClose';
import type {Receiver} from '@/models/receiver';
import {DEFAULT_ANTENNA} from '@/models/receiver';

import {AddReceiverSheet} from '../modals/AddReceiverSheet';
import {AntennaSheet} from '../modals/AntennaSheet';

/** Adds a receiver, then asks for its antenna height, which has no safe default. */
export function AddReceiverButton() {
  const {t} = useTranslation('gnss');
  const [isAdding, setIsAdding] = useState(false);
  const [addedReceiver, setAddedReceiver] = useState<Receiver | null>(null);
  const closeSheet = () => setIsAdding(false);
  const {closeThenRun, onClosed} = useActionAfterClose(closeSheet);
  const addition = useStoredMutation(addReceiver, receiver =>
    closeThenRun(() => setAddedReceiver(receiver)),
  );
  return (
    <>
      <Button
        icon={Plus}
        label={t('receiver.add')}
        onPress={() => setIsAdding(true)}
      />
      <AddReceiverSheet
        isVisible={isAdding}
        onClose={closeSheet}
        onClosed={onClosed}
        onSelect={addition.mutate}
      />
      <AntennaSheet
        isVisible={addedReceiver !== null}
        onClose={() => setAddedReceiver(null)}
        receiverId={addedReceiver?.id ?? null}
        antenna={addedReceiver?.antenna ?? DEFAULT_ANTENNA}
      />
    </>
  );
}
