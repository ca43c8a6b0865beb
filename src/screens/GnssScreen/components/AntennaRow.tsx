import MoveVertical from 'lucide-react-native/icons/move-vertical';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import type {ReceiverSetup} from '@/database/receivers';
import {useUnits} from '@/hooks/useUnits';

import {AntennaSheet} from '../modals/AntennaSheet';

export function AntennaRow({
  setup: {receiver, antenna},
}: {
  setup: ReceiverSetup;
}) {
  const {t} = useTranslation('gnss');
  const {formatHeight} = useUnits();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon={MoveVertical}
        label={t('heights.antenna')}
        value={
          antenna.reportsPoleTip
            ? t('heights.inReceiver')
            : formatHeight(antenna.poleHeightM + antenna.phaseCenterOffsetM, 3)
        }
        onPress={() => setIsEditing(true)}
      />
      <AntennaSheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        receiverId={receiver?.id ?? null}
        antenna={antenna}
      />
    </>
  );
}
