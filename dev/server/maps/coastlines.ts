import type {MultiPolygon, Polygon} from 'geojson';
import {clipPolygon} from 'lineclip';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import type {Bounds, Position} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';
import type {TileAddress} from '@/tiles/tileGrid';
import {projectToWorld, TILE_SIZE, unwrapLongitudes} from '@/tiles/tileGrid';

type Point = [number, number];

interface CountryRing {
  /** In world units. */
  points: Point[];
  bounds: Bounds;
}

const MIN_DETAILED_ZOOM = 6;
const MARGIN_TILES = 0.05;

const ringsByScale = new Map<string, CountryRing[]>();

function projectRing(ring: Position[]): CountryRing {
  const positions = unwrapLongitudes(ring);
  const [firstLongitude] = positions[0];
  const [lastLongitude] = positions[positions.length - 1];
  if (Math.abs(lastLongitude - firstLongitude) > 180) {
    // Antarctica's ring goes around the pole.
    positions.push([lastLongitude, -90], [firstLongitude, -90]);
  }
  const points = positions.map(projectToWorld).map(({x, y}): Point => [x, y]);
  const bounds = computeBounds({type: 'LineString', coordinates: points})!;
  return {points, bounds};
}

function loadRings(scale: '50m' | '10m'): CountryRing[] {
  if (!ringsByScale.has(scale)) {
    const topology: Topology<{
      countries: GeometryCollection;
    }> = require(`world-atlas/countries-${scale}.json`);
    const rings = feature(topology, topology.objects.countries)
      .features.map(country => country.geometry as Polygon | MultiPolygon)
      .flatMap(({type, coordinates}) =>
        type === 'Polygon' ? coordinates : coordinates.flat(),
      );
    ringsByScale.set(scale, rings.map(projectRing));
  }
  return ringsByScale.get(scale)!;
}

/** Returns Natural Earth's country outlines, clipped to just outside the tile, in its pixels. */
export function listCountryRings({z, x, y}: TileAddress): Point[][] {
  const size = 2 ** -z;
  const rings = loadRings(z < MIN_DETAILED_ZOOM ? '50m' : '10m');
  return [-1, 0, 1].flatMap(worldOffset => {
    const left = x * size + worldOffset;
    const top = y * size;
    const margin = size * MARGIN_TILES;
    const box: Bounds = [
      left - margin,
      top - margin,
      left + size + margin,
      top + size + margin,
    ];
    return rings
      .filter(
        ({bounds}) =>
          bounds[0] < box[2] &&
          bounds[2] > box[0] &&
          bounds[1] < box[3] &&
          bounds[3] > box[1],
      )
      .map(({points}) =>
        clipPolygon(points, box).map((point): Point => [
          ((point[0] - left) / size) * TILE_SIZE,
          ((point[1] - top) / size) * TILE_SIZE,
        ]),
      )
      .filter(points => points.length > 2);
  });
}
