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
}

export function ReceiverTab({projectId, setup}: ReceiverTabProps) {
  const {t} = useTranslation('gnss');
  const reference = useAltitudeReferenceChoice(setup.receiver);
  return (
    <>
      <SectionHeader title={t('receiver.source')} />
      <ReceiverList setup={setup} />
      <SectionHeader title={t('heights.title')} />
      <AntennaRow setup={setup} />
      <GeoidRow projectId={projectId} />
      {reference.value !== null && <OptionRow {...reference} />}
      <GroundHeightRows />
      <SectionHeader title={t('requirements.title')} />
      <RequirementRows projectId={projectId} />
    </>
  );
}
