import Diff from 'lucide-react-native/icons/diff';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

import type {TextFieldProps} from './TextField';
import {TextField} from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'trailing'> {
  /** The typed text; read it with `parseDecimal`. */
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** Adds a sign button, because the iOS decimal keypad has no minus key. */
  isSigned?: boolean;
}

export function NumberField({
  unit,
  isSigned = false,
  ...fieldProps
}: NumberFieldProps) {
  const {t} = useTranslation();
  const {value, onChangeText} = fieldProps;
  const toggleSign = () =>
    onChangeText(value.startsWith('-') ? value.slice(1) : `-${value}`);
  return (
    <TextField
      inputMode="decimal"
      {...fieldProps}
      trailing={
        <>
          {unit !== undefined && (
            <Text
              className={mergeClassNames(
                'text-secondary',
                !isSigned && 'px-3.5',
              )}>
              {unit}
            </Text>
          )}
          {isSigned && (
            <IconButton
              icon={Diff}
              label={t('actions.toggleSign')}
              color={colors.secondary}
              onPress={toggleSign}
            />
          )}
        </>
      }
    />
  );
}
