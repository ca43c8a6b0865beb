import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '../camera';

/** Returns a view's size, null until it has one, and its `onLayout`. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const {width, height} = layout;
    // A screen under another one can be laid out with no size.
    if (
      width > 0 &&
      height > 0 &&
      (width !== size?.width || height !== size.height)
    ) {
      setSize({width, height});
    }
  };
  return [size, handleLayout];
}
