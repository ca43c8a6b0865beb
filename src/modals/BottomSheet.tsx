import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ModalProps} from 'react-native';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/buttons/IconButton';
import {ToastHost} from '@/components/feedback/ToastHost';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useIsKeyboardVisible} from '@/hooks/useIsKeyboardVisible';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useOrientationLock} from '@/hooks/useOrientationLock';
import type {OrientationLock} from '@/models/orientation';

// iOS turns a modal by its own list, whatever the screen below allows.
const MODAL_ORIENTATIONS: Record<
  OrientationLock,
  ModalProps['supportedOrientations']
> = {
  default: ['portrait', 'landscape'],
  portrait_up: ['portrait'],
  landscape: ['landscape'],
};

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  title: string;
  footer?: ReactNode;
  /** Gives the sheet its full height and leaves scrolling to the content, for a list. */
  isTall?: boolean;
  /** Called once the sheet has left the screen. iOS cannot present another sheet or a picker before that. */
  onClosed?: () => void;
}

/** On a tablet it is a centred dialog. The content is mounted only while the sheet is open, and has no side margin of its own. */
export function BottomSheet({
  isVisible,
  onClose,
  onClosed,
  title,
  footer,
  isTall = false,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const {t} = useTranslation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isTablet = useIsTablet();
  const isPhoneInLandscape = isLandscape && !isTablet;
  const orientationLock = useOrientationLock();
  // A footer under the content would leave it no room above the keyboard.
  const hasSideFooter = Boolean(footer) && isPhoneInLandscape;
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : bottom;
  // A landscape keyboard leaves about 180 dp, which the focused field and the footer need.
  const isHeaderHidden = isPhoneInLandscape && isKeyboardVisible;

  // Android's Modal has no onDismiss.
  const wasVisibleRef = useRef(isVisible);
  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !isVisible;
    wasVisibleRef.current = isVisible;
    if (hasClosed && Platform.OS === 'android') {
      onClosed?.();
    }
  }, [isVisible, onClosed]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={MODAL_ORIENTATIONS[orientationLock]}
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            className={mergeClassNames(
              'flex-1 bg-scrim',
              isTablet ? 'justify-center pb-10' : 'justify-end',
            )}
            style={{
              paddingTop: top + 16,

              paddingHorizontal: Math.max(left, right),
            }}>
            <Pressable
              aria-hidden
              focusable={false}
              className="absolute inset-0"
              // The iOS decimal keypad has no key that hides it.
              onPress={isKeyboardVisible ? Keyboard.dismiss : onClose}
            />
            <View
              className={mergeClassNames(
                'w-full max-w-xl shrink self-center rounded-t-sheet bg-white',
                isTall && 'flex-1',
                isTablet && 'max-w-2xl rounded-b-sheet pb-1',
                isPhoneInLandscape && 'max-w-3xl',
                isHeaderHidden && 'pt-2',
              )}
              style={isTablet ? undefined : {paddingBottom: bottomInset}}>
              <View
                className={mergeClassNames(
                  'flex-row items-center pb-1 pe-2 ps-5 pt-3',
                  isHeaderHidden && 'hidden',
                )}>
                <Text
                  role="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.4}
                  className="flex-1 font-bold text-header">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label={t('actions.close')}
                  color={colors.secondary}
                  onPress={onClose}
                />
              </View>
              <View
                className={mergeClassNames(
                  'shrink',
                  isTall && 'flex-1',
                  hasSideFooter && 'flex-row',
                )}>
                {isTall ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <ScrollView
                    style={hasSideFooter && styles.fill}
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="pb-3">
                    {children}
                  </ScrollView>
                )}
                {footer ? (
                  <View
                    className={mergeClassNames(
                      'gap-2 px-5 pb-4 pt-2',
                      hasSideFooter && 'w-64 justify-end ps-0',
                    )}>
                    {footer}
                  </View>
                ) : null}
              </View>
            </View>
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
