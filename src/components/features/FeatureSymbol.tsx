import {LayerSymbol} from '@/components/features/LayerSymbol';
import type {Feature} from '@/models/feature';
import {getGeometryClass} from '@/models/geometry';
import type {Layer} from '@/models/layer';
import {resolveFeatureColor} from '@/models/layerStyle';

interface FeatureSymbolProps {
  feature: Feature;
  layer: Layer;
}

/** The layer's symbol with the feature's own geometry, icon and colour. */
export function FeatureSymbol({feature, layer}: FeatureSymbolProps) {
  const color = resolveFeatureColor(feature, layer.style);
  return (
    <LayerSymbol
      size={40}
      layer={{
        kind: feature.geometry
          ? getGeometryClass(feature.geometry)
          : layer.kind,
        style: {
          ...layer.style,
          icon: feature.icon ?? layer.style.icon,
          fillColor: color,
          strokeColor: color,
        },
      }}
    />
  );
}
