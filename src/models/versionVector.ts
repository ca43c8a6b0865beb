/** The counter of the latest known edit by each device, by device ID. */
export type VersionVector = Record<string, number>;

/** True when `vector` knows every edit that `other` knows. */
export function includesVersion(
  vector: VersionVector = {},
  other: VersionVector = {},
): boolean {
  return Object.entries(other).every(
    ([deviceId, counter]) => counter <= (vector[deviceId] ?? 0),
  );
}

export function joinVersions(
  first: VersionVector = {},
  second: VersionVector = {},
): VersionVector {
  const deviceIds = Object.keys({...first, ...second}).sort();
  return Object.fromEntries(
    deviceIds.map(deviceId => [
      deviceId,
      Math.max(first[deviceId] ?? 0, second[deviceId] ?? 0),
    ]),
  );
}
