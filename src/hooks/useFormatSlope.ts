import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocaleFormat} from './useLocaleFormat';

/** Returns a function that writes a slope with its sign, such as "+12.5%". */
export function useFormatSlope(): (slopePercent: number) => string {
  const {t} = useTranslation('tools');
  const {formatNumber} = useLocaleFormat();
  return useCallback(
    slopePercent => {
      const magnitude = formatNumber(Math.abs(slopePercent), 1);
      const sign = slopePercent < 0 ? '−' : '+';
      const isLevel = Math.abs(slopePercent) < 0.05;
      return t('slope.percent', {
        value: isLevel ? magnitude : sign + magnitude,
      });
    },
    [t, formatNumber],
  );
}
