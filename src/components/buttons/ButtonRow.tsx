import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

/** Buttons side by side, which wrap when they do not fit. Give each `className="grow"`. */
export function ButtonRow({children}: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
