import {colors} from '@/constants/theme';

import {ICON_VIEW_SIZE, listIconPaths} from '../iconPaths';
import type {Painter, Sprite} from './Painter';

const ICON_SIZE_PT = 18;

export interface Marker {
  color: string;
  /** `small` stands in for a marker that another one would overlap. */
  kind:
    | 'dot'
    | 'small'
    | 'icon'
    | 'button'
    | 'vertex'
    | 'midpoint'
    | 'selectedVertex';
  icon?: string | null;
}

/** Concentric discs, outermost first. */
function listDiscs({kind, color}: Marker): [radius: number, color: string][] {
  switch (kind) {
    case 'icon':
      return [
        [16, colors.white],
        [14, color],
      ];
    case 'button':
      return [
        [18, colors.outline],
        [17, colors.white],
      ];
    case 'dot':
      return [
        [8, colors.white],
        [6, color],
      ];
    case 'small':
      return [
        [4.5, colors.white],
        [3.25, color],
      ];
    case 'vertex':
      return [
        [9, color],
        [5.5, colors.white],
      ];
    case 'midpoint':
      return [
        [6.5, colors.white],
        [4.5, color],
      ];
    case 'selectedVertex':
      return [
        [14, colors.white],
        [11.5, color],
        [4, colors.ink],
      ];
  }
}

export function getPointMarker(
  color: string,
  icon: string | null | undefined,
): Marker {
  return {kind: icon ? 'icon' : 'dot', color, icon};
}

export function getMarkerSprite(painter: Painter, marker: Marker): Sprite {
  return painter.getSprite(
    `marker/${marker.kind}/${marker.color}/${marker.icon}`,
    () => {
      const discs = listDiscs(marker);
      const [outerRadius] = discs[0];
      const picture = painter.recordPicture(canvas => {
        if (marker.kind === 'icon') {
          canvas.drawCircle(
            0,
            0.75,
            outerRadius + 1,
            painter.getPaint({color: colors.ink, opacity: 0.22}),
          );
        }
        discs.forEach(([radius, color]) =>
          canvas.drawCircle(0, 0, radius, painter.getPaint({color})),
        );
        if (marker.icon) {
          const iconColor =
            marker.kind === 'button' ? marker.color : colors.white;
          canvas.translate(-ICON_SIZE_PT / 2, -ICON_SIZE_PT / 2);
          canvas.scale(
            ICON_SIZE_PT / ICON_VIEW_SIZE,
            ICON_SIZE_PT / ICON_VIEW_SIZE,
          );
          for (const pathData of listIconPaths(marker.icon)) {
            const path = painter.skia.Path.MakeFromSVGString(pathData);
            if (path) {
              canvas.drawPath(
                path,
                painter.getPaint({color: iconColor, width: 2.2}),
              );
              path.dispose();
            }
          }
        }
      });
      return {picture, width: 2 * outerRadius, height: 2 * outerRadius};
    },
  );
}
