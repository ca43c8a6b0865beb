import type {Bounds} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';
import {runSteps} from '@/models/steps';
import type {GroundOverlayImage} from '@/tiles/overlays/createGroundOverlay';

import type {XmlElement} from '../xml/XmlElement';
import {findChild, getChildText} from '../xml/XmlElement';
import {parseKmlColor} from './KmlStyles';
import {readCoordinates} from './readCoordinates';

const QUAD_CORNER_COUNT = 4;

/** Returns the `minLodPixels` of the nearest Region on `element` or around it. */
export function findMinLodPixels(element: XmlElement | null): number | null {
  if (!element) {
    return null;
  }
  const text = getChildText(
    findChild(findChild(element, 'Region'), 'Lod'),
    'minLodPixels',
  );
  return Number(text) >= 0 && text !== ''
    ? Number(text)
    : findMinLodPixels(element.parent);
}

function readPlacement(overlay: XmlElement): GroundOverlayImage['placement'] {
  const box = findChild(overlay, 'LatLonBox');
  const quad = runSteps(readCoordinates(findChild(overlay, 'LatLonQuad')));
  if (quad.length >= QUAD_CORNER_COUNT) {
    return {
      quad: quad.slice(0, QUAD_CORNER_COUNT).map(corner => corner.slice(0, 2)),
    };
  }
  const bounds = ['west', 'south', 'east', 'north'].map(name =>
    Number(getChildText(box, name) || NaN),
  ) as Bounds;
  if (bounds.some(Number.isNaN)) {
    throw new RangeError(
      'A GroundOverlay has neither a LatLonBox nor a LatLonQuad',
    );
  }
  return {bounds, rotationDeg: Number(getChildText(box, 'rotation')) || 0};
}

/** Throws `RangeError` if the overlay has no position. */
export function readGroundOverlay(
  overlay: XmlElement,
  path: string,
  linkMinLodPixels: number | null,
): {image: GroundOverlayImage; bounds: Bounds | null} {
  const placement = readPlacement(overlay);
  return {
    image: {
      path,
      placement,
      drawOrder: Number(getChildText(overlay, 'drawOrder')) || 0,
      opacity: parseKmlColor(getChildText(overlay, 'color'))?.opacity ?? 1,
      minLodPixels: findMinLodPixels(overlay) ?? linkMinLodPixels,
    },
    bounds:
      'quad' in placement
        ? computeBounds({type: 'MultiPoint', coordinates: placement.quad})
        : placement.bounds,
  };
}
