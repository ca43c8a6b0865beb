import type {
  SkCanvas,
  SkImage,
  SkPicture,
  SkPoint,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import {colors, fonts} from '@/constants/theme';
import {clamp} from '@/models/clamp';
import type {GraphicsService, SkiaApi} from '@/services/GraphicsService';
import {
  CAP_ROUND,
  FORMAT_JPEG,
  JOIN_ROUND,
  STYLE_STROKE,
} from '@/services/skiaConstants';
import {encodeImage, renderImage} from '@/tiles/warpImages';

export const PEN_COLORS = {
  red: '#FF2D20',
  yellow: '#FFD60A',
  green: '#30D158',
  blue: '#2E8BFF',
  white: colors.white,
  black: colors.black,
};

/** Sizes are fractions of the photo's shorter side, so they look the same at any resolution. */
export const PEN_WIDTHS = {
  thin: {stroke: 0.006, font: 0.04},
  medium: {stroke: 0.013, font: 0.06},
  thick: {stroke: 0.026, font: 0.09},
};

const JPEG_QUALITY = 92;
const TEXT_PADDING_EM = 0.3;

export interface Pen {
  color: keyof typeof PEN_COLORS;
  width: keyof typeof PEN_WIDTHS;
}

/** Points are in the photo's pixels. */
export type Annotation = Pen &
  ({points: SkPoint[]} | {text: string; center: SkPoint});

export interface AnnotationContext {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
  image: SkImage;
}

function getShorterSide(image: SkImage): number {
  return Math.min(image.width(), image.height());
}

function drawStroke(
  {skia, image}: AnnotationContext,
  canvas: SkCanvas,
  {color, width, points}: Pen & {points: SkPoint[]},
): void {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(PEN_COLORS[color]));
  paint.setStyle(STYLE_STROKE);
  paint.setStrokeCap(CAP_ROUND);
  paint.setStrokeJoin(JOIN_ROUND);
  paint.setStrokeWidth(PEN_WIDTHS[width].stroke * getShorterSide(image));
  // The first point is repeated, so that a tap leaves a dot.
  const path = skia.PathBuilder.Make()
    .addPoly([points[0], ...points], false)
    .build();
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}

/** The text stands on a plate, which keeps it readable on any photo, and is moved inside the edges. */
function drawText(
  {skia, fontProvider, image}: AnnotationContext,
  canvas: SkCanvas,
  {color, width, text, center}: Pen & {text: string; center: SkPoint},
): void {
  const fontSize = PEN_WIDTHS[width].font * getShorterSide(image);
  const padding = fontSize * TEXT_PADDING_EM;
  const paragraph = skia.ParagraphBuilder.Make({}, fontProvider)
    .pushStyle({
      color: skia.Color(PEN_COLORS[color]),
      fontFamilies: [fonts.bold],
      fontSize,
    })
    .addText(text)
    .build();
  paragraph.layout(image.width() - 2 * padding);
  const plateWidth = paragraph.getLongestLine() + 2 * padding;
  const plateHeight = paragraph.getHeight() + padding;
  const computePlateOffset = (middle: number, size: number, limit: number) =>
    clamp(middle - size / 2, 0, limit - size);
  const left = computePlateOffset(center.x, plateWidth, image.width());
  const top = computePlateOffset(center.y, plateHeight, image.height());
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color === 'black' ? colors.white : colors.black));
  paint.setAlphaf(0.75);
  const plate = skia.XYWHRect(left, top, plateWidth, plateHeight);
  canvas.drawRRect(skia.RRectXY(plate, padding, padding), paint);
  paragraph.paint(canvas, left + padding, top + padding / 2);
  paragraph.dispose();
  paint.dispose();
}

export function drawAnnotations(
  context: AnnotationContext,
  canvas: SkCanvas,
  annotations: Annotation[],
): void {
  for (const annotation of annotations) {
    if ('points' in annotation) {
      drawStroke(context, canvas, annotation);
    } else {
      drawText(context, canvas, annotation);
    }
  }
}

function encodeFlattenedPhoto(
  skia: SkiaApi,
  image: SkImage,
  drawing: SkPicture,
): Uint8Array {
  'worklet';
  // A CPU surface: a photo can exceed the GPU's texture size.
  const flattenedImage = renderImage(
    skia,
    image.width(),
    image.height(),
    canvas => {
      // JPEG has no transparency.
      canvas.clear(skia.Color('white'));
      canvas.drawImage(image, 0, 0);
      canvas.drawPicture(drawing);
    },
  );
  return encodeImage(flattenedImage, FORMAT_JPEG, JPEG_QUALITY);
}

/** Returns a JPEG of the photo with its annotations, at the photo's full resolution. */
export async function flattenAnnotations(
  graphics: GraphicsService,
  context: AnnotationContext,
  annotations: Annotation[],
): Promise<Uint8Array> {
  const {skia, image} = context;
  const recorder = skia.PictureRecorder();
  const bounds = skia.XYWHRect(0, 0, image.width(), image.height());
  drawAnnotations(context, recorder.beginRecording(bounds), annotations);
  const drawing = recorder.finishRecordingAsPicture();
  recorder.dispose();
  try {
    return await graphics.runInBackground(
      encodeFlattenedPhoto,
      skia,
      image,
      drawing,
    );
  } finally {
    drawing.dispose();
  }
}
