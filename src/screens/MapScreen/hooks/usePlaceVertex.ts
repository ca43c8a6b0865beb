import {useToast} from '@/hooks/useToast';
import type {Position} from '@/models/geometry';
import type {Vertex} from '@/survey/drawing/shape';

import {useMapState} from '../mapState';
import {useCreateWaypoint} from './useCreateWaypoint';
import {useSnap} from './useSnap';

interface VertexPlacement {
  /** For a measured or typed position, which is never snapped. */
  placeVertex: (vertex: Vertex) => void;
  placeSnappedVertex: (position: Position) => void;
}

export function usePlaceVertex(): VertexPlacement {
  const {session} = useMapState();
  const {showErrorToast} = useToast();
  const {findSnap} = useSnap();
  const createWaypoint = useCreateWaypoint();
  const placeVertex = (vertex: Vertex) => {
    const drawing = session.getState();
    if (drawing?.toolName === 'waypoint' && drawing.isNewFeature) {
      session.end();
      createWaypoint(vertex);
    } else {
      session.placeVertex(vertex);
    }
  };
  return {
    placeVertex,
    placeSnappedVertex(position) {
      findSnap(position)
        .then(target => placeVertex({position: target ?? position}))
        .catch(showErrorToast);
    },
  };
}
