import fc from 'fast-check';

import {encodePartRecords} from '@/models/encodePartRecords';
import {runSteps} from '@/models/steps';

import {
  createTestViewport,
  getPositionAt,
} from '../../../dev/testing/mapImages';
import {createFrame} from './frame';
import type {Ring, Vertex} from './RecordProjector';
import {RecordProjector} from './RecordProjector';

const VIEWPORT = createTestViewport(12);
const TOLERANCE = {distancePt: 1, areaPt2: 0.15};

/** Takes and returns screen coordinates. */
function projectLine(line: Ring): Ring[] {
  const coordinates = line.map(([x, y]) => getPositionAt(VIEWPORT, x, y));
  const [{words}] = runSteps(
    encodePartRecords({type: 'LineString', coordinates}),
  );
  return new RecordProjector(createFrame(VIEWPORT, 0), TOLERANCE).projectLine(
    words,
    0,
  );
}

function roundVertices(pieces: Ring[]): number[][][] {
  return pieces.map(piece => piece.map(vertex => vertex.map(Math.round)));
}

function measureSegmentDistance(
  [x, y]: Vertex,
  [startX, startY]: Vertex,
  [endX, endY]: Vertex,
): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection =
    ((x - startX) * deltaX + (y - startY) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(
    x - startX - fraction * deltaX,
    y - startY - fraction * deltaY,
  );
}

it('keeps only the ends of a straight line', () => {
  const line = Array.from({length: 90}, (_, index): Vertex => [
    10 + 2 * index,
    50,
  ]);
  expect(roundVertices(projectLine(line))).toEqual([
    [
      [10, 50],
      [188, 50],
    ],
  ]);
});

it('keeps the turning point of a line that returns along itself', () => {
  const line: Ring = [
    [10, 50],
    [150, 50],
    [80, 50],
  ];
  expect(roundVertices(projectLine(line))).toEqual([line]);
});

it('cuts a line that leaves the frame and returns', () => {
  const line: Ring = [
    [100, 50],
    [900, 50],
    [950, 100],
    [900, 150],
    [100, 150],
  ];
  // The frame is 200 points wide, and is clipped 12 points beyond that.
  expect(roundVertices(projectLine(line))).toEqual([
    [
      [100, 50],
      [212, 50],
    ],
    [
      [212, 150],
      [100, 150],
    ],
  ]);
});

it('passes within 1.3 points of every vertex', () => {
  const step = fc.tuple(
    fc.integer({min: -5, max: 20}),
    fc.integer({min: -4, max: 4}),
  );
  fc.assert(
    fc.property(fc.array(step, {minLength: 40, maxLength: 80}), steps => {
      let x = 40;
      let y = 100;
      const line = steps.map(([stepX, stepY]): Vertex => [
        (x += stepX / 10),
        (y += stepY / 10),
      ]);
      const [projected] = projectLine(line);
      return line.every(vertex =>
        projected
          .slice(1)
          .some(
            (end, index) =>
              measureSegmentDistance(vertex, projected[index], end) <= 1.3,
          ),
      );
    }),
    {seed: 1},
  );
});
