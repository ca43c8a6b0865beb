import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useIsLandscape} from '@/hooks/useIsLandscape';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of rows: side by side in landscape, and one under the other in portrait. */
export function Columns({first, second}: ColumnsProps) {
  const isLandscape = useIsLandscape();
  const columnClassName = isLandscape ? 'flex-1' : 'w-full';
  return (
    <View className={isLandscape ? 'flex-row' : 'flex-col'}>
      <View className={columnClassName}>{first}</View>
      <View className={columnClassName}>{second}</View>
    </View>
  );
}
