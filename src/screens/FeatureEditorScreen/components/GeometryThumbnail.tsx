import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useMemo} from 'react';
import {View} from 'react-native';

import {colors} from '@/constants/theme';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {FeatureFields} from '@/models/feature';
import type {Layer} from '@/models/layer';
import {resolveFeatureColor} from '@/models/layerStyle';

interface GeometryThumbnailProps {
  feature: FeatureFields;
  layer: Layer;
}

export function GeometryThumbnail({feature, layer}: GeometryThumbnailProps) {
  const {geometry} = feature;
  const color = resolveFeatureColor(feature, layer.style);
  const icon = feature.icon ?? layer.style.icon;
  const shapes = useMemo(
    () =>
      geometry && [
        {id: 'feature', geometry, style: {color, icon, fillOpacity: 0.25}},
      ],
    [color, geometry, icon],
  );
  return shapes ? (
    <MapThumbnail
      className="h-[72px] w-[72px] rounded-input"
      projectId={layer.projectId}
      shapes={shapes}
      showsFeatures={false}
    />
  ) : (
    <View className="h-[72px] w-[72px] items-center justify-center rounded-input bg-page">
      <LocateFixed size={28} color={colors.secondary} />
    </View>
  );
}
