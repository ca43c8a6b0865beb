import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import type {ReceiverSetup} from '@/database/receivers';
import {useNtripSetup} from '@/hooks/useNtripSetup';

import {AntennaRow} from './AntennaRow';
import {CorrectionBadge} from './CorrectionBadge';

interface SetupSummaryRowsProps {
  setup: ReceiverSetup;
  onOpenNtrip: () => void;
}

export function SetupSummaryRows({setup, onOpenNtrip}: SetupSummaryRowsProps) {
  const {t} = useTranslation('gnss');
  const profile = useNtripSetup().data?.activeProfile;
  return (
    <>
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
