import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsTablet} from '@/hooks/useIsTablet';

interface ActionPanelProps {
  isAtSide: boolean;
  aside?: ReactNode;
}

/** `ScreenLayout`'s bottom bar or side panel. The actions scroll when large text or the keyboard leaves them no room. */
export function ActionPanel({
  isAtSide,
  aside,
  children,
}: PropsWithChildren<ActionPanelProps>) {
  const sideClassName = mergeClassNames(
    'my-1 me-3 justify-end gap-3 overflow-hidden rounded-sheet p-3',
    useIsTablet() ? 'mt-3 w-[42%]' : 'w-72',
    Boolean(aside) && 'bg-page',
  );
  return (
    <View
      className={
        isAtSide ? sideClassName : 'max-h-[60%] border-t border-divider'
      }>
      {isAtSide && aside ? (
        <View className="flex-1 overflow-hidden">{aside}</View>
      ) : null}
      {children ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName={
            isAtSide ? 'gap-2' : 'w-full max-w-3xl gap-2 self-center px-5 py-3'
          }>
          {children}
        </ScrollView>
      ) : null}
    </View>
  );
}
