import type {Converter} from 'proj4';
import proj4 from 'proj4';

import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {wrapLongitude} from './measurement';

/** The `zone` of the two polar stereographic (UPS) grids. */
export const UPS_ZONE = 0;

export interface UtmZone {
  /** From 1 to 60, or `UPS_ZONE`. */
  zone: number;
  isNorth: boolean;
}

export interface UtmCoordinates extends UtmZone {
  eastingM: number;
  northingM: number;
}

const converters = new Map<string, Converter>();

export function getUtmZone([longitudeDeg, lat]: Position): UtmZone {
  const lon = wrapLongitude(longitudeDeg);
  const isNorth = lat >= 0;
  if (lat >= 84 || lat < -80) {
    return {zone: UPS_ZONE, isNorth};
  }
  const isSouthwestNorway = lat >= 56 && lat < 64 && lon >= 3 && lon < 12;
  if (isSouthwestNorway) {
    return {zone: 32, isNorth};
  }
  const isSvalbard = lat >= 72 && lon >= 0 && lon < 42;
  if (isSvalbard) {
    return {zone: 31 + 2 * Math.floor((lon + 3) / 12), isNorth};
  }
  return {zone: (Math.floor((lon + 180) / 6) % 60) + 1, isNorth};
}

/** "33N", or only the hemisphere for UPS. */
export function formatUtmZone({zone, isNorth}: UtmZone): string {
  return `${zone === UPS_ZONE ? '' : zone}${isNorth ? 'N' : 'S'}`;
}

export function getUtmSystem({zone, isNorth}: UtmZone): CoordinateSystem {
  const isUps = zone === UPS_ZONE;
  const projection = isUps
    ? `+proj=stere +lat_0=${isNorth ? 90 : -90} +lon_0=0 +k=0.994 +x_0=2000000 +y_0=2000000`
    : `+proj=utm +zone=${zone}${isNorth ? '' : ' +south'}`;
  return {
    code: `EPSG:${(isNorth ? 32600 : 32700) + (isUps ? 61 : zone)}`,
    name: `WGS 84 / ${isUps ? 'UPS' : 'UTM zone'} ${formatUtmZone({zone, isNorth})}`,
    definition: `${projection} +ellps=WGS84 +units=m +towgs84=0,0,0`,
    datumCode: 4326,
  };
}

function getConverter(zone: UtmZone): Converter {
  const key = formatUtmZone(zone);
  const converter = converters.get(key) ?? proj4(getUtmSystem(zone).definition);
  converters.set(key, converter);
  return converter;
}

export function convertToUtm(
  position: Position,
  zone = getUtmZone(position),
): UtmCoordinates {
  const [eastingM, northingM] = getConverter(zone).forward([
    position[0],
    position[1],
  ]);
  return {zone: zone.zone, isNorth: zone.isNorth, eastingM, northingM};
}

export function convertFromUtm(coordinates: UtmCoordinates): Position {
  return getConverter(coordinates).inverse([
    coordinates.eastingM,
    coordinates.northingM,
  ]);
}
