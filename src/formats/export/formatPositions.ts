import type {Position} from '@/models/geometry';

/** Returns `x,y` or `x,y,z` for each position, with `separator` between them. */
export function formatPositions(
  positions: Position[],
  separator: string,
): string {
  // JSON.stringify prints numbers natively, without a call per vertex.
  return JSON.stringify(positions).slice(2, -2).replaceAll('],[', separator);
}
