import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useProjectSources} from '@/hooks/useRasterSources';
import {isRemoteSource} from '@/models/tileSource';
import type {ScreenProps} from '@/navigation/routes';

import {DownloadPlanner} from './components/DownloadPlanner';
import {NoSourceState} from './components/NoSourceState';

export interface NewDownloadScreenParams {
  projectId: string;
}

export function NewDownloadScreen({route}: ScreenProps<'NewDownload'>) {
  const {t} = useTranslation('downloads');
  const {projectId} = route.params;
  const query = useProjectSources(projectId);
  const {baseMaps = [], sourcesByLayerId = {}, baseMap} = query.data ?? {};
  const sources = [...baseMaps, ...Object.values(sourcesByLayerId)].filter(
    isRemoteSource,
  );
  return sources.length > 0 ? (
    <DownloadPlanner
      projectId={projectId}
      sources={sources}
      initialSourceId={baseMap?.source.id}
    />
  ) : (
    <ScreenLayout title={t('new')} isScrollable={false}>
      <QueryView query={query}>
        {() => <NoSourceState projectId={projectId} />}
      </QueryView>
    </ScreenLayout>
  );
}
