import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {View} from 'react-native';

import {colors} from '@/constants/theme';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {FeatureFields} from '@/models/feature';
import type {Layer} from '@/models/layer';

import {useFeatureShapes} from '../hooks/useFeatureShapes';

interface GeometryThumbnailProps {
  feature: FeatureFields;
  layer: Layer;
}

export function GeometryThumbnail({feature, layer}: GeometryThumbnailProps) {
  const shapes = useFeatureShapes(feature, layer);
  return shapes.length > 0 ? (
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
