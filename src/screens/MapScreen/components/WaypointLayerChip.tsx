import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

import {useActiveLayer} from '../hooks/useActiveLayer';
import {ActiveLayerSheet} from '../modals/ActiveLayerSheet';
import {FloatingChip} from './FloatingChip';

/** Names the layer that the Waypoint button records into, and switches it. */
export function WaypointLayerChip() {
  const {t} = useTranslation('map');
  const layer = useActiveLayer('point');
  const [isChoosing, setIsChoosing] = useState(false);
  const name = layer?.name ?? t('defaultLayerNames.point');
  return (
    <>
      <FloatingChip
        label={t('activeLayer.label', {name})}
        onPress={() => setIsChoosing(true)}>
        {layer && <LayerSymbol layer={layer} size={26} />}
        <Text
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          className="shrink font-semibold text-small">
          {name}
        </Text>
        <ChevronDown size={16} color={colors.ink} />
      </FloatingChip>
      <ActiveLayerSheet
        target="point"
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
