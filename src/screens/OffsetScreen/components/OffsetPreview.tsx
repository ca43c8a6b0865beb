import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {computeDistanceM, expandBounds} from '@/geodesy/measurement';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useUnits} from '@/hooks/useUnits';
import {describeError} from '@/locales/translateMessage';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {MapShape} from '@/map/types';
import type {Position} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';
import {LEG_LETTERS} from '@/survey/offsets/offsetForm';

import type {OffsetSolution} from '../hooks/useOffsetSolution';

const MARGIN_M = 4;
/** Until there is a result, the bases are shown among their surroundings. */
const BASE_MARGIN_M = 40;

interface OffsetPreviewProps {
  projectId: string;
  solution: OffsetSolution;
  /** Must give the preview its height. */
  className: string;
}

function createShapes(
  bases: Record<string, Position | null>,
  result: Position | null,
  formatLength: (lengthM: number) => string,
): MapShape[] {
  const lines: MapShape[] = [];
  const points: MapShape[] = [];
  for (const [letter, coordinates] of Object.entries(bases)) {
    if (coordinates) {
      points.push({
        id: letter,
        geometry: {type: 'Point', coordinates},
        style: {color: colors.accent, icon: 'crosshair', label: letter},
      });
    }
    if (coordinates && result) {
      lines.push({
        id: `${letter}/leg`,
        geometry: {type: 'LineString', coordinates: [coordinates, result]},
        style: {
          color: colors.accent,
          label: formatLength(computeDistanceM(coordinates, result)),
        },
      });
    }
  }
  if (result) {
    points.push({
      id: 'result',
      geometry: {type: 'Point', coordinates: result},
      style: {color: colors.accent, marker: 'vertex'},
    });
  }
  return [...lines, ...points];
}

export function OffsetPreview({
  projectId,
  solution: {problem, position, error},
  className,
}: OffsetPreviewProps) {
  const {t} = useTranslation('stakeout');
  const {formatLength} = useUnits();
  const {formatPosition} = useCoordinateFormat(projectId);
  const first = problem.first.position;
  const second = problem.method === 'polar' ? null : problem.second.position;
  const [lon, lat] = position ?? [];
  const {shapes, bounds} = useMemo(() => {
    const result = lon === undefined ? null : [lon, lat];
    const extent = computeBounds({
      type: 'MultiPoint',
      coordinates: [first, second, result].filter(point => point !== null),
    });
    return {
      shapes: createShapes(
        {[LEG_LETTERS.first]: first, [LEG_LETTERS.second]: second},
        result,
        formatLength,
      ),
      bounds: extent
        ? expandBounds(extent, result ? MARGIN_M : BASE_MARGIN_M)
        : undefined,
    };
  }, [first, second, lon, lat, formatLength]);

  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-card border border-outline',
        className,
      )}>
      <MapThumbnail
        maxZoom={21}
        className="flex-1"
        projectId={projectId}
        shapes={shapes}

        bounds={bounds}
      />
      {error ? (
        <Notice
          className="rounded-none"
          tone="danger"
          message={describeError(error)}
        />
      ) : (
        <View aria-live="polite" className="px-3 py-2">
          <Text
            maxFontSizeMultiplier={1.4}
            className="text-small text-secondary">
            {position ? t('offsets.newPoint') : t('offsets.incomplete')}
          </Text>
          {position && (
            <Text maxFontSizeMultiplier={1.4} className="font-semibold">
              {formatPosition(position)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
