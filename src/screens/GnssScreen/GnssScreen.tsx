import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {readReceiverSetup, RECEIVER_SETUP_TABLES} from '@/database/receivers';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {ScreenProps} from '@/navigation/routes';

import {GnssTabs} from './components/GnssTabs';

export interface GnssScreenParams {
  projectId: string;
}

export function GnssScreen({route}: ScreenProps<'Gnss'>) {
  const {t} = useTranslation('gnss');
  const setupQuery = useStoredQuery({
    queryKey: ['receiverSetup'],
    tables: RECEIVER_SETUP_TABLES,
    read: readReceiverSetup,
  });
  return (
    <ScreenLayout title={t('title')} isScrollable={false} isFullWidth>
      <QueryView query={setupQuery}>
        {setup => <GnssTabs projectId={route.params.projectId} setup={setup} />}
      </QueryView>
    </ScreenLayout>
  );
}
