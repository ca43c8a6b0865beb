import type {
  AlphaType,
  ClipOp,
  ColorType,
  PaintStyle,
  SkImage,
} from '@shopify/react-native-skia';
import {LRUCache} from 'lru-cache';

import type {SkiaApi} from '@/services/GraphicsService';
import type {TileAddress} from '@/tiles/tileGrid';
import {TILE_SIZE} from '@/tiles/tileGrid';
import {encodeImage, JPEG_FORMAT, renderImage} from '@/tiles/warpImages';

import {listCountryRings} from './coastlines';
import type {MapStyle, MapStyleName} from './mapStyles';
import {MAP_STYLES} from './mapStyles';
import {createTerrain} from './terrain';

const OPAQUE: AlphaType.Opaque = 1;
const RGBA: ColorType.RGBA_8888 = 4;
const INTERSECT: ClipOp.Intersect = 1;
const STROKE: PaintStyle.Stroke = 1;

const renderedTiles = new LRUCache<string, Uint8Array>({max: 4000});

function renderLand(
  skia: SkiaApi,
  style: MapStyle,
  tile: TileAddress,
): SkImage {
  const terrain = createTerrain(tile);
  const fields = Object.values(terrain);
  const paintPixel = style.createPainter(terrain, tile);
  const size = TILE_SIZE;
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  const color: [number, number, number] = [0.5, 0.5, 0.5];
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      for (const field of fields) {
        field.moveTo(x, y);
      }
      paintPixel(color, x, y);
      const offset = (y * size + x) * 4;
      pixels[offset] = color[0];
      pixels[offset + 1] = color[1];
      pixels[offset + 2] = color[2];
    }
  }
  return skia.Image.MakeImage(
    {width: TILE_SIZE, height: TILE_SIZE, alphaType: OPAQUE, colorType: RGBA},
    skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    TILE_SIZE * 4,
  )!;
}

function renderTile(
  skia: SkiaApi,
  style: MapStyle,
  tile: TileAddress,
): SkImage {
  const rings = listCountryRings(tile);
  return renderImage(skia, TILE_SIZE, TILE_SIZE, canvas => {
    canvas.clear(skia.Color(style.seaColor));
    if (rings.length === 0) {
      return;
    }
    const outlines = skia.Path.MakeFromSVGString(
      rings.map(ring => `M${ring.join(' ')}Z`).join(''),
    )!;
    const land = renderLand(skia, style, tile);
    canvas.save();
    canvas.clipPath(outlines, INTERSECT, true);
    canvas.drawImage(land, 0, 0);
    canvas.restore();
    const paint = skia.Paint();
    paint.setAntiAlias(true);
    paint.setStyle(STROKE);
    paint.setStrokeWidth(0.7);
    paint.setColor(skia.Color(style.borderColor));
    canvas.drawPath(outlines, paint);
    [paint, land, outlines].forEach(object => object.dispose());
  });
}

/** Returns a JPEG of invented terrain inside the real coastlines and borders. */
export function renderMapTile(
  skia: SkiaApi,
  styleName: MapStyleName,
  tile: TileAddress,
): Uint8Array {
  const key = `${styleName}/${tile.z}/${tile.x}/${tile.y}`;
  const bytes =
    renderedTiles.get(key) ??
    encodeImage(renderTile(skia, MAP_STYLES[styleName], tile), JPEG_FORMAT, 92);
  renderedTiles.set(key, bytes);
  return bytes;
}
