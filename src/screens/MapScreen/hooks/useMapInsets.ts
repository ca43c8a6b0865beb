import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsRightToLeft} from '@/hooks/useIsRightToLeft';
import type {MapInsets} from '@/map/types';

/** Returns the edges of the map that the system bars and the panel cover. */
export function useMapInsets(): Required<MapInsets> {
  const safeArea = useSafeAreaInsets();
  const panelSide = useIsRightToLeft() ? 'left' : 'right';
  return {...safeArea, [useIsLandscape() ? panelSide : 'bottom']: radii.sheet};
}
