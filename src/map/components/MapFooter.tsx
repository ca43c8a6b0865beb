import {View} from 'react-native';

import {Text} from '@/components/Text';

import type {SceneContent} from '../rendering/drawScene';
import {listSceneSources} from '../rendering/drawScene';
import type {MapInsets, MapViewRef} from '../types';
import {ScaleBar} from './ScaleBar';

interface MapFooterProps {
  map: MapViewRef;
  content: SceneContent | null;
  insets?: MapInsets;
  showsScaleBar?: boolean;
}

/** The scale bar and the sources' attributions. The end margin leaves room for the map's buttons. */
export function MapFooter({
  map,
  content,
  showsScaleBar = true,
  insets: {bottom = 0, left = 0, right = 0} = {},
}: MapFooterProps) {
  const attributions = content
    ? listSceneSources(content).map(source => source.attribution)
    : [];
  const attribution = [...new Set(attributions.filter(Boolean))].join(' · ');
  return (
    <View
      pointerEvents="none"
      className="absolute items-start gap-1 pb-2 pe-20 ps-3"
      style={{bottom, left, right}}>
      {showsScaleBar && <ScaleBar map={map} />}
      {attribution !== '' && (
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          className="overflow-hidden rounded-md bg-white/80 px-1.5 text-caption">
          {attribution}
        </Text>
      )}
    </View>
  );
}
