import type {ExportFeature} from '@/database/features/exportQuery';
import type {Geometry, Position} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';

function formatCoordinates(positions: Position[]): string {
  // JSON.stringify prints numbers natively, without a call per vertex.
  return `<coordinates>${JSON.stringify(positions).slice(2, -2).replaceAll('],[', ' ')}</coordinates>`;
}

function formatPoint(position: Position): string {
  return `<Point>${formatCoordinates([position])}</Point>`;
}

function formatLine(positions: Position[]): string {
  return `<LineString><tessellate>1</tessellate>${formatCoordinates(positions)}</LineString>`;
}

function formatPolygon(rings: Position[][]): string {
  const boundaries = rings.map((ring, index) => {
    const tag = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${tag}><LinearRing>${formatCoordinates(ring)}</LinearRing></${tag}>`;
  });
  return `<Polygon>${boundaries.join('')}</Polygon>`;
}

function formatShape(geometry: Geometry): string {
  switch (geometry.type) {
    case 'Point':
      return formatPoint(geometry.coordinates);
    case 'LineString':
      return formatLine(geometry.coordinates);
    case 'Polygon':
      return formatPolygon(geometry.coordinates);
    case 'GeometryCollection':
      return `<MultiGeometry>${geometry.geometries.map(formatShape).join('')}</MultiGeometry>`;
    default: {
      const {points, lines, polygons} = listGeometryParts(geometry);
      const members = [
        ...points.map(formatPoint),
        ...lines.map(formatLine),
        ...polygons.map(formatPolygon),
      ];
      return `<MultiGeometry>${members.join('')}</MultiGeometry>`;
    }
  }
}

function formatTracks(lines: Position[][], times: (number | null)[]): string {
  let vertexIndex = 0;
  const tracks = lines.map(line => {
    const whens = line.map(() => {
      const time = times[vertexIndex++] ?? null;
      return time === null
        ? '<when/>'
        : `<when>${new Date(time).toISOString()}</when>`;
    });
    const coordinates = line.map(
      position => `<gx:coord>${position.join(' ')}</gx:coord>`,
    );
    return `<gx:Track>${whens.join('')}${coordinates.join('')}</gx:Track>`;
  });
  return tracks.length === 1
    ? tracks[0]
    : `<gx:MultiTrack>${tracks.join('')}</gx:MultiTrack>`;
}

/** A line with times becomes a `gx:Track`. */
export function formatKmlGeometry({
  geometry,
  vertexTimes,
}: ExportFeature): string {
  if (!geometry) {
    return '';
  }
  const isTrack =
    vertexTimes !== null &&
    (geometry.type === 'LineString' || geometry.type === 'MultiLineString');
  return isTrack
    ? formatTracks(listGeometryParts(geometry).lines, vertexTimes)
    : formatShape(geometry);
}
