import type {Ring, Vertex} from './RecordProjector';

function getSegmentLength(line: Ring, index: number): number {
  return Math.hypot(
    line[index][0] - line[index - 1][0],
    line[index][1] - line[index - 1][1],
  );
}

/** Returns the point half-way along the piece with the most vertices. */
function findLineMiddle(pieces: Ring[]): Vertex {
  const line = pieces.reduce((longest, piece) =>
    piece.length > longest.length ? piece : longest,
  );
  let remainingLength = 0;
  for (let index = 1; index < line.length; index++) {
    remainingLength += getSegmentLength(line, index) / 2;
  }
  for (let index = 1; index < line.length; index++) {
    const length = getSegmentLength(line, index);
    if (length > remainingLength) {
      const [fromX, fromY] = line[index - 1];
      const fraction = remainingLength / length;
      return [
        fromX + (line[index][0] - fromX) * fraction,
        fromY + (line[index][1] - fromY) * fraction,
      ];
    }
    remainingLength -= length;
  }
  return line[0];
}

/** Returns the middle of the widest interior span at half the polygon's height, which is never in a hole. */
function findInteriorPoint(rings: Ring[]): Vertex {
  let minY = Infinity;
  let maxY = -Infinity;
  for (const vertex of rings[0]) {
    minY = Math.min(minY, vertex[1]);
    maxY = Math.max(maxY, vertex[1]);
  }
  const y = (minY + maxY) / 2;
  const crossings: number[] = [];
  for (const ring of rings) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      if (from[1] > y !== to[1] > y) {
        crossings.push(
          from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1]),
        );
      }
      from = to;
    }
  }
  crossings.sort((first, second) => first - second);
  let anchor = rings[0][0];
  let widestSpan = 0;
  for (let index = 1; index < crossings.length; index += 2) {
    const span = crossings[index] - crossings[index - 1];
    if (span > widestSpan) {
      widestSpan = span;
      anchor = [crossings[index] - span / 2, y];
    }
  }
  return anchor;
}

/** `rings` must not be empty. */
export function findLabelAnchor(rings: Ring[], isPolygon: boolean): Vertex {
  return isPolygon ? findInteriorPoint(rings) : findLineMiddle(rings);
}
