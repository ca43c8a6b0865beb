import {useTranslation} from 'react-i18next';

import type {SheetProps} from '@/modals/BottomSheet';
import {NameSheet} from '@/modals/NameSheet';
import {PROJECT_NAME_MAX_LENGTH} from '@/models/project';

interface ProjectNameSheetProps extends SheetProps {
  title: string;
  /** Absent for a new project. */
  initialName?: string;
  onSubmit: (name: string) => Promise<unknown>;
}

export function ProjectNameSheet(props: ProjectNameSheetProps) {
  const {t} = useTranslation(['projects', 'common']);
  return (
    <NameSheet
      {...props}
      label={t('name')}
      placeholder={t('namePlaceholder')}
      maxLength={PROJECT_NAME_MAX_LENGTH}
      submitLabel={t(
        props.initialName === undefined
          ? 'common:actions.create'
          : 'common:actions.save',
      )}
    />
  );
}
