import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Text} from '@/components/Text';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';
import {useActionAfterClose} from './useActionAfterClose';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

/** Keep it mounted while it closes: `onConfirm` runs afterwards. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmSheetProps>) {
  const {t} = useTranslation();
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  return (
    <BottomSheet
      {...sheetProps}
      onClosed={onClosed}
      footer={
        <ButtonRow>
          <Button
            className="grow"
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={sheetProps.onClose}
          />
          <Button
            className="grow"
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isDisabled={isConfirmDisabled}
            onPress={() => closeThenRun(onConfirm)}
          />
        </ButtonRow>
      }>
      <View className="gap-4 px-5">
        <Text className="text-secondary">{message}</Text>
        {children}
      </View>
    </BottomSheet>
  );
}
