import {getEgm96UndulationM} from '@/geodesy/geoid/egm96';
import type {GeoidGrid} from '@/geodesy/geoid/geoidGrid';
import {interpolateUndulationM} from '@/geodesy/geoid/geoidGrid';
import type {AltitudeReference} from '@/models/receiver';

/** Which geoid gave the height above sea level. `unknown` means that the user must state the receiver's reference. */
export type HeightSource = 'receiver' | 'egm96' | 'grid' | 'unknown';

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
  geoidGrid: GeoidGrid | null;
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
  grid: GeoidGrid | null,
): {source: HeightSource; separationM: number} {
  const gridSeparationM = grid && interpolateUndulationM(grid, lon, lat);
  if (gridSeparationM !== null) {
    return {source: 'grid', separationM: gridSeparationM};
  }
  return geoidSeparationM
    ? {source: 'receiver', separationM: geoidSeparationM}
    : {source: 'egm96', separationM: getEgm96UndulationM(lon, lat)};
}

/** Subtracts the antenna height once, and applies exactly one geoid to the ellipsoidal height. */
export function reduceHeight(
  position: AntennaPosition,
  {antennaHeightM, altitudeReference, geoidGrid}: HeightSetup,
): GroundHeight {
  if (position.alt === null) {
    return NO_HEIGHT;
  }
  const groundAltitudeM = position.alt - antennaHeightM;
  if (!position.geoidSeparationM && altitudeReference !== 'ellipsoidal') {
    // The receiver's geoid cannot be removed without its separation, so no other can be applied.
    return altitudeReference === 'seaLevel'
      ? {...NO_HEIGHT, seaLevelHeightM: groundAltitudeM, source: 'receiver'}
      : {...NO_HEIGHT, source: 'unknown'};
  }
  const ellipsoidalHeightM = groundAltitudeM + (position.geoidSeparationM ?? 0);
  const {source, separationM} = selectGeoid(position, geoidGrid);
  return {
    seaLevelHeightM: ellipsoidalHeightM - separationM,
    ellipsoidalHeightM,
    geoidSeparationM: separationM,
    source,
  };
}
