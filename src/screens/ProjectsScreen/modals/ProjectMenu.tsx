import {useMutation} from '@tanstack/react-query';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {undoLastMerge} from '@/archive/merge/undoLastMerge';
import {createProjectFromTemplate} from '@/archive/receiveProject';
import {UndoIcon} from '@/components/directionalIcons';
import {updateProject} from '@/database/projects';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {ActionSheet} from '@/modals/ActionSheet';
import type {SheetProps} from '@/modals/BottomSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {Project} from '@/models/project';

import {useLastMergeTime} from '../hooks/useLastMergeTime';
import type {ProjectSharing} from '../hooks/useProjectSharing';
import {DeleteProjectSheet} from './DeleteProjectSheet';
import {ProjectNameSheet} from './ProjectNameSheet';

type SheetName = 'rename' | 'template' | 'undoMerge' | 'delete';

interface ProjectMenuProps extends SheetProps {
  project: Project;
  sharing: ProjectSharing;
}

export function ProjectMenu({
  project,
  sharing,
  ...sheetProps
}: ProjectMenuProps) {
  const {t} = useTranslation(['projects', 'archive', 'common']);
  const runtime = useRuntime();
  const {formatDateTime} = useLocaleFormat();
  const {showToast} = useToast();
  const lastMergeTime = useLastMergeTime(project.id);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const getSheetProps = (name: SheetName) => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const undoing = useMutation({
    mutationFn: () => undoLastMerge(runtime, project.id),
    onSuccess: () => showToast(t('archive:merge.undone')),
  });
  const undoActions =
    lastMergeTime === null
      ? []
      : [
          {
            label: t('archive:merge.undo'),
            description: formatDateTime(lastMergeTime),
            icon: UndoIcon,
            onPress: () => setOpenSheet('undoMerge'),
          },
        ];
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={project.name}
        actions={[
          {
            label: t('common:actions.rename'),
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('archive:share.withTiles'),
            icon: MapIcon,
            isDisabled: sharing.isPending,
            onPress: () =>
              sharing.mutate({projectId: project.id, includesTiles: true}),
          },
          {
            label: t('archive:template.action'),
            description: t('archive:template.hint'),
            icon: CopyPlus,
            onPress: () => setOpenSheet('template'),
          },
          ...undoActions,
          {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ProjectNameSheet
        {...getSheetProps('rename')}
        title={t('renameProject')}
        initialName={project.name}
        onSubmit={name =>
          runtime.database.write(transaction =>
            updateProject(transaction, project.id, {name}),
          )
        }
      />
      <ProjectNameSheet
        {...getSheetProps('template')}
        title={t('archive:template.action')}
        onSubmit={name => createProjectFromTemplate(runtime, project.id, name)}
      />
      <ConfirmSheet
        {...getSheetProps('undoMerge')}
        title={t('archive:merge.undo')}
        message={t('archive:merge.undoMessage')}
        confirmLabel={t('common:actions.undo')}
        onConfirm={undoing.mutate}
      />
      <DeleteProjectSheet {...getSheetProps('delete')} project={project} />
    </>
  );
}
