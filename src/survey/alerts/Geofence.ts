import {computeDistanceM, findNearestPoint} from '@/geodesy/measurement';
import type {Geometry, Position} from '@/models/geometry';

const REARM_RADIUS_FACTOR = 1.2;

/** Reports each entry into the radius around a geometry once. */
export class Geofence {
  /** No threshold can be crossed before the position is `marginM` away from `position`. */
  private lastCheck: {position: Position; marginM: number} | null = null;

  constructor(
    private readonly geometry: Geometry,
    private readonly radiusM: number,
    public isArmed = true,
  ) {}

  /** Returns true when `position` is an entry. */
  checkEntry(position: Position): boolean {
    const {lastCheck, radiusM} = this;
    if (
      lastCheck &&
      computeDistanceM(lastCheck.position, position) < lastCheck.marginM
    ) {
      return false;
    }
    const {distanceM} = findNearestPoint(this.geometry, position);
    const rearmRadiusM = REARM_RADIUS_FACTOR * radiusM;
    const isEntry = this.isArmed && distanceM <= radiusM;
    this.isArmed = this.isArmed ? !isEntry : distanceM > rearmRadiusM;
    this.lastCheck = {
      position,
      marginM: this.isArmed ? distanceM - radiusM : rearmRadiusM - distanceM,
    };
    return isEntry;
  }
}
