import type {NavigationAction} from '@react-navigation/native';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmDiscardSheet} from './ConfirmDiscardSheet';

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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  return (
    <ConfirmDiscardSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        onDiscard?.();
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
