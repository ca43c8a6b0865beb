import {readFileSync} from 'node:fs';

import {createNodeGraphics} from '../../../dev/node/nodeGraphics';
import {fonts} from '@/constants/theme';

import type {Annotation} from './annotations';
import {flattenAnnotations} from './annotations';

const WIDTH = 1600;
const HEIGHT = 1200;

/** Annotates a grey photo, and returns the decoded copy. */
async function annotatePhoto(annotations: Annotation[]) {
  const graphics = createNodeGraphics();
  const skia = await graphics.loadSkia();
  const surface = skia.Surface.Make(WIDTH, HEIGHT)!;
  surface.getCanvas().clear(skia.Color('#808080'));
  const fontProvider = skia.TypefaceFontProvider.Make();
  const fontData = skia.Data.fromBytes(
    readFileSync(`src/assets/fonts/${fonts.bold}.otf`),
  );
  fontProvider.registerFont(
    skia.Typeface.MakeFreeTypeFaceFromData(fontData)!,
    fonts.bold,
  );
  const bytes = await flattenAnnotations(
    graphics,
    {skia, fontProvider, image: surface.makeImageSnapshot()},
    annotations,
  );
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes))!;
  const pixels = image.readPixels()!;
  const getRed = (x: number, y: number) => pixels[(y * WIDTH + x) * 4];
  return {image, getRed};
}

it("keeps the photo's full resolution", async () => {
  const {image} = await annotatePhoto([]);
  expect([image.width(), image.height()]).toEqual([WIDTH, HEIGHT]);
});

it('draws a stroke at its position in the photo and nowhere else', async () => {
  const points = [
    {x: 100, y: 900},
    {x: 1500, y: 900},
  ];
  const {getRed} = await annotatePhoto([
    {color: 'red', width: 'thick', points},
  ]);
  expect(getRed(800, 900)).toBeGreaterThan(240);
  expect(getRed(800, 800)).toBe(128);
});

it('moves text that is placed on the edge inside the photo', async () => {
  const {getRed} = await annotatePhoto([
    {color: 'white', width: 'thick', text: 'Rot', center: {x: WIDTH, y: 600}},
  ]);
  const row = Array.from({length: WIDTH}, (_, x) => getRed(x, 600));
  const whiteColumns = row.flatMap((red, x) => (red > 240 ? x : []));
  expect(whiteColumns[0]).toBeLessThan(WIDTH - 150);
  expect(whiteColumns.at(-1)).toBeLessThan(WIDTH - 20);
});
