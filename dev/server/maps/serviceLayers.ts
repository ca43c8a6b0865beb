import {hashIntegers} from './terrain';

const QUADRANT_COLORS = {
  northWest: [255, 0, 0, 255],
  northEast: [0, 255, 0, 255],
  southWest: [0, 0, 255, 255],
  southEast: [255, 255, 0, 255],
};

/** Where the four quadrants of the `zones` layer meet, near the sample project. */
export const ZONE_CORNER = [14.75, 50.59];

const TRANSPARENT = [0, 0, 0, 0];
const PARCEL_LINE = [194, 35, 127, 255];
const PARCELS_PER_DEGREE = 1400;

interface ServiceLayer {
  title: string;
  crs: string;
  /** Returns RGBA. Without it, GetMap answers with an exception. */
  getColor?: (
    longitudeDeg: number,
    latitudeDeg: number,
    pixelSizeDeg: number,
  ) => number[];
}

function getParcelColor(
  longitudeDeg: number,
  latitudeDeg: number,
  pixelSizeDeg: number,
): number[] {
  const across = (longitudeDeg * 0.6 + latitudeDeg * 0.34) * PARCELS_PER_DEGREE;
  const along =
    (latitudeDeg * 0.94 - longitudeDeg * 0.22) * PARCELS_PER_DEGREE * 0.6 +
    hashIntegers(Math.floor(across), 0);
  const lineWidth = pixelSizeDeg * PARCELS_PER_DEGREE * 0.8;
  const isOnLine =
    across - Math.floor(across) < lineWidth ||
    along - Math.floor(along) < lineWidth * 0.6;
  return isOnLine && lineWidth < 0.2 ? PARCEL_LINE : TRANSPARENT;
}

function getZoneColor(longitudeDeg: number, latitudeDeg: number): number[] {
  const {northWest, northEast, southWest, southEast} = QUADRANT_COLORS;
  const [west, east] =
    latitudeDeg > ZONE_CORNER[1]
      ? [northWest, northEast]
      : [southWest, southEast];
  return longitudeDeg < ZONE_CORNER[0] ? west : east;
}

export const SERVICE_LAYERS: Record<string, ServiceLayer> = {
  parcels: {
    title: 'Cadastral parcels',
    crs: 'EPSG:3857',
    getColor: getParcelColor,
  },
  zones: {title: 'Survey zones', crs: 'EPSG:4326', getColor: getZoneColor},
  pipelines: {title: 'Pipelines', crs: 'EPSG:3857'},
  geology: {title: 'Bedrock geology', crs: 'EPSG:27700'},
};
