import {useSetAtom} from 'jotai';

import {createWaypointDrawing} from '@/survey/drawing/drawing';
import type {Vertex} from '@/survey/drawing/shape';

import {TOOLBAR_PANEL, useMapState} from '../mapState';
import {useOpenForm} from './useOpenForm';

/** Returns a function that opens the form of a new waypoint. */
export function useCreateWaypoint(): (vertex: Vertex) => void {
  const setPanel = useSetAtom(useMapState().panelAtom);
  const openForm = useOpenForm();
  return vertex => {
    setPanel(TOOLBAR_PANEL);
    openForm(createWaypointDrawing(vertex));
  };
}
