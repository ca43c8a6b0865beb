import fc from 'fast-check';

import type {Ring, Vertex} from './RecordProjector';
import {simplifyRing} from './simplifyRing';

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

function measureLineDistance(vertex: Vertex, line: Ring): number {
  return Math.min(
    ...line
      .slice(1)
      .map((end, index) => measureSegmentDistance(vertex, line[index], end)),
  );
}

it('keeps only the ends of a straight line', () => {
  const line = Array.from({length: 100}, (_, index): Vertex => [index, index]);
  expect(simplifyRing(line)).toEqual([
    [0, 0],
    [99, 99],
  ]);
});

it('keeps the turning point of a line that returns along itself', () => {
  const line = Array.from({length: 81}, (_, index): Vertex => [
    50 - Math.abs(50 - index),
    0,
  ]);
  expect(simplifyRing(line)).toContainEqual([50, 0]);
});

it('passes within 0.15 points of every vertex', () => {
  const step = fc.tuple(
    fc.integer({min: -5, max: 20}),
    fc.integer({min: -3, max: 3}),
  );
  fc.assert(
    fc.property(fc.array(step, {minLength: 40, maxLength: 80}), steps => {
      let x = 0;
      let y = 0;
      const line = steps.map(([stepX, stepY]): Vertex => [
        (x += stepX / 10),
        (y += stepY / 10),
      ]);
      const simplified = simplifyRing(line);
      return line.every(
        vertex => measureLineDistance(vertex, simplified) <= 0.15,
      );
    }),
    {seed: 1},
  );
});
