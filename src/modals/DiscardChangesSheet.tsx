import type {NavigationAction} from '@react-navigation/native';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

interface DiscardChangesSheetProps {
  /** Must have rendered as false before the screen navigates away after a save. */
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button, a back gesture or navigation removes a screen with unsaved changes. */
export function DiscardChangesSheet({
  hasChanges,
  onDiscard,
}: DiscardChangesSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => {
        onDiscard?.();
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
