import rotateCw from '@lucide/icons/icons/rotate-cw';

import {FEATURE_ICONS} from '@/constants/featureIcons';

export const RETRY_ICON = 'rotate-cw';
const ICONS_BY_NAME = new Map(
  Object.entries({...FEATURE_ICONS, [RETRY_ICON]: rotateCw}),
);

/** The width and height of the coordinate space of an icon's paths. */
export const ICON_VIEW_SIZE = 24;

function convertToPathData(
  tag: string,
  attributes: Record<string, string>,
): string {
  const {cx, cy, r, x = '0', y = '0', width, height} = attributes;
  switch (tag) {
    case 'path':
      return attributes.d;
    case 'line':
      return `M${attributes.x1} ${attributes.y1}L${attributes.x2} ${attributes.y2}`;
    case 'circle':
      return `M${cx} ${cy}m-${r} 0a${r} ${r} 0 0 0 ${Number(r) * 2} 0a${r} ${r} 0 0 0 -${Number(r) * 2} 0`;
    case 'rect':
      return `M${x} ${y}h${width}v${height}h-${width}z`;
    default:
      throw new RangeError(`Unsupported icon element ${tag}`);
  }
}

/** Returns the SVG path data of the icon's strokes. A name that this version does not know gets the pin. */
export function listIconPaths(name: string): string[] {
  const icon = ICONS_BY_NAME.get(name) ?? FEATURE_ICONS['map-pin'];
  return icon.node.map(([tag, attributes]) =>
    convertToPathData(tag, attributes),
  );
}
