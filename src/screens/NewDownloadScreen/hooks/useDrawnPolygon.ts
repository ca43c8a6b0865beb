import {useMemo, useState} from 'react';

import type {MapHandle} from '@/map/types';
import type {Geometry, Position} from '@/models/geometry';
import {createPolygonRegion} from '@/tiles/downloads/regionGeometry';

import {createAreaShapes} from '../areaShapes';
import type {AreaSelection} from './useDownloadArea';

export interface DrawnPolygon extends AreaSelection {
  handles: MapHandle[];
  moveVertex: (handleId: string, position: Position) => void;
  removeLastVertex: () => void;
}

export function useDrawnPolygon(): DrawnPolygon {
  const [vertices, setVertices] = useState<Position[]>([]);
  return useMemo(() => {
    const geometry =
      vertices.length >= 3 ? createPolygonRegion(vertices) : null;
    const firstEdge: Geometry | null =
      vertices.length === 2
        ? {type: 'LineString', coordinates: vertices}
        : null;
    return {
      geometry,
      shapes: createAreaShapes(geometry, geometry ?? firstEdge),
      handles: vertices.map((position, index) => ({
        id: String(index),
        position,
        kind: 'vertex',
      })),
      onTap: position => setVertices(current => [...current, position]),
      moveVertex: (handleId, position) =>
        setVertices(current =>
          current.map((vertex, index) =>
            String(index) === handleId ? position : vertex,
          ),
        ),
      removeLastVertex: () => setVertices(current => current.slice(0, -1)),
    };
  }, [vertices]);
}
