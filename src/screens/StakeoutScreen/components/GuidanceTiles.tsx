import {useCutFillTile} from '../hooks/useCutFillTile';
import {Tile} from './Tile';
import {useTranslation} from 'react-i18next';
import type {TileContent} from './Tile';
import {View, useWindowDimensions} from 'react-native';
import {useStationTiles} from '../hooks/useStationTiles';
import {useMoveTiles} from '../hooks/useMoveTiles';
import type {Guidance} from '@/survey/stakeout/guidance';
import type {Target} from '@/survey/stakeout/target';

const NARROW_WINDOW_WIDTH = 380;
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
function getValueClassName(tiles: TileContent[], isNarrow: boolean): string {
  const valueLength = Math.max(
    SHORT_VALUE_LENGTH,
    ...tiles.map(({value}) => value?.length ?? 0),
  );
  const stepCount = valueLength - SHORT_VALUE_LENGTH + (isNarrow ? 1 : 0);
  return VALUE_CLASS_NAMES[Math.min(stepCount, VALUE_CLASS_NAMES.length - 1)];
}

export function GuidanceTiles({
  target,
  guidance,
  followsCompass,
  onEditHeight,
}: GuidanceTilesProps) {
  const {t} = useTranslation('stakeout');
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const moveTiles = useMoveTiles(guidance, followsCompass);
  const stationTiles = useStationTiles(guidance?.station ?? null);
  const cutFillTile = useCutFillTile(target, guidance);
  const planTiles = target.kind === 'line' ? stationTiles : moveTiles;
  const valueClassName = getValueClassName(
    [...planTiles, cutFillTile],
    isNarrow,
  );
  return (
    <View className="flex-row gap-2">
      {planTiles.map((tile, index) => (
        <Tile key={index} {...tile} valueClassName={valueClassName} />
      ))}
      <Tile
        {...cutFillTile}
        valueClassName={valueClassName}
        action={{hint: t('height.title'), onPress: onEditHeight}}
      />
    </View>
  );
}
