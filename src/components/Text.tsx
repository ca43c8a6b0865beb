import type {TextProps} from 'react-native';
import {StyleSheet, Text as NativeText} from 'react-native';

import {markRightToLeft} from '@/locales/markRightToLeft';

import {mergeClassNames} from './mergeClassNames';

/**
 * Body text in Pretendard. Figures are tabular, so live readouts do not jitter. React Native reads
 * `text-left` as the layout's start, and iOS mirrors only an explicit alignment.
 */
export function Text({className, style, children, ...props}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={mergeClassNames(
        'text-left font-regular text-body text-ink',
        className,
      )}
      style={[styles.tabularFigures, style]}
      {...props}>
      {typeof children === 'string' ? markRightToLeft(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  tabularFigures: {fontVariant: ['tabular-nums']},
});
