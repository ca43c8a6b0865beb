import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {updateProject} from '@/database/projects';
import {useRuntime} from '@/hooks/useRuntime';
import {ActionSheet} from '@/modals/ActionSheet';
import {NameSheet} from '@/modals/NameSheet';
import type {Project} from '@/models/project';
import {PROJECT_NAME_MAX_LENGTH} from '@/models/project';

import {DeleteProjectSheet} from '../modals/DeleteProjectSheet';

export function ProjectMenu({project}: {project: Project}) {
  const {t} = useTranslation(['projects', 'common']);
  const {database} = useRuntime();
  const [openSheet, setOpenSheet] = useState<
    'actions' | 'rename' | 'delete' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('projectActions', {name: project.name})}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
        title={project.name}
        actions={[
          {
            label: t('common:actions.rename'),
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <NameSheet
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('renameProject')}
        label={t('name')}
        initialName={project.name}
        maxLength={PROJECT_NAME_MAX_LENGTH}
        submitLabel={t('common:actions.save')}
        onSubmit={name =>
          database.write(transaction =>
            updateProject(transaction, project.id, {name}),
          )
        }
      />
      <DeleteProjectSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        project={project}
      />
    </>
  );
}
