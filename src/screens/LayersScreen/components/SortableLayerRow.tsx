import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {Layer} from '@/models/layer';

/** Its height is fixed, because the list positions the rows from one measurement. */
export function SortableLayerRow({layer}: {layer: Layer}) {
  const {t} = useTranslation('layers');
  return (
    <View className="h-14 flex-row items-center gap-3 bg-white ps-5">
      <LayerSymbol layer={layer} />
      <Text numberOfLines={1} className="flex-1 font-semibold">
        {layer.name}
      </Text>
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={t('reorder', {name: layer.name})}
          className="h-14 w-16 items-center justify-center">
          <GripVertical size={24} color={colors.secondary} />
        </View>
      </Sortable.Handle>
      <View className="absolute inset-x-5 bottom-0 h-px bg-divider" />
    </View>
  );
}
