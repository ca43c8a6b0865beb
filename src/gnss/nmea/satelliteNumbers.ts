import type {Constellation, Satellite} from '@/models/fix';

export type SatelliteId = Pick<Satellite, 'constellation' | 'prn'>;

const CONSTELLATIONS_BY_TALKER: Partial<Record<string, Constellation>> = {
  GL: 'GLONASS',
  GA: 'Galileo',
  GB: 'BeiDou',
  BD: 'BeiDou',
  GQ: 'QZSS',
  QZ: 'QZSS',
  GI: 'NavIC',
};

/** System 1 and the GP talker are absent: they cover SBAS and QZSS as well as GPS. */
const CONSTELLATIONS_BY_SYSTEM_ID: Partial<Record<string, Constellation>> = {
  2: 'GLONASS',
  3: 'Galileo',
  4: 'BeiDou',
  5: 'QZSS',
  6: 'NavIC',
};

/** The first and last NMEA number, the constellation, and the PRN of the first number. */
const NUMBER_RANGES: [number, number, Constellation, number][] = [
  [1, 32, 'GPS', 1],
  [33, 64, 'SBAS', 120],
  [65, 96, 'GLONASS', 1],
  // Trimble's numbers for Galileo overlap the SBAS PRNs from 120.
  [101, 119, 'Galileo', 1],
  [120, 158, 'SBAS', 120],
  [193, 202, 'QZSS', 1],
  [201, 264, 'BeiDou', 1],
  [301, 336, 'Galileo', 1],
  [401, 464, 'BeiDou', 1],
];

/** Returns null where only the satellite's number tells its constellation. */
export function findDeclaredConstellation(
  talker: string,
  systemId: string | undefined,
): Constellation | null {
  return (
    CONSTELLATIONS_BY_TALKER[talker] ??
    CONSTELLATIONS_BY_SYSTEM_ID[systemId ?? ''] ??
    // Quectel modules report BeiDou under their own talker.
    (talker === 'PQ' ? 'BeiDou' : null)
  );
}

/** Returns null for a number that no known constellation uses. */
export function identifySatellite(
  nmeaNumber: number,
  declaredConstellation: Constellation | null,
): SatelliteId | null {
  for (let index = 0; index < NUMBER_RANGES.length; index++) {
    const range = NUMBER_RANGES[index];
    const constellation = range[2];
    if (
      nmeaNumber >= range[0] &&
      nmeaNumber <= range[1] &&
      constellation === (declaredConstellation ?? constellation)
    ) {
      return {constellation, prn: nmeaNumber - range[0] + range[3]};
    }
  }
  return (
    declaredConstellation && {
      constellation: declaredConstellation,
      prn: nmeaNumber,
    }
  );
}

export function getSatelliteKey({constellation, prn}: SatelliteId): string {
  return `${constellation} ${prn}`;
}
