import {createNoise2D} from 'simplex-noise';

import type {TileAddress} from '@/tiles/tileGrid';
import {TILE_SIZE} from '@/tiles/tileGrid';

/** Fields are sampled this many pixels apart and interpolated. */
const GRID_STEP = 4;
const GRID_SIZE = TILE_SIZE / GRID_STEP + 1;

/** Chosen so that the sample project has gentle slopes, forest and a stream. */
const SEEDS = {height: 28, forest: 21, stream: 15, road: 4};

export function hashIntegers(first: number, second: number): number {
  const mixed = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second, 0x165667b1);
  const spread = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return ((spread ^ (spread >>> 13)) >>> 0) / 2 ** 32;
}

let randomIndex = 0;
export const sampleNoise = createNoise2D(() => hashIntegers(randomIndex++, 7));

function clampFraction(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/** A smooth function of the world position, so it continues across tiles. */
export class Field {
  private readonly samples = new Float64Array(GRID_SIZE * GRID_SIZE);
  /** The value and its change per pixel at the last `moveTo`. */
  value = 0;
  private slopeX = 0;
  private slopeY = 0;

  constructor(
    {z, x, y}: TileAddress,
    getValue: (worldX: number, worldY: number) => number,
  ) {
    const tileSize = 2 ** -z;
    const toWorld = (tileIndex: number, gridIndex: number) =>
      (tileIndex + gridIndex / (GRID_SIZE - 1)) * tileSize;
    for (let row = 0; row < GRID_SIZE; row++) {
      for (let column = 0; column < GRID_SIZE; column++) {
        this.samples[row * GRID_SIZE + column] = getValue(
          toWorld(x, column),
          toWorld(y, row),
        );
      }
    }
  }

  moveTo(pixelX: number, pixelY: number): void {
    const gridX = (pixelX + 0.5) / GRID_STEP;
    const gridY = (pixelY + 0.5) / GRID_STEP;
    const index = (gridY | 0) * GRID_SIZE + (gridX | 0);
    const u = gridX - (gridX | 0);
    const v = gridY - (gridY | 0);
    const {samples} = this;
    const topStep = samples[index + 1] - samples[index];
    const bottomStep =
      samples[index + GRID_SIZE + 1] - samples[index + GRID_SIZE];
    const top = samples[index] + topStep * u;
    const bottom = samples[index + GRID_SIZE] + bottomStep * u;
    this.value = top + (bottom - top) * v;
    this.slopeX = (topStep + (bottomStep - topStep) * v) / GRID_STEP;
    this.slopeY = (bottom - top) / GRID_STEP;
  }

  /** Returns the signed distance in pixels to where the field equals `level`. */
  private getDistanceTo(level: number): number {
    const slope = Math.sqrt(
      this.slopeX * this.slopeX + this.slopeY * this.slopeY,
    );
    return (this.value - level) / (slope + 1e-30);
  }

  /** Returns how much of the pixel is above `level`. */
  getAreaCoverage(level: number): number {
    return clampFraction(0.5 + this.getDistanceTo(level));
  }

  /** Returns how much of the pixel a line of `widthPx` along `level` covers. */
  getLineCoverage(level: number, widthPx: number): number {
    const distancePx = Math.abs(this.getDistanceTo(level));
    return Math.min(widthPx, clampFraction(widthPx / 2 + 0.5 - distancePx));
  }
}

/** Octave `n` has features the size of a tile of zoom `n`. Octaves finer than `zoom` can show are left out. */
function createOctaveSum(
  seed: number,
  zoom: number,
  [firstOctave, lastOctave]: [number, number],
  getAmplitude: (octave: number) => number,
): (x: number, y: number) => number {
  const octaves: {frequency: number; amplitude: number; offset: number}[] = [];
  for (
    let octave = Math.max(0, firstOctave);
    octave <= Math.min(lastOctave, zoom + 4);
    octave++
  ) {
    const offset = seed * 31.7 + octave * 11.3;
    octaves.push({
      frequency: 2 ** octave,
      amplitude: getAmplitude(octave),
      offset,
    });
  }
  return (x, y) => {
    let sum = 0;
    for (const {frequency, amplitude, offset} of octaves) {
      sum +=
        amplitude * sampleNoise(x * frequency + offset, y * frequency - offset);
    }
    return sum;
  };
}

export interface Terrain {
  /** In units that give one contour about every 15 pixels at zoom 16. */
  height: Field;
  /** Light from the north-west, around 0. */
  shade: Field;
  /** Positive in forest. */
  forest: Field;
  /** Streams and roads follow the zero lines of these. */
  stream: Field;
  road: Field;
}

export function createTerrain(tile: TileAddress): Terrain {
  const {z} = tile;
  const getHeight = createOctaveSum(
    SEEDS.height,
    z,
    [12, 19],
    n => 2.6 * 0.43 ** (n - 16) * Math.min(1, 0.6 ** (15 - n)),
  );
  const getRelief = createOctaveSum(
    SEEDS.height,
    z,
    [z - 1, Math.min(z + 4, 20)],
    n => 0.44 ** (n - z),
  );
  const lightStep = 2 ** -z / TILE_SIZE;
  return {
    height: new Field(tile, getHeight),
    shade: new Field(
      tile,
      (x, y) =>
        (getRelief(x + lightStep, y + lightStep) - getRelief(x, y)) * 22,
    ),
    forest: new Field(
      tile,
      createOctaveSum(SEEDS.forest, z, [Math.min(z + 1, 13), 23], n =>
        n <= 16 ? 0.85 ** (16 - Math.max(n, 13)) : 0.52 ** (n - 16),
      ),
    ),
    stream: new Field(
      tile,
      createOctaveSum(SEEDS.stream, z, [14, 20], n =>
        n === 14 ? 1 : 0.5 * 0.46 ** (n - 14),
      ),
    ),
    road: new Field(
      tile,
      createOctaveSum(SEEDS.road, z, [13, 16], n => 0.3 ** (n - 13)),
    ),
  };
}
