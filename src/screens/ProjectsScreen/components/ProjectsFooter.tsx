import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {createProject} from '@/database/projects';
import {useRuntime} from '@/hooks/useRuntime';
import {NameSheet} from '@/modals/NameSheet';
import {PROJECT_NAME_MAX_LENGTH} from '@/models/project';

export function ProjectsFooter() {
  const {t} = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const {database} = useRuntime();
  const [isNaming, setIsNaming] = useState(false);
  const createAndOpenProject = async (name: string) => {
    const project = await database.write(transaction =>
      createProject(transaction, name),
    );
    navigation.navigate('Map', {projectId: project.id});
  };
  return (
    <>
      <Button
        icon={Plus}
        label={t('newProject')}
        onPress={() => setIsNaming(true)}
      />
      <NameSheet
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
        title={t('newProject')}
        label={t('name')}
        placeholder={t('namePlaceholder')}
        maxLength={PROJECT_NAME_MAX_LENGTH}
        submitLabel={t('common:actions.create')}
        onSubmit={createAndOpenProject}
      />
    </>
  );
}
