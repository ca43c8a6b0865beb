import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FeatureMarker} from '@/components/features/FeatureMarker';
import {FEATURE_ICON_NAMES} from '@/constants/featureIcons';

import {GridChoice} from './GridChoice';

interface IconGridProps {
  value: string | null;
  color: string;
  /** The icon that null stands for, when a feature falls back to its layer's. */
  inheritedIcon?: string | null;
  onChange: (icon: string | null) => void;
}

export function IconGrid({
  value,
  color,
  inheritedIcon,
  onChange,
}: IconGridProps) {
  const {t} = useTranslation('mapView');
  return (
    <View
      role="radiogroup"
      aria-label={t('icon')}
      className="flex-row flex-wrap gap-1.5">
      <GridChoice
        label={inheritedIcon ? t('layerDefault') : t('dot')}
        isSelected={value === null}
        onPress={() => onChange(null)}>
        <FeatureMarker icon={inheritedIcon ?? null} color={color} size={42} />
      </GridChoice>
      {FEATURE_ICON_NAMES.map(icon => (
        <GridChoice
          key={icon}
          label={t(`icons.${icon}`)}
          isSelected={value === icon}
          onPress={() => onChange(icon)}>
          <FeatureMarker icon={icon} color={color} size={42} />
        </GridChoice>
      ))}
    </View>
  );
}
