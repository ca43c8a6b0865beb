import fc from 'fast-check';

import {solveDirect} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';
import type {RegionGeometry} from '@/models/offlineRegion';

import {getTileAt, getTileBounds} from '../tileGrid';
import {
  createBoundsRegion,
  createCorridorRegion,
  createPolygonRegion,
} from './regionGeometry';
import {countTilesByLevel, listTileSpans, projectArea} from './tileCoverage';

function coversPosition(
  geometry: RegionGeometry,
  position: Position,
  z: number,
): boolean {
  const {x, y} = getTileAt(position, z);
  return listTileSpans(projectArea(geometry), z).some(
    span => span.y === y && span.minX <= x && x <= span.maxX,
  );
}

describe('countTilesByLevel', () => {
  it('ends at level 8 for the whole world, which has 4^z tiles a level', () => {
    expect(
      countTilesByLevel(createBoundsRegion([-180, -90, 180, 90]), 0),
    ).toEqual([1, 5, 21, 85, 341, 1365, 5461, 21845, 87381]);
  });

  it('counts no neighbours for an area that is exactly one tile', () => {
    const geometry = createBoundsRegion(getTileBounds({z: 10, x: 553, y: 344}));
    expect(countTilesByLevel(geometry, 10).slice(10, 13)).toEqual([1, 5, 21]);
  });

  it('counts each tile once for a view wider than the world', () => {
    expect(
      countTilesByLevel(createBoundsRegion([-300, -90, 400, 90]), 0)[2],
    ).toBe(21);
  });
});

describe('listTileSpans', () => {
  it('takes the short way across the antimeridian', () => {
    const geometry = createPolygonRegion([
      [179, -17],
      [-179, -17],
      [-179, -16],
      [179, -16],
    ]);
    expect(listTileSpans(projectArea(geometry), 4)).toEqual([
      {z: 4, y: 8, minX: 0, maxX: 0},
      {z: 4, y: 8, minX: 15, maxX: 15},
    ]);
  });

  it('leaves out the notch of a concave polygon', () => {
    const geometry = createPolygonRegion([
      [0, 0],
      [3, 0],
      [3, 3],
      [2, 3],
      [2, 1],
      [1, 1],
      [1, 3],
      [0, 3],
    ]);
    expect(coversPosition(geometry, [1.5, 2], 11)).toBe(false);
  });

  it('covers every point inside a triangle', () => {
    const position = fc.tuple(
      fc.integer({min: 1000, max: 1500}),
      fc.integer({min: 5000, max: 5500}),
    );
    const weight = fc.integer({min: 1, max: 100});
    fc.assert(
      fc.property(
        fc.tuple(position, position, position),
        fc.tuple(weight, weight, weight),
        (corners, weights) => {
          // Small enough that straight lines in degrees are straight on the map.
          const vertices = corners.map(([x, y]) => [
            15 + x / 10_007,
            50 + y / 10_007,
          ]);
          const total = weights[0] + weights[1] + weights[2];
          const point = [0, 1].map(axis =>
            vertices.reduce(
              (sum, vertex, index) =>
                sum + (vertex[axis] * weights[index]) / total,
              0,
            ),
          );
          return coversPosition(createPolygonRegion(vertices), point, 17);
        },
      ),
      {seed: 6},
    );
  });
});

describe('createCorridorRegion', () => {
  const start = [14.7, 50.5];
  const middle = solveDirect(start, 45, 5000);
  const corridor = createCorridorRegion(
    [[start, solveDirect(start, 45, 10_000)]],
    1000,
  );

  it.each([135, 315])('reaches half its width towards %i°', bearingDeg => {
    expect(
      coversPosition(corridor, solveDirect(middle, bearingDeg, 499), 21),
    ).toBe(true);
  });

  it('ends within 10% beyond half its width', () => {
    expect(coversPosition(corridor, solveDirect(middle, 135, 550), 21)).toBe(
      false,
    );
  });

  it('leaves out the inside of a loop', () => {
    const loop = [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
      [0, 0],
    ];
    expect(
      coversPosition(createCorridorRegion([loop], 500), [0.5, 0.5], 12),
    ).toBe(false);
  });

  it('follows a line across the antimeridian', () => {
    const geometry = createCorridorRegion(
      [
        [
          [179.99, -17],
          [-179.99, -17],
        ],
      ],
      100,
    );
    expect(countTilesByLevel(geometry, 10)[10]).toBe(2);
  });

  it('refuses a width below 50 m', () => {
    expect(() => createCorridorRegion([[start, middle]], 49)).toThrow(
      RangeError,
    );
  });
});
