import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import type {Guidance} from '@/survey/stakeout/guidance';
import {splitMove} from '@/survey/stakeout/guidance';

import type {TileContent} from '../components/Tile';
import {useFacingDeg} from './useFacingDeg';

const COMPASS_WORDS = {
  up: 'north',
  down: 'south',
  right: 'east',
  left: 'west',
} as const;
const RELATIVE_WORDS = {
  up: 'forward',
  down: 'back',
  right: 'right',
  left: 'left',
} as const;

/** How far to move the pole. Without a heading, forward and right fall back to north and east. */
export function useMoveTiles(
  guidance: Guidance | null,
  followsCompass: boolean,
): TileContent[] {
  const {t} = useTranslation('stakeout');
  const {formatLength} = useUnits();
  const facingDeg = useFacingDeg(followsCompass);
  const words = facingDeg === null ? COMPASS_WORDS : RELATIVE_WORDS;
  const move = guidance && splitMove(guidance, facingDeg ?? 0);
  const isDown = move !== null && move.forwardM < 0;
  const isLeft = move !== null && move.rightM < 0;
  return [
    {
      icon: isDown ? ArrowDown : ArrowUp,
      label: t(`move.${isDown ? words.down : words.up}`),
      value: move && formatLength(Math.abs(move.forwardM)),
    },
    {
      icon: isLeft ? ArrowLeft : ArrowRight,
      label: t(`move.${isLeft ? words.left : words.right}`),
      value: move && formatLength(Math.abs(move.rightM)),
    },
  ];
}
