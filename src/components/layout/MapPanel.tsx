import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/components/mergeClassNames';
import {shadows} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';

interface MapPanelProps {
  header?: ReactNode;
  /** The main actions. They stay in view while the content scrolls. */
  footer: ReactNode;
}

/** Lies under the map in portrait and beside it in landscape. The content has no side margin of its own. */
export function MapPanel({
  header,
  footer,
  children,
}: PropsWithChildren<MapPanelProps>) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <View
      className={mergeClassNames(
        'bg-white',
        isLandscape ? 'rounded-s-sheet' : 'max-h-[50%] rounded-t-sheet',
      )}
      style={[
        shadows.floating,
        {paddingBottom: bottom},
        isLandscape && {paddingTop: top, paddingEnd: Math.max(left, right)},
      ]}>
      <View
        className={mergeClassNames(
          'shrink pt-3',
          isLandscape ? 'w-[360px] grow' : 'w-full max-w-xl self-center',
        )}>
        {header}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3">
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}
