export function sumByteCounts(items: {byteCount: number}[]): number {
  return items.reduce((total, item) => total + item.byteCount, 0);
}
