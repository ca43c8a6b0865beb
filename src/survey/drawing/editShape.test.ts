import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {
  appendVertex,
  deleteVertex,
  insertMidpoint,
  moveVertex,
  setVertexHeight,
} from './editShape';
import type {Shape, Vertex} from './shape';
import {getVertex} from './shape';
import {routeTool} from './tools/routeTool';

const FIRST = {pathIndex: 0, vertexIndex: 0};
const MEASURED = createMeasuredPosition([2, 0, 412]);

function createLine(...vertices: Vertex[]): Shape {
  return {paths: [{vertices}]};
}

it('ignores a second vertex at the same location', () => {
  const line = createLine({position: [1, 0]});
  expect(appendVertex(line, {position: [1, 0]})).toBe(line);
});

it('keeps an observation with its vertex after an insertion before it', () => {
  const line = insertMidpoint(createLine({position: [0, 0]}, MEASURED), FIRST);
  expect(routeTool.buildFeatures(line)[0].observations).toEqual({
    2: MEASURED.observation,
  });
});

it('keeps an observation with its vertex after a deletion before it', () => {
  const line = createLine({position: [0, 0]}, MEASURED, {position: [3, 0]});
  expect(
    routeTool.buildFeatures(deleteVertex(line, FIRST))[0].observations,
  ).toEqual({0: MEASURED.observation});
});

it('inserts a vertex halfway along the closing segment of a ring', () => {
  const ring = createLine({position: [0, 0]}, {position: [1, 1]}, MEASURED);
  const {vertices} = insertMidpoint(ring, {pathIndex: 0, vertexIndex: 2})
    .paths[0];
  expect(vertices[3].position).toEqual([
    expect.closeTo(1, 9),
    expect.closeTo(0, 9),
  ]);
});

it('drops the observation and height of a measured vertex moved by hand', () => {
  const line = moveVertex(createLine(MEASURED), FIRST, {position: [5, 5]});
  expect(getVertex(line, FIRST)).toEqual({position: [5, 5]});
});

it('keeps the design height of a vertex moved by hand', () => {
  const line = moveVertex(createLine({position: [0, 0, 100]}), FIRST, {
    position: [5, 5],
  });
  expect(getVertex(line, FIRST).position).toEqual([5, 5, 100]);
});

it('stores a cleared height as missing, not as 0', () => {
  const line = setVertexHeight(createLine(MEASURED), FIRST, null);
  expect(getVertex(line, FIRST).position).toEqual([2, 0]);
});

it('removes a part with its last vertex', () => {
  const shape = {
    paths: [{vertices: [{position: [0, 0]}]}, {vertices: [MEASURED]}],
  };
  expect(deleteVertex(shape, FIRST).paths).toEqual([{vertices: [MEASURED]}]);
});
