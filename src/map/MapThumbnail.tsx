import {Image, StyleSheet, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';

import {useLayoutSize} from './hooks/useLayoutSize';
import type {ThumbnailProps} from './hooks/useThumbnailUri';
import {useThumbnailUri} from './hooks/useThumbnailUri';

interface MapThumbnailProps extends ThumbnailProps {
  /** Must give the thumbnail its size. */
  className?: string;
}

/** A still image of the map, which needs no GPU canvas. */
export function MapThumbnail({className, ...props}: MapThumbnailProps) {
  const [size, handleLayout] = useLayoutSize();
  const uri = useThumbnailUri(size, props);
  return (
    <View
      aria-hidden
      className={mergeClassNames('overflow-hidden bg-divider', className)}
      onLayout={handleLayout}>
      {uri !== undefined && (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
