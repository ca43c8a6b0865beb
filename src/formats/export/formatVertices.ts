import type {VertexSequence} from '@/models/wkbView';
import {XYZ_BYTE_COUNT} from '@/models/wkbView';

/** Returns `x,y` or `x,y,z` for each vertex, with `separator` between them. */
export function formatVertices(
  {view, start, end, stride}: VertexSequence,
  separator: string,
  includesHeights = true,
): string {
  // JSON.stringify prints one flat array of numbers faster than a loop does. It prints NaN as null, which ends a vertex.
  const hasZ = includesHeights && stride === XYZ_BYTE_COUNT;
  const values: number[] = [];
  for (let offset = start; offset < end; offset += stride) {
    const x = view.getFloat64(offset, true);
    const y = view.getFloat64(offset + 8, true);
    const z = hasZ ? view.getFloat64(offset + 16, true) : NaN;
    values.push(x, y, z);
    if (hasZ && !Number.isNaN(z)) {
      values.push(NaN);
    }
  }
  return JSON.stringify(values)
    .slice('['.length, -',null]'.length)
    .replaceAll(',null,', separator);
}
