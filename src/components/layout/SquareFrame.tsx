import type {PropsWithChildren} from 'react';
import {useState} from 'react';
import {View} from 'react-native';

const MAX_SIDE = 640;

/** Centres the largest square that fits the free space, for a dial. Its content is decoration to a screen reader. */
export function SquareFrame({children}: PropsWithChildren) {
  const [side, setSide] = useState(0);
  return (
    <View
      aria-hidden
      className="min-h-24 flex-1 items-center justify-center self-stretch"
      onLayout={({nativeEvent: {layout}}) =>
        setSide(Math.min(layout.width, layout.height, MAX_SIDE))
      }>
      <View
        className="absolute overflow-hidden"
        style={{width: side, height: side}}>
        {children}
      </View>
    </View>
  );
}
