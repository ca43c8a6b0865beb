import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Pressable} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

import type {FieldFrameProps} from './FieldFrame';
import {FieldFrame} from './FieldFrame';

interface SelectFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon: Icon = ChevronDown,
  onPress,
  ...frameProps
}: SelectFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={frameProps.label}
        aria-valuetext={valueText ?? placeholder}
        onPress={() => onPress()}
        className={mergeClassNames(
          'min-h-[52px] flex-row items-center gap-2 rounded-input border border-input-border bg-white px-4 py-2 active:bg-page',
          frameProps.error && 'border-2 border-danger',
        )}>
        <Text
          className={mergeClassNames(
            'flex-1 font-medium text-button',
            valueText === null && 'text-placeholder',
          )}>
          {valueText ?? placeholder}
        </Text>
        <Icon size={20} color={colors.secondary} />
      </Pressable>
    </FieldFrame>
  );
}
