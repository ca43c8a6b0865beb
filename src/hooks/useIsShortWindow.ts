import {useWindowDimensions} from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** True on a small phone and on any phone in landscape, where pictures give way to text and controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
