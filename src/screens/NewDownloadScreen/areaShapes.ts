import {colors} from '@/constants/theme';
import type {MapShape} from '@/map/types';
import type {Geometry} from '@/models/geometry';

/** The tinted area that will be downloaded, under the line that defines it. */
export function createAreaShapes(
  area: Geometry | null,
  line: Geometry | null,
): MapShape[] {
  const areaStyle = {color: colors.brand, width: 0, fillOpacity: 0.25};
  return [
    ...(area ? [{id: 'area', geometry: area, style: areaStyle}] : []),
    ...(line
      ? [{id: 'line', geometry: line, style: {color: colors.accent}}]
      : []),
  ];
}
