import {useTranslation} from 'react-i18next';

import type {ColorRules} from '@/models/layerStyle';

import {useLocaleFormat} from './useLocaleFormat';

/** Returns the legend: the text and colour of each rule. */
export function useRuleLabels(
  colorRules: ColorRules | null,
): {label: string; color: string}[] {
  const {t} = useTranslation(['layers', 'common']);
  const {formatNumber} = useLocaleFormat();
  if (colorRules?.type === 'range') {
    return colorRules.rules.map(({minimum, maximum, color}) => ({
      color,
      label: t('style.range', {
        minimum: formatNumber(minimum),
        maximum: formatNumber(maximum),
      }),
    }));
  }
  return (colorRules?.rules ?? []).map(({value, color}) => ({
    color,
    label:
      typeof value === 'boolean'
        ? t(value ? 'common:yes' : 'common:no')
        : String(value),
  }));
}
