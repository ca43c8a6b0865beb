import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import type {StakedResult} from '@/survey/stakeout/stakedResult';

const DIGIT_COUNT = 3;

/** Returns a function that words a staked point's differences: a summary, and the parts under it. */
export function useDescribeResult(): (result: StakedResult) => {
  summary: string;
  parts: string;
} {
  const {t} = useTranslation('stakeout');
  const {formatLength} = useUnits();
  const formatPart = (label: string, lengthM: number) =>
    `${label} ${formatLength(Math.abs(lengthM), DIGIT_COUNT)}`.replace(
      / /g,
      '\u00a0',
    );
  return ({offsetM, deltaNorthM, deltaEastM, cutFillM, ...result}) => {
    const distance = formatLength(result.distanceM, DIGIT_COUNT);
    const parts =
      offsetM === null
        ? [
            formatPart(
              t(deltaNorthM < 0 ? 'move.south' : 'move.north'),
              deltaNorthM,
            ),
            formatPart(
              t(deltaEastM < 0 ? 'move.west' : 'move.east'),
              deltaEastM,
            ),
          ]
        : [formatPart(t(offsetM < 0 ? 'leftOfLine' : 'rightOfLine'), offsetM)];
    if (cutFillM !== null) {
      parts.push(formatPart(t(cutFillM < 0 ? 'cut' : 'fill'), cutFillM));
    }
    return {
      summary: t(
        result.isWithinTolerance ? 'list.difference' : 'list.outside',
        {
          distance,
        },
      ),
      parts: parts.join('   '),
    };
  };
}
