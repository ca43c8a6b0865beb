import {clipPolygon} from 'lineclip';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import type {Geometry, Position} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';
import {unwrapLongitudes} from '@/tiles/tileGrid';

type WorldAtlas = Topology<{
  land: GeometryCollection;
  countries: GeometryCollection;
}>;

let worldOutline: {land: Geometry; borders: Geometry} | null = null;

/** The atlas is spherical, so a ring may jump across the antimeridian. This continues it past ±180° instead. */
function unwrapRing(ring: Position[]): Position[] {
  const unwrapped = unwrapLongitudes(ring);
  const [firstLon] = unwrapped[0];
  const [lastLon] = unwrapped[unwrapped.length - 1];
  // Antarctica's ring circles the globe, and closes through the pole.
  return Math.abs(lastLon - firstLon) > 180
    ? [...unwrapped, [lastLon, -90], [firstLon, -90]]
    : unwrapped;
}

/** Cuts an unwrapped polygon at the antimeridian, and moves each piece to within ±180°. */
function splitPolygon(rings: Position[][]): Position[][][] {
  return [-360, 0, 360]
    .map(shiftDeg =>
      rings
        .map(ring =>
          clipPolygon(
            ring.map(([lon, lat]) => [lon + shiftDeg, lat]),
            [-180, -90, 180, 90],
          ),
        )
        .filter(ring => ring.length > 0),
    )
    .filter(piece => piece.length > 0);
}

/** Natural Earth at 1:110 million, loaded on first use. */
export function getWorldOutline(): {land: Geometry; borders: Geometry} {
  if (!worldOutline) {
    const atlas: WorldAtlas = require('world-atlas/countries-110m.json');
    const polygons = feature(atlas, atlas.objects.land).features.flatMap(
      land => listGeometryParts(land.geometry as Geometry).polygons,
    );
    worldOutline = {
      land: {
        type: 'MultiPolygon',
        coordinates: polygons.flatMap(rings =>
          splitPolygon(rings.map(unwrapRing)),
        ),
      },
      borders: mesh(
        atlas,
        atlas.objects.countries,
        (first, second) => first !== second,
      ),
    };
  }
  return worldOutline;
}
