import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';

import type {AppBarProps} from './AppBar';
import {AppBar} from './AppBar';

interface ScreenLayoutProps extends Partial<AppBarProps> {
  /** Replaces the standard app bar. */
  header?: ReactNode;
  /** The main actions: under the content in portrait and beside it in landscape. */
  footer?: ReactNode;
  /** Turn off when the content is a list or scrolls by itself. */
  isScrollable?: boolean;
  /** Lets a table, map or multi-column layout use a wide screen entirely. */
  isFullWidth?: boolean;
  className?: string;
}

/** Keeps a screen clear of the system bars and the keyboard. The content has no side margin of its own. */
export function ScreenLayout({
  title,
  subtitle,
  actions,
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  className,
  children,
}: PropsWithChildren<ScreenLayoutProps>) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const widthClassName = isFullWidth
    ? 'w-full'
    : 'w-full max-w-3xl self-center';
  return (
    <View
      className={mergeClassNames('flex-1 bg-white', className)}
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        // The same on both sides, because a right-to-left layout swaps them.
        paddingHorizontal: Math.max(left, right),
      }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title === undefined ? (
          header
        ) : (
          <AppBar title={title} subtitle={subtitle} actions={actions} />
        )}
        <View className={mergeClassNames('flex-1', isLandscape && 'flex-row')}>
          <View className="flex-1">
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={`grow pb-6 ${widthClassName}`}>
                {children}
              </ScrollView>
            ) : (
              <View className={`flex-1 ${widthClassName}`}>{children}</View>
            )}
          </View>
          {footer ? (
            <View
              className={mergeClassNames(
                'gap-2 border-divider px-5 py-3',
                isLandscape ? 'w-72 justify-end border-s' : 'border-t',
              )}>
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
