import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useLayerWithFields} from '@/hooks/useLayers';
import {useRuleLabels} from '@/hooks/useRuleLabels';
import type {Layer} from '@/models/layer';

const MAX_ENTRY_COUNT = 6;

export function RuleLegend({layer}: {layer: Layer}) {
  const {colorRules} = layer.style;
  const {t} = useTranslation('layers');
  const entries = useRuleLabels(colorRules);
  const field = useLayerWithFields(layer.id).data?.fields.find(
    ({key}) => key === colorRules?.fieldKey,
  );
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5 pt-1">
      <Text numberOfLines={1} className="text-caption text-secondary">
        {field?.name}
      </Text>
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
