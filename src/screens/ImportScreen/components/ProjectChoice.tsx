import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {createProject, listProjectSummaries} from '@/database/projects';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import {removeExtension} from '@/models/filePath';
import {PROJECT_NAME_MAX_LENGTH} from '@/models/project';
import type {LocalDocument} from '@/services/DocumentService';

interface ProjectChoiceProps {
  documents: LocalDocument[];
  onChoose: (projectId: string) => void;
}

/** A new project is named after the file, and can be renamed later. */
export function ProjectChoice({documents, onChoose}: ProjectChoiceProps) {
  const {t} = useTranslation(['importing', 'common']);
  const projects = useStoredQuery({
    queryKey: ['importTargets'],
    tables: ['projects'],
    read: listProjectSummaries,
  });
  const fileName = documents[0]?.name ?? '';
  const newName =
    removeExtension(fileName).slice(0, PROJECT_NAME_MAX_LENGTH).trim() ||
    t('title');
  const creation = useStoredMutation(
    transaction => createProject(transaction, newName),
    project => onChoose(project.id),
  );
  return (
    <ScreenLayout title={t('title')} subtitle={fileName}>
      <SectionHeader title={t('chooseProject')} />
      <Row
        icon={Plus}
        label={t('newProject')}
        description={newName}
        isDisabled={creation.isPending}
        onPress={() => creation.mutate()}
      />
      <QueryView query={projects}>
        {summaries =>
          summaries.map(({id, name, featureCount}) => (
            <Row
              key={id}
              icon={Folder}
              label={name}
              description={t('common:featureCount', {count: featureCount})}
              onPress={() => onChoose(id)}
            />
          ))
        }
      </QueryView>
    </ScreenLayout>
  );
}
