import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {useIsNarrow} from '@/hooks/useIsNarrow';
import type {Guidance} from '@/survey/stakeout/guidance';
import type {Target} from '@/survey/stakeout/target';

import {useCutFillTile} from '../hooks/useCutFillTile';
import {useMoveTiles} from '../hooks/useMoveTiles';
import {useStationTiles} from '../hooks/useStationTiles';
import type {TileContent} from './Tile';
import {Tile} from './Tile';

const MIN_FULL_SIZE_WIDTH_PT = 380;
const VALUE_CLASS_NAMES = [
  'text-readout',
  'text-header',
  'text-button',
  'text-small',
];
/** The length of "0.42 m". */
const SHORT_VALUE_LENGTH = 6;

interface GuidanceTilesProps {
  target: Target;
  guidance: Guidance | null;
  followsCompass: boolean;
  onEditHeight: () => void;
}

/** Each further character of the longest value, and a narrow window, takes one step off the type size. */
function getValueClassName(tiles: TileContent[], isCompact: boolean): string {
  const valueLength = Math.max(
    SHORT_VALUE_LENGTH,
    ...tiles.map(({value}) => value?.length ?? 0),
  );
  const stepCount = valueLength - SHORT_VALUE_LENGTH + (isCompact ? 1 : 0);
  return VALUE_CLASS_NAMES[Math.min(stepCount, VALUE_CLASS_NAMES.length - 1)];
}

export function GuidanceTiles({
  target,
  guidance,
  followsCompass,
  onEditHeight,
}: GuidanceTilesProps) {
  const {t} = useTranslation('stakeout');
  const isNarrow = useIsNarrow();
  const isCompact = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH_PT;
  const moveTiles = useMoveTiles(guidance, followsCompass);
  const stationTiles = useStationTiles(guidance?.station ?? null);
  const cutFillTile = useCutFillTile(target, guidance);
  const planTiles = target.kind === 'line' ? stationTiles : moveTiles;
  const tileProps = {
    valueClassName: getValueClassName([...planTiles, cutFillTile], isCompact),
    showsIcon: !isNarrow,
  };
  return (
    <View className="flex-row gap-2">
      {planTiles.map((tile, index) => (
        <Tile key={index} {...tile} {...tileProps} />
      ))}
      <Tile
        {...cutFillTile}
        {...tileProps}
        action={{hint: t('height.title'), onPress: onEditHeight}}
      />
    </View>
  );
}
