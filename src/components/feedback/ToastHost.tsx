import {atom, useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, useId} from 'react';
import {AccessibilityInfo, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {toastAtom} from '@/atoms/toast';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors, shadows} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const BOTTOM_OFFSET_PT = 12;

const hostIdsAtom = atom<string[]>([]);

/**
 * Shows the current toast under the status bar, clear of the main actions and the keyboard, or at the
 * bottom of its parent. The map, Stakeout and each sheet have their own host; only the newest host draws.
 */
export function ToastHost({isAtBottom = false}: {isAtBottom?: boolean}) {
  const [toast, setToast] = useAtom(toastAtom);
  const [hostIds, setHostIds] = useAtom(hostIdsAtom);
  const hostId = useId();
  const {top} = useSafeAreaInsets();
  // In landscape the middle of the top bar is free, and the readouts start right under it.
  const topOffset = useIsLandscape() ? 4 : 60;
  const visibleToast = hostIds.at(-1) === hostId ? toast : null;

  useEffect(() => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, [hostId, setHostIds]);

  // The oldest host times the toast, so that a sheet opening or closing does not restart the timer.
  const timedToast = hostIds[0] === hostId ? toast : null;
  useEffect(() => {
    if (!timedToast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(timedToast.message);
    const isLong = timedToast.action || timedToast.tone === 'error';
    const timer = setTimeout(
      () => setToast(null),
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [timedToast, setToast]);

  if (!visibleToast) {
    return null;
  }
  const {message, tone, action} = visibleToast;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={isAtBottom ? {bottom: BOTTOM_OFFSET_PT} : {top: top + topOffset}}>
      <View
        role="status"
        pointerEvents={action ? 'auto' : 'none'}
        style={shadows.floating}
        className={mergeClassNames(
          'min-h-12 w-full max-w-md flex-row items-center gap-2.5 rounded-button ps-4',
          tone === 'error' ? 'bg-danger' : 'bg-ink',
          !action && 'pe-4',
        )}>
        {tone === 'error' && <CircleAlert size={20} color={colors.white} />}
        <Text
          maxFontSizeMultiplier={1.4}
          className="flex-1 py-3 font-medium text-white">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 justify-center px-4 active:opacity-60"
            onPress={() => {
              setToast(null);
              action.onPress();
            }}>
            <Text
              maxFontSizeMultiplier={1.4}
              className="font-bold text-brand-tint underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
