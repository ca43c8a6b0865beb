import type {TextProps} from 'react-native';
import {Platform, StyleSheet, Text as NativeText} from 'react-native';

import {mergeClassNames} from './mergeClassNames';

// In a right-to-left layout, iOS mirrors only an explicit alignment.
const ALIGNMENT_CLASS_NAME = Platform.OS === 'ios' && 'text-left';

/**
 * Body text in Pretendard. Figures are tabular, so live readouts do not jitter. React Native reads
 * `text-left` as the layout's start, which aligns Latin names with Arabic text around them.
 */
export function Text({className, style, ...props}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={mergeClassNames(
        'text-left font-regular text-body text-ink',
        ALIGNMENT_CLASS_NAME,
        className,
      )}
      style={[styles.tabularFigures, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabularFigures: {fontVariant: ['tabular-nums']},
});
