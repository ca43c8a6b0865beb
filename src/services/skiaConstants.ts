import type {
  BlendMode,
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  PathVerb,
  PointMode,
  StrokeCap,
  StrokeJoin,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

// Importing a value from Skia's package loads React Native, which the renderer and the tile code must run without.
// The types make the compiler check each number against the library's enum.

export const BLEND_SOURCE: BlendMode.Src = 1;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const STYLE_STROKE: PaintStyle.Stroke = 1;
export const MODE_POINTS: PointMode.Points = 0;
export const CAP_ROUND: StrokeCap.Round = 1;
export const CAP_SQUARE: StrokeCap.Square = 2;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const JOIN_MITER: StrokeJoin.Miter = 0;
export const VERB_MOVE: PathVerb.Move = 0;
export const VERB_LINE: PathVerb.Line = 1;
export const VERB_CLOSE: PathVerb.Close = 5;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_LINEAR: MipmapMode.Linear = 2;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;
export const MODE_TRIANGLES: VertexMode.Triangles = 0;
