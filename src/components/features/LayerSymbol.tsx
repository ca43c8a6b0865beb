import Globe from 'lucide-react-native/icons/globe';
import ImageIcon from 'lucide-react-native/icons/image';
import Svg, {Path} from 'react-native-svg';

import {colors} from '@/constants/theme';
import type {Layer} from '@/models/layer';

import {FeatureMarker} from './FeatureMarker';

const LINE_PATH = 'M4 24 12 10l8 11 8-13';
const POLYGON_PATH = 'M5 10 19 4l9 9-3 14-18-2z';
const MAX_STROKE_WIDTH = 4;

interface LayerSymbolProps {
  layer: Pick<Layer, 'kind' | 'style'>;
  size?: number;
}

/** The layer's legend symbol. */
export function LayerSymbol({
  layer: {kind, style},
  size = 32,
}: LayerSymbolProps) {
  if (kind === 'raster' || kind === 'wms') {
    const Icon = kind === 'raster' ? ImageIcon : Globe;
    return <Icon size={size} strokeWidth={1.5} color={colors.secondary} />;
  }
  if (kind === 'point') {
    return (
      <FeatureMarker icon={style.icon} color={style.fillColor} size={size} />
    );
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Path
        d={kind === 'line' ? LINE_PATH : POLYGON_PATH}
        fill={kind === 'line' ? 'none' : style.fillColor}
        fillOpacity={style.fillOpacity}
        stroke={style.strokeColor}
        strokeWidth={Math.min(style.strokeWidth, MAX_STROKE_WIDTH)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
