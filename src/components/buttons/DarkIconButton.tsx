import type {ComponentProps} from 'react';

import {mergeClassNames} from '@/components/mergeClassNames';
import {colors} from '@/constants/theme';

import {IconButton} from './IconButton';

/** An icon button for `DarkScreenLayout`. */
export function DarkIconButton({
  className,
  ...buttonProps
}: ComponentProps<typeof IconButton>) {
  return (
    <IconButton
      color={colors.white}
      {...buttonProps}
      className={mergeClassNames(
        'active:bg-secondary',
        buttonProps.isDisabled && 'opacity-40',
        className,
      )}
    />
  );
}
