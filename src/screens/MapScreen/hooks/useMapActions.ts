import {useStore} from 'jotai';
import {useMemo} from 'react';

import {getFeature} from '@/database/features/readFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {findFeaturesAt} from '@/map/findFeaturesAt';
import type {Feature} from '@/models/feature';
import type {Bounds, Position} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';
import {UserError} from '@/models/UserError';
import {createDrawingFromFeature} from '@/survey/drawing/drawing';
import {getUnlockedLayer} from '@/survey/drawing/saveDrawing';
import type {VertexAddress} from '@/survey/drawing/shape';
import {getVertex} from '@/survey/drawing/shape';

import {TOOLBAR_PANEL, useMapState} from '../mapState';

const TAP_RADIUS_PT = 24;
const POINT_ZOOM = 18;

interface MapActions {
  showBounds(bounds: Bounds): void;
  centerOn(position: Position): void;
  showFeature(feature: Feature): void;
  selectFeaturesAt(position: Position): void;
  editGeometry(featureId: string): void;
  /** Selects a vertex of the drawing and puts the crosshair on it. */
  focusVertex(address: VertexAddress): void;
}

export function useMapActions(): MapActions {
  const {database} = useRuntime();
  const store = useStore();
  const {showErrorToast} = useToast();
  const state = useMapState();
  return useMemo(() => {
    const {projectId, mapRef, session, panelAtom, isFollowingAtom} = state;
    const showBounds = (bounds: Bounds) => {
      const [west, south, east, north] = bounds;
      const map = mapRef.current;
      store.set(isFollowingAtom, false);
      if (west === east && south === north) {
        map?.flyTo([west, south], Math.max(map.getView().zoom, POINT_ZOOM));
      } else {
        store.set(state.targetBoundsAtom, bounds);
        map?.fitBounds(bounds);
      }
    };
    const centerOn = (position: Position) => {
      store.set(isFollowingAtom, false);
      mapRef.current?.flyTo(position);
    };
    const focusVertex = (address: VertexAddress) => {
      const shape = session.getState()?.shape;
      if (shape) {
        session.selectVertex(address);
        centerOn(getVertex(shape, address).position);
      }
    };
    const showFeature = ({id, geometry}: Feature) => {
      store.set(panelAtom, {type: 'feature', featureId: id, candidates: []});
      const bounds = geometry && computeBounds(geometry);
      if (bounds) {
        showBounds(bounds);
      }
    };
    const selectFeaturesAt = async (position: Position) => {
      const candidates = await findFeaturesAt(
        database,
        projectId,
        position,
        TAP_RADIUS_PT * (mapRef.current?.getMetersPerPoint() ?? 0),
      );
      if (candidates.length === 0) {
        store.set(panelAtom, TOOLBAR_PANEL);
        return;
      }
      const featureId = candidates[0].id;
      store.set(panelAtom, {type: 'feature', featureId, candidates});
      centerOn(position);
    };
    const editGeometry = async (featureId: string) => {
      if (session.getState()) {
        throw new UserError('tools:errors.drawingInProgress');
      }
      const feature = await getFeature(database, featureId);
      const layer = await getUnlockedLayer(database, feature.layerId);
      session.begin(createDrawingFromFeature(feature, layer.heightReference));
      showFeature(feature);
    };
    return {
      showBounds,
      centerOn,
      focusVertex,
      showFeature,
      selectFeaturesAt: position =>
        selectFeaturesAt(position).catch(showErrorToast),
      editGeometry: featureId => editGeometry(featureId).catch(showErrorToast),
    };
  }, [database, store, showErrorToast, state]);
}
