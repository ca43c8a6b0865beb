import type {HeightReference, HeightUnit} from '@/models/coordinateSystem';

const UNITS_BY_SUFFIX: Record<string, HeightUnit> = {
  m: 'metre',
  ft: 'foot',
  feet: 'foot',
  ftus: 'usSurveyFoot',
  usft: 'usSurveyFoot',
};

/** Reads headings such as `Elevation (ft)` and `height_ellipsoidal_m`. */
export function parseHeightHeading(heading: string): {
  heightReference: HeightReference;
  heightUnit?: HeightUnit;
} {
  const text = heading.toLowerCase();
  const suffix = /[ _([](m|ft|feet|ftus|usft)[)\]]?$/.exec(text)?.[1];
  const otherReference = text.includes('unknown') ? 'unknown' : 'seaLevel';
  return {
    heightReference: text.includes('ellips') ? 'ellipsoidal' : otherReference,
    heightUnit: suffix === undefined ? undefined : UNITS_BY_SUFFIX[suffix],
  };
}
