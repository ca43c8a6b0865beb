import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {Layer} from '@/models/layer';

import {useUpdateLayer} from '../hooks/useUpdateLayer';
import {RuleLegend} from './RuleLegend';

interface LayerRowProps {
  layer: Layer;
  featureCount: number | undefined;
  onPress: () => void;
}

export function LayerRow({layer, featureCount, onPress}: LayerRowProps) {
  const {t} = useTranslation(['layers', 'common']);
  const {formatPercent} = useLocaleFormat();
  const {mutate: updateLayer} = useUpdateLayer(layer.id);
  const {name, kind, isVisible, isLocked, opacity} = layer;
  const summary = [
    kind === 'raster' || kind === 'wms'
      ? t(`kinds.${kind}`)
      : featureCount !== undefined &&
        t('common:featureCount', {count: featureCount}),
    opacity < 1 && formatPercent(opacity),
    isLocked && t('locked'),
  ]
    .filter(Boolean)
    .join(' · ');
  const VisibilityIcon = isVisible ? Eye : EyeOff;
  return (
    <View className="flex-row items-center pe-2">
      <Pressable
        role="button"
        aria-label={name}
        accessibilityHint={summary}
        onPress={() => onPress()}
        className="min-h-[68px] flex-1 flex-row items-center gap-3 py-2.5 ps-5 active:bg-page">
        <View
          className={mergeClassNames(
            'h-12 w-12 items-center justify-center rounded-input bg-page',
            !isVisible && 'opacity-40',
          )}>
          <LayerSymbol layer={layer} />
        </View>
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text
              numberOfLines={2}
              className={mergeClassNames(
                'shrink font-semibold',
                !isVisible && 'text-secondary',
              )}>
              {name}
            </Text>
            {isLocked && <Lock size={15} color={colors.secondary} />}
          </View>
          <Text className="text-small text-secondary">{summary}</Text>
          {layer.style.colorRules && <RuleLegend layer={layer} />}
        </View>
      </Pressable>
      <Pressable
        role="switch"
        aria-label={t('show', {name})}
        aria-checked={isVisible}
        onPress={() => updateLayer({isVisible: !isVisible})}
        className="h-12 w-12 items-center justify-center rounded-full active:bg-divider">
        <VisibilityIcon
          size={24}
          color={isVisible ? colors.brand : colors.placeholder}
        />
      </Pressable>
      <View className="absolute inset-x-5 bottom-0 h-px bg-divider" />
    </View>
  );
}
