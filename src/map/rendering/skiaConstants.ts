import type {
  BlendMode,
  ClipOp,
  PaintStyle,
  PathVerb,
  PointMode,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

// Importing a value from Skia's package loads React Native, which the renderer must run without.
// The types make the compiler check each number against the library's enum.

export const BLEND_SOURCE: BlendMode.Src = 1;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const STYLE_STROKE: PaintStyle.Stroke = 1;
export const MODE_POINTS: PointMode.Points = 0;
export const CAP_ROUND: StrokeCap.Round = 1;
export const CAP_SQUARE: StrokeCap.Square = 2;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const JOIN_BEVEL: StrokeJoin.Bevel = 2;
export const VERB_MOVE: PathVerb.Move = 0;
export const VERB_LINE: PathVerb.Line = 1;
export const VERB_CLOSE: PathVerb.Close = 5;
