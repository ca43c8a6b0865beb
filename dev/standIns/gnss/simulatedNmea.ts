import {getEgm96UndulationM} from '@/geodesy/geoid/egm96';
import {formatSentence} from '@/gnss/nmea/framing';
import type {Constellation, FixQuality, Satellite} from '@/models/fix';

export const SIMULATED_POLE_HEIGHT_M = 2;

export interface GroundPosition {
  lon: number;
  lat: number;
  /** Of the ground, above sea level. */
  heightM: number;
}

export interface SimulatedEpoch extends GroundPosition {
  timestamp: number;
  quality: FixQuality;
}

export const QUALITY_PROFILES = {
  none: {ggaCode: 0, rmcMode: 'N', sigmaM: 50, hdop: 99.9},
  single: {ggaCode: 1, rmcMode: 'A', sigmaM: 1.3, hdop: 1.1},
  dgps: {ggaCode: 2, rmcMode: 'D', sigmaM: 0.4, hdop: 0.9},
  float: {ggaCode: 5, rmcMode: 'F', sigmaM: 0.15, hdop: 0.7},
  fixed: {ggaCode: 4, rmcMode: 'R', sigmaM: 0.01, hdop: 0.6},
};

const SYSTEMS: {
  constellation: Constellation;
  talker: string;
  prns: number[];
}[] = [
  {constellation: 'GPS', talker: 'GP', prns: [2, 10, 11, 23, 24, 27, 32]},
  {constellation: 'GLONASS', talker: 'GL', prns: [3, 9, 13, 18, 22, 24]},
  {constellation: 'Galileo', talker: 'GA', prns: [5, 12, 21, 26, 29, 33]},
  {constellation: 'BeiDou', talker: 'GB', prns: [6, 13, 14, 27, 30, 41]},
];

const GOLDEN_ANGLE_DEG = 137.5;

/** Spread evenly over the sky. The fourth of each constellation is weak and unused. */
export const SIMULATED_SATELLITES: Satellite[] = SYSTEMS.flatMap(
  ({constellation, prns}, systemIndex) =>
    prns.map((prn, index) => {
      const spiralIndex = index * SYSTEMS.length + systemIndex;
      const elevationDeg = Math.round(90 - 16 * Math.sqrt(spiralIndex + 0.6));
      const used = index !== 3;
      return {
        constellation,
        prn,
        elevationDeg,
        azimuthDeg: Math.round(spiralIndex * GOLDEN_ANGLE_DEG) % 360,
        snr: used
          ? Math.round(33 + elevationDeg / 6 + (prn % 4))
          : 22 + (prn % 6),
        used,
      };
    }),
);

function formatAngle(angleDeg: number, degreeDigitCount: number): string {
  const totalMinutes = Number((Math.abs(angleDeg) * 60).toFixed(8));
  const degrees = String(Math.floor(totalMinutes / 60));
  const minutes = (totalMinutes % 60).toFixed(8).padStart(11, '0');
  return degrees.padStart(degreeDigitCount, '0') + minutes;
}

function getNmeaNumber({constellation, prn}: Satellite): number {
  return constellation === 'GLONASS' ? prn + 64 : prn;
}

function listSatelliteBodies(hdop: number): string[] {
  return SYSTEMS.flatMap(({constellation, talker}, systemIndex) => {
    const satellites = SIMULATED_SATELLITES.filter(
      satellite => satellite.constellation === constellation,
    );
    const usedNumbers = satellites.filter(({used}) => used).map(getNmeaNumber);
    const slots = Array.from({length: 12}, (_, index) => usedNumbers[index]);
    const blocks = satellites.map(satellite => [
      getNmeaNumber(satellite),
      satellite.elevationDeg,
      satellite.azimuthDeg,
      satellite.snr,
    ]);
    const pages = [blocks.slice(0, 4), blocks.slice(4)];
    return [
      `GNGSA,A,3,${slots},1.2,${hdop},1.0,${systemIndex + 1}`,
      ...[1, 6].flatMap(signalId =>
        pages.map(
          (page, index) =>
            `${talker}GSV,2,${index + 1},${blocks.length},${page},${signalId}`,
        ),
      ),
    ];
  });
}

/** One epoch of a dual-band NMEA 4.11 receiver on a 2 m pole. */
export function createEpochText(epoch: SimulatedEpoch): string {
  const {lon, lat, quality} = epoch;
  const {ggaCode, rmcMode, sigmaM, hdop} = QUALITY_PROFILES[quality];
  const isoText = new Date(epoch.timestamp).toISOString();
  const time = isoText.slice(11, 23).replace(/:/g, '');
  const date = isoText.slice(2, 10).split('-').reverse().join('');
  const hasFix = quality !== 'none';
  const coordinates = hasFix
    ? `${formatAngle(lat, 2)},${lat < 0 ? 'S' : 'N'},${formatAngle(lon, 3)},${lon < 0 ? 'W' : 'E'}`
    : ',,,';
  const altitude = (epoch.heightM + SIMULATED_POLE_HEIGHT_M).toFixed(4);
  const separation = getEgm96UndulationM(lon, lat).toFixed(3);
  const correction = ggaCode > 1 ? '1.0,0001' : ',';
  return [
    `GNRMC,${time},${hasFix ? 'A' : 'V'},${coordinates},0.0,,${date},,,${rmcMode},V`,
    `GNVTG,,T,,M,0.0,N,0.0,K,${rmcMode}`,
    `GNGGA,${time},${coordinates},${ggaCode},12,${hdop},${altitude},M,${separation},M,${correction}`,
    ...listSatelliteBodies(hdop),
    `GNGST,${time},1.0,,,,${sigmaM},${sigmaM},${(sigmaM * 2.1).toFixed(3)}`,
  ]
    .map(body => `${formatSentence(body)}\r\n`)
    .join('');
}
