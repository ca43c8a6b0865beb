import type {Geometry, Position} from '@/models/geometry';
import {listPositionArrays} from '@/models/geometry';

function formatGeometry(geometry: Geometry, hasZ: boolean): string {
  const formatList = <Item>(
    items: Item[],
    formatItem: (item: Item) => string,
  ) => `(${items.map(formatItem).join(',')})`;
  const formatRun = (positions: Position[]) =>
    formatList(positions, position =>
      hasZ ? position.join(' ') : `${position[0]} ${position[1]}`,
    );
  const formatRuns = (runs: Position[][]) => formatList(runs, formatRun);
  const tag = geometry.type.toUpperCase() + (hasZ ? ' Z ' : ' ');
  switch (geometry.type) {
    case 'Point':
      return tag + formatRun([geometry.coordinates]);
    case 'MultiPoint':
      return (
        tag +
        formatList(geometry.coordinates, position => formatRun([position]))
      );
    case 'LineString':
      return tag + formatRun(geometry.coordinates);
    case 'MultiLineString':
    case 'Polygon':
      return tag + formatRuns(geometry.coordinates);
    case 'MultiPolygon':
      return tag + formatList(geometry.coordinates, formatRuns);
    case 'GeometryCollection':
      return (
        tag +
        formatList(geometry.geometries, member => formatGeometry(member, hasZ))
      );
  }
}

/** WKT cannot leave one height out, so a geometry has Z only if every vertex has a height. */
export function formatWkt(geometry: Geometry): string {
  const hasZ = listPositionArrays(geometry).every(positions =>
    positions.every(position => position.length > 2),
  );
  return formatGeometry(geometry, hasZ);
}
