import type {Geometry, Position} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';
import type {Steps} from '@/models/steps';

import {cleanGeometry} from '../import/cleanGeometry';
import type {SourceFeature} from '../import/ImportSource';
import type {TrackShape} from '../import/TrackBuilder';
import {parseTrackTime, TrackBuilder} from '../import/TrackBuilder';
import type {XmlElement} from '../xml/XmlElement';
import {getChildText, listChildren} from '../xml/XmlElement';
import {parsePosition, readCoordinates} from './readCoordinates';

// The last three are not KML, but converters from GML write them.
const CONTAINER_NAMES = new Set([
  'MultiGeometry',
  'MultiTrack',
  'MultiPoint',
  'MultiLineString',
  'MultiPolygon',
]);

function* readPolygon(polygon: XmlElement): Steps<Geometry> {
  const rings: Position[][] = [];
  for (const boundaryName of ['outerBoundaryIs', 'innerBoundaryIs']) {
    for (const boundary of listChildren(polygon, boundaryName)) {
      for (const ring of listChildren(boundary, 'LinearRing')) {
        rings.push(yield* readCoordinates(ring));
      }
    }
  }
  return {type: 'Polygon', coordinates: rings};
}

function readLocation(location: XmlElement): Geometry {
  const numbers = ['longitude', 'latitude', 'altitude'].map(name =>
    getChildText(location, name),
  );
  return {type: 'Point', coordinates: parsePosition(numbers)};
}

function* readTrack(segments: XmlElement[]): Steps<TrackShape> {
  const track = new TrackBuilder();
  for (const segment of segments) {
    const times = listChildren(segment, 'when');
    for (const [index, coord] of listChildren(segment, 'coord').entries()) {
      const text = coord.text.trim();
      if (text !== '') {
        track.addVertex(
          parsePosition(text.split(/[\s,]+/)),
          parseTrackTime(times[index]?.text.trim() ?? ''),
        );
      }
      yield;
    }
    track.endSegment();
  }
  return track.build();
}

/** Adds the geometries inside `parent` to `members`, and its gx:Track elements to `trackSegments`. */
function* collectMembers(
  parent: XmlElement,
  members: Geometry[],
  trackSegments: XmlElement[],
): Steps {
  for (const element of parent.children) {
    const {name} = element;
    if (name === 'Point') {
      for (const coordinates of yield* readCoordinates(element)) {
        members.push({type: 'Point', coordinates});
      }
    } else if (name === 'LineString' || name === 'LinearRing') {
      const coordinates = yield* readCoordinates(element);
      members.push({type: 'LineString', coordinates});
    } else if (name === 'Polygon') {
      members.push(yield* readPolygon(element));
    } else if (name === 'Model') {
      members.push(...listChildren(element, 'Location').map(readLocation));
    } else if (name === 'Track') {
      trackSegments.push(element);
    } else if (CONTAINER_NAMES.has(name)) {
      yield* collectMembers(element, members, trackSegments);
    }
  }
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
export function* readPlacemarkShape(
  placemark: XmlElement,
): Steps<Pick<SourceFeature, 'geometry' | 'kind' | 'vertexTimes'>> {
  const allMembers: Geometry[] = [];
  const trackSegments: XmlElement[] = [];
  yield* collectMembers(placemark, allMembers, trackSegments);
  const members = allMembers
    .map(cleanGeometry)
    .filter(member => member !== null);
  const track =
    trackSegments.length > 0 ? yield* readTrack(trackSegments) : null;
  if (!track || !cleanGeometry(track.geometry)) {
    return {geometry: combineMembers(members)};
  }
  // The track goes first, so that its times keep their vertex indexes.
  return {
    geometry: combineMembers([track.geometry, ...members]),
    kind: 'track',
    vertexTimes: track.vertexTimes,
  };
}
