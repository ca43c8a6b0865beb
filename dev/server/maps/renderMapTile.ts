import type {SkImage} from '@shopify/react-native-skia';

import type {SkiaApi} from '@/services/GraphicsService';
import {
  CLIP_INTERSECT,
  FORMAT_JPEG,
  STYLE_STROKE,
} from '@/services/skiaConstants';
import type {TileAddress} from '@/tiles/tileGrid';
import {TILE_SIZE} from '@/tiles/tileGrid';
import {encodeImage, renderImage} from '@/tiles/warpImages';

import {listCountryRings} from './coastlines';
import {createPixelImage} from './createPixelImage';
import type {MapStyle, MapStyleName} from './mapStyles';
import {MAP_STYLES} from './mapStyles';
import {createTerrain} from './terrain';

function renderLand(
  skia: SkiaApi,
  style: MapStyle,
  tile: TileAddress,
): SkImage {
  const terrain = createTerrain(tile);
  const fields = Object.values(terrain);
  const paintPixel = style.createPainter(terrain, tile);
  const color: [number, number, number] = [0.5, 0.5, 0.5];
  return createPixelImage(skia, TILE_SIZE, TILE_SIZE, (x, y) => {
    for (const field of fields) {
      field.moveTo(x, y);
    }
    paintPixel(color, x, y);
    return color;
  });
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
    canvas.clipPath(outlines, CLIP_INTERSECT, true);
    canvas.drawImage(land, 0, 0);
    canvas.restore();
    const paint = skia.Paint();
    paint.setAntiAlias(true);
    paint.setStyle(STYLE_STROKE);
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
  const image = renderTile(skia, MAP_STYLES[styleName], tile);
  return encodeImage(image, FORMAT_JPEG, 92);
}
