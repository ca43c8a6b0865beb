import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import type {Station} from '@/survey/stakeout/projectOntoLine';

import {Tile} from './Tile';

export function StationTiles({station}: {station: Station | null}) {
  const {t} = useTranslation('stakeout');
  const {formatLength, formatHeight} = useUnits();
  const isLeft = station !== null && station.offsetM < 0;
  return (
    <>
      <Tile
        label={t('chainage')}
        // Like a height, a chainage keeps its centimetres however large it is.
        value={station && formatHeight(station.chainageM)}
      />
      <Tile
        label={isLeft ? t('leftOfLine') : t('rightOfLine')}
        value={station && formatLength(Math.abs(station.offsetM))}
      />
    </>
  );
}
