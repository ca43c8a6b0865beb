import {useStore} from 'jotai';
import {useEffect, useRef} from 'react';

import {livePositionAtom} from '@/atoms/livePosition';
import type {Position} from '@/models/geometry';

import {getWorldScale, projectPosition} from '../camera';
import type {MapViewRef} from '../types';
import {POSITION_ZOOM} from './useInitialCamera';

/** Further out than this, following starts by zooming in. */
const MIN_FOLLOW_ZOOM = 13;
/** A smaller movement on the screen leaves the map still, so a stationary receiver causes no redraw. */
const MIN_MOVEMENT_PT = 2;

function computeScreenDistance(
  from: Position,
  to: Position,
  zoom: number,
): number {
  const start = projectPosition(from);
  const end = projectPosition(to);
  return Math.hypot(end.x - start.x, end.y - start.y) * getWorldScale(zoom);
}

/** A map that is not active stays still, and catches up when it is active again. */
export function useFollowPosition(
  map: MapViewRef,
  isFollowing: boolean,
  isActive: boolean,
): void {
  const store = useStore();
  const followedCenterRef = useRef<Position | null>(null);
  useEffect(() => {
    if (!isFollowing) {
      followedCenterRef.current = null;
    }
    if (!isFollowing || !isActive) {
      return undefined;
    }
    const centerOnPosition = () => {
      const position = store.get(livePositionAtom);
      if (!position) {
        return;
      }
      const center = [position.lon, position.lat];
      const followedCenter = followedCenterRef.current;
      const {zoom} = map.getView();
      if (
        !followedCenter ||
        computeScreenDistance(followedCenter, center, zoom) >= MIN_MOVEMENT_PT
      ) {
        map.flyTo(
          center,
          !followedCenter && zoom < MIN_FOLLOW_ZOOM ? POSITION_ZOOM : undefined,
        );
        followedCenterRef.current = center;
      }
    };
    centerOnPosition();
    return store.sub(livePositionAtom, centerOnPosition);
  }, [map, isFollowing, isActive, store]);
}
