import type {PropsWithChildren} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {CheckMark} from '@/components/rows/CheckMark';

export const CHECKBOX_WIDTH = 48;

interface PinnedCellsProps {
  /** How far the table has scrolled sideways. */
  offset: SharedValue<number>;
  backgroundClassName: string;
  checkboxLabel: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** A row's checkbox and name cell, which stay in place above the cells that scroll. */
export function PinnedCells({
  offset,
  backgroundClassName,
  checkboxLabel,
  isChecked,
  onToggle,
  children,
}: PropsWithChildren<PinnedCellsProps>) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  return (
    <Animated.View style={[styles.pinned, offsetStyle]}>
      <View
        className={`grow flex-row border-e border-outline ${backgroundClassName}`}>
        <Pressable
          role="checkbox"
          aria-label={checkboxLabel}
          aria-checked={isChecked}
          onPress={() => onToggle()}
          className="items-center justify-center ps-2 active:opacity-60"
          style={styles.checkbox}>
          <CheckMark shape="checkbox" isChecked={isChecked} />
        </Pressable>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pinned: {zIndex: 1},
  checkbox: {width: CHECKBOX_WIDTH},
});
