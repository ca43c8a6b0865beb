import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsKeyboardVisible} from '@/hooks/useIsKeyboardVisible';
import type {ThumbnailProps} from '@/map/hooks/useThumbnailUri';
import {MapThumbnail} from '@/map/MapThumbnail';

/** Fills the free height of a landscape side panel. It shows nothing in portrait or above the keyboard. */
export function SidePanelMap(props: ThumbnailProps) {
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    isLandscape &&
    !isKeyboardVisible && (
      <MapThumbnail {...props} className="flex-1 rounded-card" />
    )
  );
}
