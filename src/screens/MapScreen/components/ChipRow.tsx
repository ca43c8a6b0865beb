import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';

import {useIsLandscape} from '@/hooks/useIsLandscape';

/** Scrolls sideways in portrait, so the panel keeps its height and the map stays still. It wraps in the side panel. */
export function ChipRow({children}: PropsWithChildren) {
  return useIsLandscape() ? (
    <View className="flex-row flex-wrap gap-2 px-4">{children}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4">
      {children}
    </ScrollView>
  );
}
