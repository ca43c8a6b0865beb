import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsTablet} from '@/hooks/useIsTablet';

import {ActionPanel} from './ActionPanel';
import type {AppBarProps} from './AppBar';
import {AppBar} from './AppBar';

/** An iPhone in landscape has no status bar. */
const MIN_TOP_INSET = 6;

interface ScreenLayoutProps extends Partial<AppBarProps> {
  /** Replaces the standard app bar. */
  header?: ReactNode;
  /** The main actions: under the content, or at the bottom of the side panel. */
  footer?: ReactNode;
  /** A map or summary that fills the side panel above the footer. It is not rendered in portrait. */
  aside?: ReactNode;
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
  aside,
  isScrollable = true,
  isFullWidth = false,
  className,
  children,
}: PropsWithChildren<ScreenLayoutProps>) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isTablet = useIsTablet();
  // A phone in landscape lacks the height for a footer. A tablet needs a panel only for an aside.
  const hasSidePanel = isLandscape && Boolean(aside || (footer && !isTablet));
  const widthClassName = isFullWidth
    ? 'w-full'
    : 'w-full max-w-3xl self-center';
  return (
    <View
      className={mergeClassNames('flex-1 bg-white', className)}
      style={{
        paddingTop: Math.max(top, MIN_TOP_INSET),
        paddingBottom: bottom,
        // The same on both sides, because a right-to-left layout swaps them.
        paddingHorizontal: Math.max(left, right),
      }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View className={mergeClassNames('flex-1', hasSidePanel && 'flex-row')}>
          <View className="flex-1">
            {title === undefined ? (
              header
            ) : (
              <AppBar title={title} subtitle={subtitle} actions={actions} />
            )}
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
          {(hasSidePanel || Boolean(footer)) && (
            <ActionPanel isAtSide={hasSidePanel} aside={aside}>
              {footer}
            </ActionPanel>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
