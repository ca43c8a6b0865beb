import type {TileAddress} from '@/tiles/tileGrid';
import {TILE_SIZE} from '@/tiles/tileGrid';

import type {Terrain} from './terrain';
import {hashIntegers, sampleNoise} from './terrain';

type Color = [number, number, number];

/** Sets `color` for a land pixel. The fields of the terrain are already at that pixel. */
type PixelPainter = (color: Color, pixelX: number, pixelY: number) => void;

export interface MapStyle {
  seaColor: string;
  borderColor: string;
  createPainter(terrain: Terrain, tile: TileAddress): PixelPainter;
}

const FOREST_THRESHOLD = 0.12;
const MIN_DETAIL_ZOOM = 13;

const PAPER: Color = [246, 243, 226];
const WOODLAND: Color = [205, 228, 184];
const CONTOUR: Color = [176, 136, 92];
const STREAM: Color = [122, 178, 220];
const ROAD_EDGE: Color = [160, 150, 135];
const ROAD: Color = [255, 252, 240];
const FARMLAND: Color = [132, 138, 84];
const CANOPY: Color = [42, 80, 46];
const DARK_WATER: Color = [40, 66, 68];
const GRAVEL: Color = [186, 178, 160];
const CROPS: Color[] = [
  [168, 148, 98],
  [128, 138, 78],
  [104, 128, 66],
  [152, 132, 90],
  [140, 146, 86],
  [178, 160, 112],
];

/** Moves `color` towards `target`, brightened by `gain`. */
function blendColor(
  color: Color,
  target: Color,
  fraction: number,
  gain = 1,
): void {
  color[0] += (target[0] * gain - color[0]) * fraction;
  color[1] += (target[1] * gain - color[1]) * fraction;
  color[2] += (target[2] * gain - color[2]) * fraction;
}

const topographicStyle: MapStyle = {
  seaColor: '#B5D6EA',
  borderColor: '#8496A3',
  createPainter({height, shade, forest, stream, road}, {z}) {
    const lineScale = 1.4 ** (z - 16);
    const contourInterval = 2 ** (15 - Math.min(z, 18));
    const forestOpacity = z >= MIN_DETAIL_ZOOM ? 1 : 0.7;
    return color => {
      const light = Math.min(1.03, 0.975 + shade.value * 0.11);
      const forestCoverage = forest.getAreaCoverage(FOREST_THRESHOLD);
      blendColor(color, PAPER, 1, light);
      blendColor(color, WOODLAND, forestCoverage * forestOpacity, light);
      if (z >= MIN_DETAIL_ZOOM) {
        const index = Math.round(height.value / contourInterval);
        const contourCoverage = height.getLineCoverage(
          index * contourInterval,
          index % 5 === 0 ? 1.4 : 0.75,
        );
        blendColor(color, CONTOUR, contourCoverage * 0.62);
        blendColor(color, STREAM, stream.getLineCoverage(0, 2.6 * lineScale));
        blendColor(
          color,
          ROAD_EDGE,
          road.getLineCoverage(0, 3.5 * lineScale + 1.4),
        );
        blendColor(color, ROAD, road.getLineCoverage(0, 3.5 * lineScale));
      }
    };
  },
};

/** `x` and `y` are in tiles of zoom 17. Fields are staggered strips, turned against the tile grid. */
function paintCrops(
  color: Color,
  x: number,
  y: number,
  hasFurrows: boolean,
): void {
  const across = (x * 0.94 + y * 0.34) * 1.6;
  const strip = Math.floor(across);
  const along = (y * 0.94 - x * 0.34) * (0.7 + hashIntegers(strip, 1));
  const hash = hashIntegers(strip, Math.floor(along));
  const furrowPhase = ((hash * 64) % 1 < 0.5 ? across : along) % 1;
  const furrow = hasFurrows ? Math.sin(furrowPhase * 130) * 0.035 : 0;
  blendColor(color, CROPS[Math.floor(hash * CROPS.length)], 1, 1 + furrow);
}

const satelliteStyle: MapStyle = {
  seaColor: '#15374F',
  borderColor: '#FFFFFF50',
  createPainter({shade, forest, stream, road}, {z, x, y}) {
    const lineScale = 1.4 ** (z - 16);
    const cropScale = 2 ** (17 - z) / TILE_SIZE;
    const crownFrequency = Math.min(0.4, cropScale * 56);
    const forestOpacity = z >= MIN_DETAIL_ZOOM ? 1 : 0.65;
    const [left, top] = [x * TILE_SIZE, y * TILE_SIZE];
    return (color, pixelX, pixelY) => {
      const globalX = left + pixelX;
      const globalY = top + pixelY;
      const forestCoverage = forest.getAreaCoverage(FOREST_THRESHOLD);
      if (z >= MIN_DETAIL_ZOOM - 1) {
        paintCrops(color, globalX * cropScale, globalY * cropScale, z >= 17);
      } else {
        blendColor(color, FARMLAND, 1);
      }
      if (forestCoverage > 0) {
        const crown = sampleNoise(
          globalX * crownFrequency,
          globalY * crownFrequency,
        );
        const light = 1 + crown * 0.24 + shade.value * 0.25;
        blendColor(color, CANOPY, forestCoverage * forestOpacity, light);
      }
      if (z >= MIN_DETAIL_ZOOM) {
        blendColor(
          color,
          DARK_WATER,
          stream.getLineCoverage(0, 2.6 * lineScale),
        );
        blendColor(color, GRAVEL, road.getLineCoverage(0, 3 * lineScale));
      }
      const grain = (hashIntegers(globalX, globalY) - 0.5) * 0.09;
      blendColor(color, color, 1, 1 + grain + shade.value * 0.12);
    };
  },
};

export const MAP_STYLES = {
  topographic: topographicStyle,
  satellite: satelliteStyle,
};

export type MapStyleName = keyof typeof MAP_STYLES;
