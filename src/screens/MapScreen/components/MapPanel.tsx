import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/components/mergeClassNames';
import {shadows} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';

interface MapPanelProps {
  /** The main actions. They stay in view while the content scrolls. */
  footer: ReactNode;
}

/** Lies under the map in portrait and beside it in landscape. */
export function MapPanel({footer, children}: PropsWithChildren<MapPanelProps>) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const sideInset = Math.max(left, right);
  return (
    <View
      className={mergeClassNames(
        'bg-white',
        isLandscape ? 'rounded-s-sheet' : 'max-h-[60%] rounded-t-sheet',
      )}
      style={[
        shadows.floating,
        {paddingBottom: bottom},
        isLandscape && {paddingTop: top, paddingEnd: sideInset},
      ]}>
      <View
        className={mergeClassNames(
          'shrink',
          isLandscape ? 'w-[340px] grow' : 'w-full max-w-xl self-center',
        )}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="gap-3 px-4 pt-3">
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}
