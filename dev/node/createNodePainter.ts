import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {createPainter} from '@/map/rendering/createPainter';
import type {Painter} from '@/map/rendering/Painter';

import {createNodeGraphics} from './nodeGraphics';

const LABEL_FONT_PATH = join(
  __dirname,
  '../../src/assets/fonts/Pretendard-Bold.otf',
);

export async function createNodePainter(): Promise<Painter> {
  const skia = await createNodeGraphics().loadSkia();
  return createPainter(
    skia,
    skia.Data.fromBytes(readFileSync(LABEL_FONT_PATH)),
  );
}
