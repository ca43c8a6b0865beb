import type {WmsDefinition, WmtsDefinition} from '@/models/tileSource';
import {UserError} from '@/models/UserError';

const MAX_LISTED_CRS_COUNT = 3;
/** Best first. Variants such as `image/png8` and `image/jpgpng` follow the exact types. */
const FORMAT_PATTERNS = [
  /^image\/png$/i,
  /^image\/(png|jpgpng)/i,
  /^image\/jpe?g/i,
  /^image\/(webp|gif)/i,
];

export interface LayerDrawing {
  definition: WmsDefinition | WmtsDefinition;
  minZoom: number;
  maxZoom: number;
}

export function chooseFormat(formats: string[]): string | undefined {
  return FORMAT_PATTERNS.flatMap(pattern =>
    formats.filter(format => pattern.test(format)),
  )[0];
}

export function createCrsProblem(codes: string[]): UserError {
  return codes.length === 0
    ? new UserError('baseMaps:server.incomplete')
    : new UserError('baseMaps:server.unsupportedCrs', {
        codes: [...new Set(codes)].slice(0, MAX_LISTED_CRS_COUNT).join(', '),
      });
}
