import {getEgm96UndulationM} from '@/geodesy/geoid/egm96';
import type {GeoidGrid} from '@/geodesy/geoid/geoidGrid';
import {interpolateUndulationM} from '@/geodesy/geoid/geoidGrid';
import type {AltitudeReference} from '@/models/receiver';

/**
 * Which geoid gave the height above sea level, or why there is none: `gridNotApplied` when the project's grid gives no
 * value, and `unknown` when the user must state the receiver's reference.
 */
export type HeightSource =
  'receiver' | 'egm96' | 'grid' | 'gridNotApplied' | 'unknown';

export type ProjectGeoidGrid = GeoidGrid | 'unreadable';

export interface AntennaPosition {
  lon: number;
  lat: number;
  alt: number | null;
  geoidSeparationM: number | null;
}

export interface HeightSetup {
  antennaHeightM: number;
  /** Applies only when the position has no geoid separation. */
  altitudeReference: AltitudeReference | null;
  geoidGrid: ProjectGeoidGrid | null;
}

export interface GroundHeight {
  seaLevelHeightM: number | null;
  ellipsoidalHeightM: number | null;
  geoidSeparationM: number | null;
  source: HeightSource | null;
}

const NO_HEIGHT: GroundHeight = {
  seaLevelHeightM: null,
  ellipsoidalHeightM: null,
  geoidSeparationM: null,
  source: null,
};

function selectGeoid(
  {lon, lat, geoidSeparationM}: AntennaPosition,
  grid: ProjectGeoidGrid | null,
): {source: HeightSource; separationM: number | null} {
  if (grid) {
    const separationM =
      grid === 'unreadable' ? null : interpolateUndulationM(grid, lon, lat);
    return {
      source: separationM === null ? 'gridNotApplied' : 'grid',
      separationM,
    };
  }
  return geoidSeparationM
    ? {source: 'receiver', separationM: geoidSeparationM}
    : {source: 'egm96', separationM: getEgm96UndulationM(lon, lat)};
}

/**
 * Subtracts the antenna height once, and applies exactly one geoid to the ellipsoidal height. No other geoid replaces
 * `geoidGrid`, so that a project's heights never mix two models.
 */
export function reduceHeight(
  position: AntennaPosition,
  {antennaHeightM, altitudeReference, geoidGrid}: HeightSetup,
): GroundHeight {
  if (position.alt === null) {
    return NO_HEIGHT;
  }
  const groundAltitudeM = position.alt - antennaHeightM;
  if (!position.geoidSeparationM && altitudeReference !== 'ellipsoidal') {
    if (altitudeReference === null) {
      return {...NO_HEIGHT, source: 'unknown'};
    }
    // The receiver's geoid cannot be removed without its separation, so no other can be applied.
    return geoidGrid
      ? {...NO_HEIGHT, source: 'gridNotApplied'}
      : {...NO_HEIGHT, seaLevelHeightM: groundAltitudeM, source: 'receiver'};
  }
  const ellipsoidalHeightM = groundAltitudeM + (position.geoidSeparationM ?? 0);
  const {source, separationM} = selectGeoid(position, geoidGrid);
  return {
    seaLevelHeightM:
      separationM === null ? null : ellipsoidalHeightM - separationM,
    ellipsoidalHeightM,
    geoidSeparationM: separationM,
    source,
  };
}
