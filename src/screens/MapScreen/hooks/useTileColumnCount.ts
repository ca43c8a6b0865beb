import {useWindowDimensions} from 'react-native';

import {useIsLandscape} from '@/hooks/useIsLandscape';
import {clamp} from '@/models/clamp';

export const MAX_TILE_FONT_SCALE = 1.4;
const MAX_SHEET_WIDTH_PT = 576;
const SHEET_MARGINS_PT = 32;
const TILE_MARGINS_PT = 16;
/** The mean width of a letter of a tile's label in Cyrillic, the widest alphabet. */
const CHARACTER_WIDTH_PT = 8.6;

/** Returns how many tiles fit in a row of a sheet without breaking a word of `labels`. */
export function useTileColumnCount(labels: string[]): number {
  const {width, fontScale} = useWindowDimensions();
  const maxColumnCount = useIsLandscape() ? Math.ceil(labels.length / 3) : 3;
  const wordLengths = labels
    .flatMap(label => label.split(/[\s-]/))
    .map(word => word.length);
  const minTileWidthPt =
    Math.max(...wordLengths) *
      CHARACTER_WIDTH_PT *
      Math.min(fontScale, MAX_TILE_FONT_SCALE) +
    TILE_MARGINS_PT;
  const rowWidthPt = Math.min(width, MAX_SHEET_WIDTH_PT) - SHEET_MARGINS_PT;
  return clamp(Math.floor(rowWidthPt / minTileWidthPt), 2, maxColumnCount);
}
