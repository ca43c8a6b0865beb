import FileOutput from 'lucide-react-native/icons/file-output';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

import {ExportForm} from './components/ExportForm';
import {useExportSources} from './hooks/useExportSources';

export interface ExportScreenParams {
  projectId: string;
  /** The only layer that is ticked at first. */
  layerId?: string;
  featureIds?: string[];
}

export function ExportScreen({route, navigation}: ScreenProps<'Export'>) {
  const {t} = useTranslation(['exporting', 'common']);
  const {projectId, layerId, featureIds} = route.params;
  const sourcesQuery = useExportSources(projectId);
  if (sourcesQuery.data?.layers.length) {
    return (
      <ExportForm
        sources={sourcesQuery.data}
        initialLayerId={layerId}
        featureIds={featureIds}
      />
    );
  }
  return (
    <ScreenLayout title={t('title')} isScrollable={false}>
      <QueryView query={sourcesQuery}>
        {() => (
          <EmptyState
            icon={FileOutput}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Map', {projectId}),
            }}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
