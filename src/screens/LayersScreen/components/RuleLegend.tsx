import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useRuleLabels} from '@/hooks/useRuleLabels';
import type {ColorRules} from '@/models/layerStyle';

const MAX_ENTRY_COUNT = 6;

export function RuleLegend({colorRules}: {colorRules: ColorRules | null}) {
  const {t} = useTranslation('layers');
  const entries = useRuleLabels(colorRules);
  if (entries.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5 pt-1">
      {entries.slice(0, MAX_ENTRY_COUNT).map(({label, color}, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1">
          <View
            className="h-2.5 w-2.5 rounded-full"
            style={{backgroundColor: color}}
          />
          <Text numberOfLines={1} className="shrink font-medium text-caption">
            {label}
          </Text>
        </View>
      ))}
      {entries.length > MAX_ENTRY_COUNT && (
        <Text className="text-caption text-secondary">
          {t('moreRules', {count: entries.length - MAX_ENTRY_COUNT})}
        </Text>
      )}
    </View>
  );
}
