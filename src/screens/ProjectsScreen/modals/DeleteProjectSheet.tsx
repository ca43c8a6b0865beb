import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deleteProject} from '@/archive/deleteProject';
import {TextField} from '@/components/fields/TextField';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import type {SheetProps} from '@/modals/BottomSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {Project} from '@/models/project';

interface DeleteProjectSheetProps extends SheetProps {
  project: Project;
}

export function DeleteProjectSheet({
  project,
  isVisible,
  onClose,
}: DeleteProjectSheetProps) {
  const {t} = useTranslation('projects');
  const runtime = useRuntime();
  const {showToast} = useToast();
  const [typedName, setTypedName] = useState('');
  const deletion = useMutation({
    async mutationFn() {
      await deleteProject(runtime, project.id);
      await runtime.tiles.removeUnusedTiles();
    },
    onSuccess: () => showToast(t('delete.done', {name: project.name})),
  });
  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={() => {
        setTypedName('');
        onClose();
      }}
      title={t('delete.title', {name: project.name})}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      isDestructive
      isConfirmDisabled={typedName.trim() !== project.name.trim()}
      onConfirm={deletion.mutate}>
      <TextField
        label={t('name')}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedName}
        onChangeText={setTypedName}
      />
    </ConfirmSheet>
  );
}
