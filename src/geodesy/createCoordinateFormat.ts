import type {TFunction} from 'i18next';
import i18next from 'i18next';

import type {CoordinateDisplay} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {formatCoordinates} from './coordinateText';
import {parseCoordinatesNear} from './parseCoordinatesNear';

export interface CoordinateFormat {
  display: CoordinateDisplay;
  systemName: string;
  /** For a two-line readout: "UTM 33N" above "E 482 310.42  N 5 604 118.07". */
  describePosition(position: Position): {label: string; text: string};
  /** One line that `parsePosition` reads back. It includes the UTM zone. */
  formatPosition(position: Position): string;
  parsePosition(text: string, nearPosition?: Position): Position | null;
}

/** Keeps the order of the axes and their letters inside an Arabic or Persian sentence. */
function isolateLeftToRight(text: string): string {
  return i18next.dir() === 'rtl' ? `\u2066${text}\u2069` : text;
}

export function createCoordinateFormat(
  display: CoordinateDisplay,
  t: TFunction<'coordinates'>,
): CoordinateFormat {
  const systemName =
    display.format === 'grid'
      ? display.system.name
      : t(`formats.${display.format}`);
  return {
    display,
    systemName,
    describePosition(position) {
      const {text, zoneName, isOutsideAreaOfUse} = formatCoordinates(
        position,
        display,
      );
      return {
        label:
          text && isOutsideAreaOfUse
            ? t('outsideArea', {name: systemName})
            : (zoneName ?? systemName),
        text: text ? isolateLeftToRight(text) : t('outsideRange'),
      };
    },
    formatPosition(position) {
      const {text, zoneName} = formatCoordinates(position, display);
      if (text === null) {
        return t('outsideRange');
      }
      return isolateLeftToRight(
        zoneName ? `${zoneName.replace('UTM ', '')}  ${text}` : text,
      );
    },
    parsePosition: (text, nearPosition) =>
      parseCoordinatesNear(text, display, nearPosition),
  };
}
