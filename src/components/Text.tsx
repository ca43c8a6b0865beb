import type {TextProps} from 'react-native';
import {StyleSheet, Text as NativeText} from 'react-native';

import {mergeClassNames} from './mergeClassNames';

/** Body text in Pretendard. Figures are tabular, so live readouts do not jitter. */
export function Text({className, style, ...props}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={mergeClassNames('font-regular text-body text-ink', className)}
      style={[styles.tabularFigures, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabularFigures: {fontVariant: ['tabular-nums']},
});
