import type {XmlElement} from '@/formats/xml/XmlElement';
import {findChild, getChildText, listChildren} from '@/formats/xml/XmlElement';
import type {Bounds} from '@/models/geometry';

import type {WmsCapabilities, WmsLayer} from './capabilities';
import {parseBounds} from './capabilities';

const BOUND_NAMES = [
  'westBoundLongitude',
  'southBoundLatitude',
  'eastBoundLongitude',
  'northBoundLatitude',
];

function readBounds(layer: XmlElement): Bounds | null {
  const box = findChild(layer, 'EX_GeographicBoundingBox');
  const {minx, miny, maxx, maxy} =
    findChild(layer, 'LatLonBoundingBox')?.attributes ?? {};
  return parseBounds(
    box
      ? BOUND_NAMES.map(name => getChildText(box, name))
      : [minx, miny, maxx, maxy],
  );
}

/** Old servers put several codes into one element. */
function readCrsCodes(layer: XmlElement): Set<string> {
  const elements = layer.children.filter(
    ({name}) => name === 'CRS' || name === 'SRS',
  );
  const text = elements.map(element => element.text).join(' ');
  return new Set(text.toUpperCase().match(/\S+/g));
}

/** A layer inherits its parent's systems, bounds and attribution. One without a name only groups others. */
function readWmsLayers(
  element: XmlElement | undefined,
  parent: Omit<WmsLayer, 'name' | 'title'>,
): WmsLayer[] {
  return listChildren(element, 'Layer').flatMap(child => {
    const name = getChildText(child, 'Name');
    const layer: WmsLayer = {
      name,
      title: getChildText(child, 'Title') || name,
      bounds: readBounds(child) ?? parent.bounds,
      attribution:
        getChildText(findChild(child, 'Attribution'), 'Title') ||
        parent.attribution,
      crsGroups: [readCrsCodes(child), ...parent.crsGroups],
    };
    return [...(name ? [layer] : []), ...readWmsLayers(child, layer)];
  });
}

export function readWmsCapabilities(root: XmlElement): WmsCapabilities {
  const capability = findChild(root, 'Capability');
  const getMap = findChild(findChild(capability, 'Request'), 'GetMap');
  const resource = ['DCPType', 'HTTP', 'Get', 'OnlineResource'].reduce(
    findChild,
    getMap,
  );
  return {
    service: 'WMS',
    version: root.attributes.version ?? '1.1.1',
    title: getChildText(findChild(root, 'Service'), 'Title'),
    getMapUrl: resource?.attributes['xlink:href']?.trim() ?? '',
    formats: listChildren(getMap, 'Format').map(format => format.text.trim()),
    layers: readWmsLayers(capability, {
      bounds: null,
      attribution: '',
      crsGroups: [],
    }),
  };
}
