import type {Position} from '@/models/geometry';

import {createMeasuredPosition} from '../../../../dev/testing/createMeasuredPosition';
import type {Path} from '../shape';
import {areaTool, findSelfIntersections} from './areaTool';

function listCorners(west: number, south: number, size: number): Position[] {
  return [
    [west, south],
    [west + size, south],
    [west + size, south + size],
    [west, south + size],
  ];
}

function createRing(positions: Position[], isHole = false): Path {
  return {vertices: positions.map(position => ({position})), isHole};
}

function closeRing(positions: Position[]): Position[] {
  return [...positions, positions[0]];
}

const WEST_PART = listCorners(0, 0, 4);
const EAST_PART = listCorners(10, 0, 4);
const WEST_HOLE = listCorners(1, 1, 1);

it('builds nothing from two vertices', () => {
  const paths = [createRing(WEST_PART.slice(0, 2))];
  expect(areaTool.buildFeatures({paths})).toEqual([]);
});

it('does not repeat the first vertex of a ring that the user closed', () => {
  const paths = [createRing(closeRing(WEST_PART))];
  expect(areaTool.buildFeatures({paths})[0].geometry).toEqual({
    type: 'Polygon',
    coordinates: [closeRing(WEST_PART)],
  });
});

it('puts a hole into the part that contains it', () => {
  const paths = [
    createRing(WEST_PART),
    createRing(EAST_PART),
    createRing(WEST_HOLE, true),
  ];
  expect(areaTool.buildFeatures({paths})[0].geometry).toEqual({
    type: 'MultiPolygon',
    coordinates: [
      [closeRing(WEST_PART), closeRing(WEST_HOLE)],
      [closeRing(EAST_PART)],
    ],
  });
});

it('numbers the observations of a hole in storage order', () => {
  const hole = createRing(WEST_HOLE, true);
  hole.vertices[1] = createMeasuredPosition(WEST_HOLE[1]);
  const paths = [createRing(WEST_PART), createRing(EAST_PART), hole];
  expect(areaTool.buildFeatures({paths})[0].observations).toEqual({
    6: hole.vertices[1].observation,
  });
});

it('refuses a hole outside the area', () => {
  const paths = [createRing(EAST_PART), createRing(WEST_HOLE, true)];
  expect(() => areaTool.buildFeatures({paths})).toThrow('holeOutside');
});

it('finds where a bow tie crosses itself', () => {
  const [southWest, southEast, northEast, northWest] = WEST_PART;
  const paths = [createRing([southWest, southEast, northWest, northEast])];
  expect(findSelfIntersections({paths})).toEqual([[2, 2]]);
});

it('finds a hole that crosses the boundary', () => {
  const paths = [createRing(WEST_PART), createRing(listCorners(3, 1, 2), true)];
  expect(findSelfIntersections({paths})).toHaveLength(2);
});

it('finds no intersection in an area with a hole', () => {
  const paths = [createRing(WEST_PART), createRing(WEST_HOLE, true)];
  expect(findSelfIntersections({paths})).toEqual([]);
});
