import {useMemo} from 'react';

import {mergeClassNames} from '@/components/mergeClassNames';
import type {ImportPlan} from '@/formats/import/stageSource';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {MapShape} from '@/map/types';
import type {Bounds, Geometry} from '@/models/geometry';

import {listPreviewRows} from '../listPreviewRows';

const MAX_SHAPE_GEOMETRY_COUNT = 1500;

function createRectangle([west, south, east, north]: Bounds): Geometry {
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

function createShapes(plans: ImportPlan[]): MapShape[] {
  const rows = listPreviewRows(plans).filter(row => row.isIncluded);
  const geometriesPerLayer = Math.ceil(MAX_SHAPE_GEOMETRY_COUNT / rows.length);
  return rows.flatMap(({key, layer, color}): MapShape | [] => {
    const geometries = layer?.rasterBounds
      ? [createRectangle(layer.rasterBounds)]
      : (layer?.geometries ?? []);
    if (geometries.length === 0) {
      return [];
    }
    return {
      id: key,
      geometry: {
        type: 'GeometryCollection',
        geometries: geometries.slice(0, geometriesPerLayer),
      },
      style: {
        color,
        width: 2,
        hasHalo: false,
        fillOpacity: 0.2,
        isDashed: layer?.kind === 'raster',
      },
    };
  });
}

interface PreviewMapProps {
  projectId: string;
  plans: ImportPlan[];
  className: string;
}

/** Keeps its size without shapes, so that unticking the last layer does not move the list. */
export function PreviewMap({projectId, plans, className}: PreviewMapProps) {
  const shapes = useMemo(() => createShapes(plans), [plans]);
  return (
    <MapThumbnail
      projectId={projectId}
      shapes={shapes}
      showsFeatures={false}
      className={mergeClassNames(
        'rounded-card border border-divider',
        className,
      )}
    />
  );
}
