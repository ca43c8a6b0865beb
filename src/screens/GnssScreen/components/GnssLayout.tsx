import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useIsLandscape} from '@/hooks/useIsLandscape';

interface GnssLayoutProps {
  status: ReactNode;
  tabBar: ReactNode;
  /** Rows under the content in portrait, and under the status in landscape. */
  summary: ReactNode;
  actions: ReactNode;
}

/** One scrolling column in portrait. In landscape `status` and `summary` remount in a side panel, above the actions. */
export function GnssLayout({
  status,
  tabBar,
  summary,
  actions,
  children,
}: PropsWithChildren<GnssLayoutProps>) {
  const isLandscape = useIsLandscape();
  const statusPanel = <View className="gap-2 px-5">{status}</View>;
  return (
    <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
      <ScrollView
        className="flex-1"
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[1]}
        contentContainerClassName="w-full max-w-3xl grow self-center pb-2">
        <View>{!isLandscape && statusPanel}</View>
        <View className="bg-white">{tabBar}</View>
        {children}
        {!isLandscape && summary}
      </ScrollView>
      <View className={isLandscape ? 'w-[44%] min-w-80 max-w-md' : undefined}>
        {isLandscape && (
          <ScrollView keyboardShouldPersistTaps="handled">
            {statusPanel}
            {summary}
          </ScrollView>
        )}
        {actions ? (
          <View
            className={
              isLandscape ? 'px-5 py-3' : 'border-t border-divider px-5 py-3'
            }>
            {actions}
          </View>
        ) : null}
      </View>
    </View>
  );
}
