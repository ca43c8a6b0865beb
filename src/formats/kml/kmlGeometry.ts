import type {Geometry, Position} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';

import {cleanGeometry} from '../import/cleanGeometry';
import type {SourceFeature} from '../import/ImportSource';
import {parseTrackTime, TrackBuilder} from '../import/TrackBuilder';
import type {XmlElement} from '../xml/XmlElement';
import {findChild, getChildText, listChildren} from '../xml/XmlElement';

function parsePosition(numbers: string[]): Position {
  const lon = Number(numbers[0] || NaN);
  const lat = Number(numbers[1] || NaN);
  if (Number.isNaN(lon) || Number.isNaN(lat) || numbers[3]) {
    throw new RangeError(`Invalid KML tuple "${numbers.join(',')}"`);
  }
  return numbers[2] ? [lon, lat, Number(numbers[2])] : [lon, lat];
}

/** Throws `RangeError` for a tuple that is not `lon,lat[,height]`. */
export function readCoordinates(element: XmlElement | undefined): Position[] {
  let text = getChildText(element, 'coordinates');
  // Google Earth accepts spaces around the commas, so files have them.
  if (text.includes(', ') || text.includes(' ,')) {
    text = text.replace(/ *, */g, ',');
  }
  const hasOnlySpaces = !text.includes('\n') && !text.includes('\t');
  return (hasOnlySpaces ? text.split(' ') : text.split(/\s+/))
    .filter(tuple => tuple !== '')
    .map(tuple => parsePosition(tuple.split(',')));
}

function readRings(polygon: XmlElement, boundaryName: string): Position[][] {
  return listChildren(polygon, boundaryName)
    .flatMap(boundary => listChildren(boundary, 'LinearRing'))
    .map(readCoordinates);
}

function addTrackSegment(track: TrackBuilder, element: XmlElement): void {
  const times = listChildren(element, 'when');
  listChildren(element, 'coord').forEach((coord, index) => {
    const text = coord.text.trim();
    if (text !== '') {
      track.addVertex(
        parsePosition(text.split(/[\s,]+/)),
        parseTrackTime(times[index]?.text.trim() ?? ''),
      );
    }
  });
  track.endSegment();
}

function readMembers(parent: XmlElement, track: TrackBuilder): Geometry[] {
  return parent.children.flatMap((element): Geometry | Geometry[] => {
    switch (element.name) {
      case 'Point':
        return readCoordinates(element).map(coordinates => ({
          type: 'Point',
          coordinates,
        }));
      case 'LineString':
      case 'LinearRing':
        return {type: 'LineString', coordinates: readCoordinates(element)};
      case 'Polygon':
        return {
          type: 'Polygon',
          coordinates: [
            ...readRings(element, 'outerBoundaryIs'),
            ...readRings(element, 'innerBoundaryIs'),
          ],
        };
      case 'Model': {
        const location = findChild(element, 'Location');
        const numbers = ['longitude', 'latitude', 'altitude'].map(name =>
          getChildText(location, name),
        );
        return location
          ? {type: 'Point', coordinates: parsePosition(numbers)}
          : [];
      }
      case 'Track':
        addTrackSegment(track, element);
        return [];
      // The last three are not KML, but converters from GML write them.
      case 'MultiGeometry':
      case 'MultiTrack':
      case 'MultiPoint':
      case 'MultiLineString':
      case 'MultiPolygon':
        return readMembers(element, track);
      default:
        return [];
    }
  });
}

/** Members of one class become a multi-part geometry, which every export format can hold. */
function combineMembers(members: Geometry[]): Geometry | null {
  if (members.length <= 1) {
    return members[0] ?? null;
  }
  const collection: Geometry = {
    type: 'GeometryCollection',
    geometries: members,
  };
  const {points, lines, polygons} = listGeometryParts(collection);
  if (points.length === members.length) {
    return {type: 'MultiPoint', coordinates: points};
  }
  if (polygons.length === members.length) {
    return {type: 'MultiPolygon', coordinates: polygons};
  }
  return points.length + polygons.length === 0
    ? {type: 'MultiLineString', coordinates: lines}
    : collection;
}

/** Throws `RangeError` for unreadable coordinates. */
export function readPlacemarkShape(
  placemark: XmlElement,
): Pick<SourceFeature, 'geometry' | 'kind' | 'vertexTimes'> {
  const track = new TrackBuilder();
  const members = readMembers(placemark, track).flatMap(
    member => cleanGeometry(member) ?? [],
  );
  const {geometry: trackGeometry, vertexTimes} = track.build();
  if (!cleanGeometry(trackGeometry)) {
    return {geometry: combineMembers(members)};
  }
  // The track goes first, so that its times keep their vertex indexes.
  return {
    geometry: combineMembers([trackGeometry, ...members]),
    kind: 'track',
    vertexTimes,
  };
}
