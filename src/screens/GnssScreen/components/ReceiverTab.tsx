import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import type {ReceiverSetup} from '@/database/receivers';

import {useAltitudeReferenceChoice} from '../hooks/useAltitudeReferenceChoice';
import {AntennaRow} from './AntennaRow';
import {GeoidRow} from './GeoidRow';
import {GroundHeightRows} from './GroundHeightRows';
import {ReceiverList} from './ReceiverList';
import {RequirementRows} from './RequirementRows';

interface ReceiverTabProps {
  projectId: string;
  setup: ReceiverSetup;
  onEditAntenna: () => void;
}

export function ReceiverTab({
  projectId,
  setup,
  onEditAntenna,
}: ReceiverTabProps) {
  const {t} = useTranslation('gnss');
  const reference = useAltitudeReferenceChoice(setup.receiver);
  return (
    <>
      <SectionHeader title={t('receiver.source')} />
      <ReceiverList setup={setup} />
      <SectionHeader title={t('heights.title')} />
      <AntennaRow antenna={setup.antenna} onPress={onEditAntenna} />
      <GeoidRow projectId={projectId} />
      {reference.value !== null && (
        <OptionRow icon={ArrowDownToLine} {...reference} />
      )}
      <GroundHeightRows />
      <SectionHeader title={t('requirements.title')} />
      <RequirementRows projectId={projectId} />
    </>
  );
}
