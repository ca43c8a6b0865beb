import MoveVertical from 'lucide-react-native/icons/move-vertical';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import {useUnits} from '@/hooks/useUnits';
import type {Antenna} from '@/models/receiver';

interface AntennaRowProps {
  antenna: Antenna;
  onPress: () => void;
}

export function AntennaRow({antenna, onPress}: AntennaRowProps) {
  const {t} = useTranslation('gnss');
  const {formatHeight} = useUnits();
  return (
    <Row
      icon={MoveVertical}
      label={t('heights.antenna')}
      value={
        antenna.reportsPoleTip
          ? t('heights.inReceiver')
          : formatHeight(antenna.poleHeightM + antenna.phaseCenterOffsetM, 3)
      }
      onPress={onPress}
    />
  );
}
