import {useTranslation} from 'react-i18next';

import {ListSkeleton} from '@/components/ListSkeleton';
import {QueryView} from '@/components/QueryView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {planExport} from '@/formats/export/planExport';

import {useExportContents} from '../hooks/useExportContents';
import type {ExportSources} from '../hooks/useExportSources';
import {useFeatureChoice} from '../hooks/useFeatureChoice';
import {useFileChoice} from '../hooks/useFileChoice';
import {ExportFooter} from './ExportFooter';
import {ExportReport} from './ExportReport';
import {FeatureSection} from './FeatureSection';
import {FileSection} from './FileSection';

interface ExportFormProps {
  sources: ExportSources;
  initialLayerId?: string;
  featureIds?: string[];
}

export function ExportForm({
  sources,
  initialLayerId,
  featureIds,
}: ExportFormProps) {
  const {t} = useTranslation('exporting');
  const featureChoice = useFeatureChoice(sources, initialLayerId, featureIds);
  const fileChoice = useFileChoice(sources);
  const contentsQuery = useExportContents(featureChoice.selection);
  const exportedLayers = contentsQuery.data?.layers ?? [];
  const options = {
    format: fileChoice.format,
    system: fileChoice.system,
    name:
      exportedLayers.length === 1
        ? `${sources.project.name} - ${exportedLayers[0].layer.name}`
        : sources.project.name,
  };
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={sources.project.name}
      footer={
        <ExportFooter
          request={{...featureChoice.selection, ...options}}
          featureCount={contentsQuery.data?.featureCount ?? 0}
          isCounting={
            contentsQuery.isPending || contentsQuery.isPlaceholderData
          }
        />
      }>
      <FileSection choice={fileChoice} />
      <QueryView query={contentsQuery} skeleton={<ListSkeleton />}>
        {contents => (
          <ExportReport
            plan={planExport(contents, options)}
            format={options.format}
          />
        )}
      </QueryView>
      <FeatureSection sources={sources} choice={featureChoice} />
    </ScreenLayout>
  );
}
