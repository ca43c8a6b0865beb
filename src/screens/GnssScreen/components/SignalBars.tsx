import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useIsNarrow} from '@/hooks/useIsNarrow';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';
import type {Constellation, Satellite} from '@/models/fix';

import {CONSTELLATION_STYLES} from './constellationStyles';

const FULL_SCALE_DB_HZ = 52;

interface SignalBarsProps {
  constellation: Constellation;
  satellites: Satellite[];
}

/** One constellation's signal strengths. A satellite that is not tracked has a stub. */
export function SignalBars({constellation, satellites}: SignalBarsProps) {
  const {color} = CONSTELLATION_STYLES[constellation];
  const isShortWindow = useIsShortWindow();
  const isNarrow = useIsNarrow();
  const usedCount = satellites.filter(({used}) => used).length;
  const label = `${constellation} ${usedCount}/${satellites.length}`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="max-w-full items-center gap-1">
      <View
        className={mergeClassNames(
          'max-w-full flex-row items-end gap-0.5',
          isShortWindow ? 'h-7' : 'h-14',
        )}>
        {[...satellites]
          .sort((first, second) => first.prn - second.prn)
          .map(({prn, snr, used}) => (
            <View
              key={prn}
              className={mergeClassNames(
                'min-h-1 shrink rounded-[3px] border-[1.5px]',
                isNarrow ? 'w-1.5' : 'w-2.5',
              )}
              style={{
                height: `${Math.min((snr ?? 0) / FULL_SCALE_DB_HZ, 1) * 100}%`,
                borderColor: color,
                backgroundColor: used ? color : colors.white,
              }}
            />
          ))}
      </View>
      <Text
        maxFontSizeMultiplier={1.4}
        className="font-bold text-caption"
        style={{color}}>
        {label}
      </Text>
    </View>
  );
}
