import type {VertexSequence} from '@/models/wkbView';

function isClockwise({view, start, end, stride}: VertexSequence): boolean {
  // Offsets from the first vertex keep the sum exact for a small ring far from the origin.
  const baseY = view.getFloat64(start + 8, true);
  let previousX = view.getFloat64(start, true);
  let previousY = 0;
  let doubledArea = 0;
  for (let offset = start + stride; offset < end; offset += stride) {
    const x = view.getFloat64(offset, true);
    const y = view.getFloat64(offset + 8, true) - baseY;
    doubledArea += (x - previousX) * (y + previousY);
    previousX = x;
    previousY = y;
  }
  return doubledArea > 0;
}

function reverseVertices({view, start, end, stride}: VertexSequence): void {
  for (
    let front = start, back = end - stride;
    front < back;
    front += stride, back -= stride
  ) {
    for (let axisOffset = 0; axisOffset < stride; axisOffset += 8) {
      const value = view.getFloat64(front + axisOffset, true);
      view.setFloat64(
        front + axisOffset,
        view.getFloat64(back + axisOffset, true),
        true,
      );
      view.setFloat64(back + axisOffset, value, true);
    }
  }
}

/** Winds a polygon's outer ring in `outerDirection` and its holes the other way, in place. */
export function orientRings(
  rings: VertexSequence[],
  outerDirection: 'clockwise' | 'counterClockwise',
): void {
  for (let index = 0; index < rings.length; index++) {
    const shouldBeClockwise =
      (index === 0) === (outerDirection === 'clockwise');
    if (isClockwise(rings[index]) !== shouldBeClockwise) {
      reverseVertices(rings[index]);
    }
  }
}
