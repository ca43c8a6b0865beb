import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {measureGeometry} from '@/geodesy/measurement';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import type {FeatureFields} from '@/models/feature';
import {FIX_QUALITIES} from '@/models/fix';
import type {Geometry} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';
import type {Layer} from '@/models/layer';
import type {Observation} from '@/models/observation';

export interface Fact {
  label: string;
  value: string;
}

export interface GeometryFacts {
  /** One or two lines for the card. */
  summaryLines: string[];
  measurements: Fact[];
  /** Of a line or area, the least accurate vertex's. */
  observation: Observation | undefined;
  observedCount: number;
}

function countDistinctVertices(geometry: Geometry): number {
  const {points, lines, polygons} = listGeometryParts(geometry);
  const rings = polygons.flat();
  // A ring repeats its first vertex.
  return [points, ...lines, ...rings].reduce(
    (count, positions) => count + positions.length,
    -rings.length,
  );
}

function selectWorse(first: Observation, second: Observation): Observation {
  const difference =
    FIX_QUALITIES.indexOf(first.quality) -
      FIX_QUALITIES.indexOf(second.quality) ||
    (second.horizontalAccuracyM ?? 0) - (first.horizontalAccuracyM ?? 0);
  return difference <= 0 ? first : second;
}

export function useGeometryFacts(
  {geometry, observations, radiusM}: FeatureFields,
  {projectId, heightReference}: Layer,
): GeometryFacts {
  const {t} = useTranslation('editor');
  const {formatNumber} = useLocaleFormat();
  const units = useUnits();
  const {describePosition} = useCoordinateFormat(projectId);
  const measured = useMemo(() => {
    const observed = Object.values(observations ?? {});
    return {
      observation:
        observed.length > 0 ? observed.reduce(selectWorse) : undefined,
      observedCount: observed.length,
      sizes: geometry && measureGeometry(geometry),
    };
  }, [geometry, observations]);

  if (!geometry || !measured.sizes) {
    return {
      ...measured,
      summaryLines: [t('geometry.missing')],
      measurements: [],
    };
  }
  if (geometry.type === 'Point') {
    const {label, text} = describePosition(geometry.coordinates);
    const heightM = geometry.coordinates.at(2);
    const heightText =
      heightM === undefined
        ? t('geometry.noHeight')
        : t(`geometry.heights.${heightReference}`, {
            height: units.formatHeight(heightM),
          });
    return {
      ...measured,
      summaryLines: [text, heightText],
      measurements: [
        {label, value: text},
        {label: t('geometry.height'), value: heightText},
      ],
    };
  }
  const {lengthM, perimeterM, areaM2} = measured.sizes;
  const sizes = [
    ['area', areaM2, units.formatArea],
    ['radius', radiusM ?? 0, units.formatLength],
    ['perimeter', perimeterM, units.formatLength],
    ['length', lengthM, units.formatLength],
    [
      'vertexCount',
      radiusM ? 0 : countDistinctVertices(geometry),
      formatNumber,
    ],
  ] as const;
  const measurements = sizes
    .filter(([, size]) => size > 0)
    .map(([name, size, format]) => ({
      label: t(`geometry.${name}`),
      value: format(size),
    }));
  return {
    ...measured,
    measurements,
    summaryLines: measurements
      .slice(0, 2)
      .map(({label, value}) => `${label}: ${value}`),
  };
}
