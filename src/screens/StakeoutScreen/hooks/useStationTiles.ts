import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import type {Station} from '@/survey/stakeout/projectOntoLine';

import type {TileContent} from '../components/Tile';

export function useStationTiles(station: Station | null): TileContent[] {
  const {t} = useTranslation('stakeout');
  const {formatLength, formatHeight} = useUnits();
  const isLeft = station !== null && station.offsetM < 0;
  return [
    // Like a height, a chainage keeps its centimetres however large it is.
    {label: t('chainage'), value: station && formatHeight(station.chainageM)},
    {
      label: isLeft ? t('leftOfLine') : t('rightOfLine'),
      value: station && formatLength(Math.abs(station.offsetM)),
    },
  ];
}
