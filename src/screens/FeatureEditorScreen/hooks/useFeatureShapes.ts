import {useMemo} from 'react';

import type {MapShape} from '@/map/types';
import type {FeatureFields} from '@/models/feature';
import type {Layer} from '@/models/layer';
import {resolveFeatureColor} from '@/models/layerStyle';

/** The feature as its form shows it, saved or not. Empty without a geometry. */
export function useFeatureShapes(
  feature: FeatureFields,
  {style}: Layer,
): MapShape[] {
  const {geometry} = feature;
  const color = resolveFeatureColor(feature, style);
  const icon = feature.icon ?? style.icon;
  return useMemo(
    () =>
      geometry === null
        ? []
        : [{id: 'feature', geometry, style: {color, icon, fillOpacity: 0.25}}],
    [color, geometry, icon],
  );
}
