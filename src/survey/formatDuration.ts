/** Returns `m:ss`, or `h:mm:ss` from one hour on. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  const minuteCount = Math.floor(secondCount / 60);
  const padField = (count: number) => String(count % 60).padStart(2, '0');
  return minuteCount < 60
    ? `${minuteCount}:${padField(secondCount)}`
    : `${Math.floor(minuteCount / 60)}:${padField(minuteCount)}:${padField(secondCount)}`;
}
