import type {LucideIcon} from 'lucide-react-native';

import {Row} from '@/components/rows/Row';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';
import {useActionAfterClose} from './useActionAfterClose';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  title: string;
  actions: SheetAction[];
}

/** Keep it mounted while it closes: the chosen action runs afterwards. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps) {
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} onClosed={onClosed}>
      {actions.map(action => (
        <Row
          key={action.label}
          {...action}
          trailing={null}
          hasDivider={false}
          onPress={() => closeThenRun(action.onPress)}
        />
      ))}
    </BottomSheet>
  );
}
