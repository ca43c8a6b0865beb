import type {ReactNode, Ref} from 'react';
import {useState} from 'react';
import type {TextInputProps} from 'react-native';
import {TextInput, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {colors} from '@/constants/theme';

import type {FieldFrameProps} from './FieldFrame';
import {FieldFrame} from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  /** A unit or a button inside the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isRequired,
  hint,
  error,
  className,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      className={className}>
      <View
        className={mergeClassNames(
          'min-h-[52px] flex-row items-center rounded-input border border-input-border bg-white p-px',
          (isFocused || error) && 'border-2 border-brand p-0',
          error && 'border-danger',
        )}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={2}
          // iOS keeps the caret above the keyboard only in a field that does not scroll by itself.
          scrollEnabled={false}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClassNames(
            'min-w-0 flex-1 px-3.5 py-3 font-medium text-[17px] text-ink',
            inputProps.multiline && 'min-h-24',
          )}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
