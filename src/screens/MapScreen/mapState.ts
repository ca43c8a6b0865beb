import {atom} from 'jotai';
import {createContext, createRef, useContext} from 'react';

import {FEATURE_COLORS} from '@/constants/theme';
import type {StoredFeature} from '@/database/features/readFeatures';
import type {MapViewRef, MapViewState} from '@/map/types';
import type {Bounds, Position} from '@/models/geometry';
import type {TrackInterval} from '@/models/track';
import type {AppContext} from '@/runtime/AppContext';
import {DrawingSession} from '@/survey/drawing/DrawingSession';
import type {Pen} from '@/survey/drawing/shape';

export interface FeatureSelection {
  type: 'feature';
  featureId: string;
  /** Every feature under the tap. */
  candidates: Pick<StoredFeature, 'id' | 'name'>[];
}

/** What the panel shows while no tool is active. */
export type Panel =
  | {type: 'toolbar'}
  | {type: 'track'}
  | {type: 'coordinates'; position: Position}
  | FeatureSelection;

export const TOOLBAR_PANEL: Panel = {type: 'toolbar'};

/** The state that the parts of one Map screen share. Each part subscribes only to the atoms that it shows. */
export function createMapState(context: AppContext, projectId: string) {
  const session = new DrawingSession(context, projectId);
  return {
    projectId,
    mapRef: createRef<MapViewRef>(),
    session,
    toolNameAtom: atom(get => get(session.stateAtom)?.toolName ?? null),
    panelAtom: atom<Panel>(TOOLBAR_PANEL),
    /** The view when the map last came to rest. */
    settledViewAtom: atom<MapViewState | null>(null),
    /** The bounds that the map is moving to, until it comes to rest. */
    targetBoundsAtom: atom<Bounds | null>(null),
    isFollowingAtom: atom(false),
    readsMapCenterAtom: atom(false),
    /** Set while a line or area is recorded by walking it. */
    walkIntervalAtom: atom<TrackInterval | null>(null),
    penAtom: atom<Pen>({color: FEATURE_COLORS[3], width: 4}),
    isErasingAtom: atom(false),
  };
}

export type MapState = ReturnType<typeof createMapState>;

export const MapStateContext = createContext<MapState | null>(null);

export function useMapState(): MapState {
  const state = useContext(MapStateContext);
  if (!state) {
    throw new Error('useMapState must be called inside MapScreen');
  }
  return state;
}
