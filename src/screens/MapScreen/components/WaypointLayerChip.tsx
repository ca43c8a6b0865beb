import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FloatingChip} from '@/components/buttons/FloatingChip';
import {LayerSymbol} from '@/components/features/LayerSymbol';
import {colors} from '@/constants/theme';

import {useActiveLayer} from '../hooks/useActiveLayer';
import {ActiveLayerSheet} from '../modals/ActiveLayerSheet';

/** Names the layer that the Waypoint button records into, and switches it. */
export function WaypointLayerChip() {
  const {t} = useTranslation('map');
  const layer = useActiveLayer('point');
  const [isChoosing, setIsChoosing] = useState(false);
  const name = layer?.name ?? t('defaultLayerNames.point');
  return (
    <>
      <FloatingChip
        text={name}
        label={t('activeLayer.label', {name})}
        leading={layer && <LayerSymbol layer={layer} size={26} />}
        trailing={<ChevronDown size={16} color={colors.ink} />}
        onPress={() => setIsChoosing(true)}
      />
      <ActiveLayerSheet
        target="point"
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
