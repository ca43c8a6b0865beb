import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import type {Bounds} from '@/models/geometry';

import type {MapShape} from './types';

interface MapThumbnailProps {
  /** Draws the project's base map and layers. */
  projectId?: string;
  /** By default the shapes, or else the project's features. */
  bounds?: Bounds | null;
  shapes?: MapShape[];
  showsFeatures?: boolean;
  /** Must give the thumbnail its size. */
  className?: string;
}

export function MapThumbnail({className}: MapThumbnailProps) {
  return (
    <View
      className={mergeClassNames('overflow-hidden bg-divider', className)}
    />
  );
}
