import {useTranslation} from 'react-i18next';

import type {SheetProps} from './BottomSheet';
import {ConfirmSheet} from './ConfirmSheet';

interface ConfirmDiscardSheetProps extends SheetProps {
  onConfirm: () => void;
}

export function ConfirmDiscardSheet(props: ConfirmDiscardSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
    />
  );
}
