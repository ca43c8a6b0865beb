import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import type {SheetProps} from '@/modals/BottomSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

import type {PendingFieldChange} from '../hooks/useFieldChange';

interface ConfirmFieldChangeSheetProps extends SheetProps {
  fieldName: string;
  change: PendingFieldChange;
  onConfirm: () => void;
}

export function ConfirmFieldChangeSheet({
  fieldName: name,
  change: {definition, answeredCount, lostCount},
  ...sheetProps
}: ConfirmFieldChangeSheetProps) {
  const {t} = useTranslation(['schema', 'common']);
  if (!definition) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('delete.title', {name})}
        message={
          answeredCount === 0
            ? t('delete.noValues')
            : t('delete.message', {count: answeredCount})
        }
        confirmLabel={t('common:actions.delete')}
        isDestructive
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('changeType.title', {name, type: t(`types.${definition.type}`)})}
      message={t('changeType.affected', {count: answeredCount})}
      confirmLabel={t('changeType.confirm')}
      isDestructive={lostCount > 0}>
      {lostCount > 0 ? (
        <Notice
          tone="warning"
          message={t('changeType.lost', {count: lostCount})}
        />
      ) : (
        <Notice tone="success" message={t('changeType.noneLost')} />
      )}
    </ConfirmSheet>
  );
}
