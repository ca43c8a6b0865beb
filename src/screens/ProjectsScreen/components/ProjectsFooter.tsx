import {useNavigation} from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {IconButton} from '@/components/buttons/IconButton';
import {createProject} from '@/database/projects';
import {useArchivePicker} from '@/hooks/useArchivePicker';
import {useIsNarrow} from '@/hooks/useIsNarrow';
import {useRuntime} from '@/hooks/useRuntime';

import {ProjectNameSheet} from '../modals/ProjectNameSheet';
import {BackupStatus} from './BackupStatus';

export function ProjectsFooter({isListEmpty}: {isListEmpty: boolean}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const {database} = useRuntime();
  const pickArchive = useArchivePicker();
  const isNarrow = useIsNarrow();
  const [isNaming, setIsNaming] = useState(false);
  const createAndOpenProject = async (name: string) => {
    const project = await database.write(transaction =>
      createProject(transaction, name),
    );
    navigation.navigate('Map', {projectId: project.id});
  };
  const newProjectProps = {
    icon: Plus,
    label: t('newProject'),
    onPress: () => setIsNaming(true),
  };
  const openProps = {
    icon: FolderInput,
    variant: 'secondary',
    onPress: pickArchive,
  } as const;
  return (
    <>
      {isListEmpty ? (
        <>
          <Button {...newProjectProps} />
          <Button {...openProps} label={t('openLong')} />
        </>
      ) : (
        <>
          <BackupStatus />
          <ButtonRow>
            {isNarrow ? (
              <IconButton {...openProps} variant="outlined" label={t('open')} />
            ) : (
              <Button {...openProps} className="grow" label={t('open')} />
            )}
            <Button {...newProjectProps} className="grow-[4]" />
          </ButtonRow>{' '}
        </>
      )}
      <ProjectNameSheet
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
        title={t('newProject')}
        onSubmit={createAndOpenProject}
      />
    </>
  );
}
