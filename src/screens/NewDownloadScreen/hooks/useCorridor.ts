import type {RefObject} from 'react';
import {useEffect, useMemo, useState} from 'react';

import type {StoredFeature} from '@/database/features/readFeatures';
import type {RouteName} from '@/database/features/routeNames';
import {listRouteNames} from '@/database/features/routeNames';
import {useFeature} from '@/hooks/useFeature';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {findFeaturesAt} from '@/map/findFeaturesAt';
import type {MapViewRef} from '@/map/types';
import type {Position} from '@/models/geometry';
import {computeBounds, listGeometryParts} from '@/models/geometry';
import {createCorridorRegion} from '@/tiles/downloads/regionGeometry';

import {createAreaShapes} from '../areaShapes';
import type {AreaSelection} from './useDownloadArea';

const DEFAULT_WIDTH_M = 500;
const TAP_TOLERANCE_POINTS = 24;

export interface Corridor extends AreaSelection {
  /** Undefined while they load. */
  routeNames: RouteName[] | undefined;
  route: StoredFeature | null;
  selectRoute: (featureId: string) => void;
  widthM: number;
  setWidthM: (widthM: number) => void;
}

function listLines(
  feature: Pick<StoredFeature, 'geometry'> | null,
): Position[][] {
  return feature?.geometry ? listGeometryParts(feature.geometry).lines : [];
}

/** Starts with the project's newest line, and keeps the whole corridor in view while `isActive`. */
export function useCorridor(
  projectId: string,
  mapRef: RefObject<MapViewRef | null>,
  isActive: boolean,
): Corridor {
  const {database} = useRuntime();
  const {showErrorToast} = useToast();
  const [widthM, setWidthM] = useState(DEFAULT_WIDTH_M);
  const [selectedId, selectRoute] = useState<string | null>(null);
  const {data: routeNames} = useStoredQuery({
    queryKey: ['routeNames', projectId],
    tables: ['features', 'layers'],
    enabled: isActive,
    read: sql => listRouteNames(sql, projectId),
  });
  const {data: route = null} = useFeature(
    selectedId ?? routeNames?.[0]?.id ?? null,
  );

  const {geometry, shapes} = useMemo(() => {
    const lines = listLines(route);
    const area = lines.length > 0 ? createCorridorRegion(lines, widthM) : null;
    return {
      geometry: area,
      shapes: createAreaShapes(area, route?.geometry ?? null),
    };
  }, [route, widthM]);

  useEffect(() => {
    const bounds = geometry && computeBounds(geometry);
    if (isActive && bounds) {
      mapRef.current?.fitBounds(bounds);
    }
  }, [isActive, geometry, mapRef]);

  const selectRouteAt = async (position: Position) => {
    const toleranceM =
      (mapRef.current?.getMetersPerPoint() ?? 0) * TAP_TOLERANCE_POINTS;
    const features = await findFeaturesAt(
      database,
      projectId,
      position,
      toleranceM,
    );
    const line = features.find(feature => listLines(feature).length > 0);
    if (line) {
      selectRoute(line.id);
    }
  };

  return {
    geometry,
    shapes,
    onTap: position => selectRouteAt(position).catch(showErrorToast),
    routeNames,
    route,
    selectRoute,
    widthM,
    setWidthM,
  };
}
