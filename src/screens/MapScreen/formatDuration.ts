/** Returns `h:mm:ss`. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  const pad = (value: number) => String(value % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 3600)}:${pad(Math.floor(secondCount / 60))}:${pad(secondCount)}`;
}
