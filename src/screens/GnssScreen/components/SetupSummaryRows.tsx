import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import {useNtripSetup} from '@/hooks/useNtripSetup';
import type {Antenna} from '@/models/receiver';

import {AntennaRow} from './AntennaRow';
import {CorrectionBadge} from './CorrectionBadge';

interface SetupSummaryRowsProps {
  antenna: Antenna;
  onEditAntenna: () => void;
  onOpenNtrip: () => void;
}

export function SetupSummaryRows({
  antenna,
  onEditAntenna,
  onOpenNtrip,
}: SetupSummaryRowsProps) {
  const {t} = useTranslation('gnss');
  const profile = useNtripSetup().data?.activeProfile;
  return (
    <>
      <AntennaRow antenna={antenna} onPress={onEditAntenna} />
      <Row
        icon={RadioTower}
        label={profile?.mountpoint ?? t('ntrip.corrections')}
        trailing={<CorrectionBadge />}
        onPress={onOpenNtrip}
      />
    </>
  );
}
