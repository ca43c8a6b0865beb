import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/Row';
import type {ReceiverSetup} from '@/database/receivers';
import {useNtripSetup} from '@/hooks/useNtripSetup';

import {AntennaRow} from './AntennaRow';
import {CorrectionBadge} from './CorrectionBadge';
import {SatelliteOverview} from './SatelliteOverview';

interface SkyTabProps {
  setup: ReceiverSetup;
  onOpenNtrip: () => void;
}

export function SkyTab({setup, onOpenNtrip}: SkyTabProps) {
  const {t} = useTranslation('gnss');
  const profile = useNtripSetup().data?.activeProfile;
  return (
    <>
      <SatelliteOverview receiver={setup.receiver} />
      <AntennaRow setup={setup} />
      <Row
        icon={RadioTower}
        label={profile?.mountpoint ?? t('ntrip.corrections')}
        trailing={<CorrectionBadge />}
        onPress={onOpenNtrip}
      />
    </>
  );
}
