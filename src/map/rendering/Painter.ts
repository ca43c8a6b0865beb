import type {
  SkCanvas,
  SkPaint,
  SkPicture,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import {LRUCache} from 'lru-cache';

import {colors, fonts} from '@/constants/theme';
import type {SkiaApi} from '@/services/GraphicsService';
import {
  BLEND_SOURCE,
  CAP_ROUND,
  CAP_SQUARE,
  JOIN_MITER,
  JOIN_ROUND,
  STYLE_STROKE,
} from '@/services/skiaConstants';

import type {Size} from '../camera';

const MAX_PAINT_COUNT = 200;
const MAX_SPRITE_COUNT = 1000;
export const DASH_INTERVALS_PT = [7, 6];
/** Corners sharper than 60° are bevelled. */
const MITER_LIMIT = 2;
const LABEL_STYLE = {fontFamilies: [fonts.bold], fontSize: 13};
const LABEL_HALO_WIDTH_PT = 3.5;
const MAX_LABEL_WIDTH_PT = 160;

export interface PaintOptions {
  color: string;
  opacity?: number;
  /** Makes it a stroke. */
  width?: number;
  isDashed?: boolean;
  /** Mitred joins in place of round ones. */
  hasSharpCorners?: boolean;
  /** Turns anti-aliasing off. */
  hasHardEdges?: boolean;
  /** Overwrites pixels, with no anti-aliasing or blending. That is several times faster on the CPU. */
  isAliased?: boolean;
}

/** A small picture, drawn around its origin. */
export interface Sprite extends Size {
  picture: SkPicture;
}

/**
 * Owns the Skia objects that drawings share. A cache may dispose of one at the next call, so callers
 * use it at once and keep no reference. A picture holds its own reference to whatever is drawn in it.
 */
export class Painter {
  private readonly paints = new LRUCache<string, SkPaint>({
    max: MAX_PAINT_COUNT,
    dispose: paint => paint.dispose(),
  });
  private readonly sprites = new LRUCache<string, Sprite>({
    max: MAX_SPRITE_COUNT,
    dispose: sprite => sprite.picture.dispose(),
  });
  private readonly paragraphBuilder;

  /** `fontProvider` has `fonts.bold`. On a phone, other scripts fall back to the system's fonts. */
  constructor(
    readonly skia: SkiaApi,
    readonly fontProvider: SkTypefaceFontProvider,
  ) {
    this.paragraphBuilder = skia.ParagraphBuilder.Make(
      {maxLines: 1, ellipsis: '…'},
      fontProvider,
    );
  }

  getPaint(options: PaintOptions): SkPaint {
    const key = `${options.color}/${options.opacity}/${options.width}/${options.isDashed}/${options.hasSharpCorners}/${options.hasHardEdges}/${options.isAliased}`;
    let paint = this.paints.get(key);
    if (!paint) {
      paint = this.createPaint(options);
      this.paints.set(key, paint);
    }
    return paint;
  }

  getSprite(key: string, createSprite: () => Sprite): Sprite {
    let sprite = this.sprites.get(key);
    if (!sprite) {
      sprite = createSprite();
      this.sprites.set(key, sprite);
    }
    return sprite;
  }

  /** One line of shaped text with a halo. */
  getLabel(text: string): Sprite {
    return this.getSprite(`label/${text}`, () => {
      const halo = this.layOutText(text, {
        color: colors.white,
        width: LABEL_HALO_WIDTH_PT,
      });
      const glyphs = this.layOutText(text, {color: colors.ink});
      const width = glyphs.getLongestLine();
      const height = glyphs.getHeight();
      const picture = this.recordPicture(canvas => {
        halo.paint(canvas, -width / 2, -height / 2);
        glyphs.paint(canvas, -width / 2, -height / 2);
      });
      halo.dispose();
      glyphs.dispose();
      return {picture, width, height};
    });
  }

  /** The caller disposes of the picture. */
  recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
    const recording = this.beginRecording();
    draw(recording.canvas);
    return recording.finish();
  }

  beginRecording(): {canvas: SkCanvas; finish: () => SkPicture} {
    const recorder = this.skia.PictureRecorder();
    return {
      canvas: recorder.beginRecording({
        x: -1e5,
        y: -1e5,
        width: 2e5,
        height: 2e5,
      }),
      finish() {
        const picture = recorder.finishRecordingAsPicture();
        recorder.dispose();
        return picture;
      },
    };
  }

  private layOutText(text: string, paintOptions: PaintOptions) {
    this.paragraphBuilder.reset();
    const paragraph = this.paragraphBuilder
      .pushStyle(
        LABEL_STYLE,
        this.getPaint(paintOptions),
        this.getPaint({color: colors.white, opacity: 0}),
      )
      .addText(text)
      .build();
    paragraph.layout(MAX_LABEL_WIDTH_PT);
    return paragraph;
  }

  private createPaint({
    color,
    opacity = 1,
    width,
    isDashed,
    hasSharpCorners,
    hasHardEdges,
    isAliased,
  }: PaintOptions): SkPaint {
    const paint = this.skia.Paint();
    paint.setColor(this.skia.Color(color));
    paint.setAlphaf(opacity);
    paint.setAntiAlias(!isAliased && !hasHardEdges);
    if (isAliased) {
      paint.setBlendMode(BLEND_SOURCE);
    }
    if (width !== undefined) {
      paint.setStyle(STYLE_STROKE);
      paint.setStrokeWidth(width);
      paint.setStrokeJoin(
        hasSharpCorners || isAliased ? JOIN_MITER : JOIN_ROUND,
      );
      paint.setStrokeMiter(MITER_LIMIT);
      paint.setStrokeCap(isAliased ? CAP_SQUARE : CAP_ROUND);
    }
    if (isDashed) {
      const dashes = this.skia.PathEffect.MakeDash(DASH_INTERVALS_PT);
      paint.setPathEffect(dashes);
      dashes.dispose();
    }
    return paint;
  }
}
