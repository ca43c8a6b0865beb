import FileOutput from 'lucide-react-native/icons/file-output';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {EXPORT_FORMATS} from '@/formats/export/exportFormats';
import {planExport} from '@/formats/export/planExport';
import {describeError} from '@/locales/translateMessage';

import {useExportContents} from '../hooks/useExportContents';
import type {ExportSources} from '../hooks/useExportSources';
import {useFeatureChoice} from '../hooks/useFeatureChoice';
import {useFileChoice} from '../hooks/useFileChoice';
import {ExportFooter} from './ExportFooter';
import {ExportReport} from './ExportReport';
import {FeatureSection} from './FeatureSection';
import {FileSection} from './FileSection';
import {HeightsRow} from './HeightsRow';
import {SourceList} from './SourceList';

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
  const {t} = useTranslation(['exporting', 'common']);
  const featureChoice = useFeatureChoice(sources, initialLayerId, featureIds);
  const fileChoice = useFileChoice(sources);
  const {
    data: contents,
    error,
    isPending,
    isPlaceholderData,
    refetch,
  } = useExportContents(featureChoice.selection);
  const {format, system} = fileChoice;
  const projectName = sources.project.name;
  const name =
    contents?.layers.length === 1
      ? `${projectName} - ${contents.layers[0].layer.name}`
      : projectName;
  const plan = contents && planExport(contents, {format, system, name});
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={projectName}
      isScrollable={false}
      aside={
        <SummaryCard
          isAside
          icon={FileOutput}
          title={EXPORT_FORMATS[format].title}
          details={[t(`formats.${format}`)]}
        />
      }
      footer={
        error ? (
          <Notice
            tone="danger"
            message={describeError(error)}
            action={{label: t('common:actions.retry'), onPress: refetch}}
          />
        ) : (
          <ExportFooter
            request={{...featureChoice.selection, format, system, name}}
            featureCount={plan?.featureCount ?? 0}
            isCounting={isPending || isPlaceholderData}
            report={plan && <ExportReport plan={plan} format={format} />}
          />
        )
      }>
      <SourceList
        sources={sources}
        choice={featureChoice}
        header={
          <>
            <FileSection choice={fileChoice} />
            <HeightsRow layers={plan?.layers ?? []} format={format} />
            <FeatureSection choice={featureChoice} />
          </>
        }
      />
    </ScreenLayout>
  );
}
