import {atom} from 'jotai/vanilla';

import {computeModelField} from '@/survey/compass/magneticField';
import type {ScreenAxes} from '@/survey/compass/screenAxes';

import {livePositionAtom} from './livePosition';

export const compassStatusAtom = atom<'working' | 'disturbed' | 'missing'>(
  'working',
);

/** Null while no screen watches the compass. */
export const screenAxesAtom = atom<ScreenAxes | null>(null);

// Rounded to 0.01°, so that the model is evaluated once a kilometre and not once a fix.
const createRoundedCoordinateAtom = (axis: 'lon' | 'lat') =>
  atom(get => {
    const position = get(livePositionAtom);
    return position && Math.round(position[axis] * 100) / 100;
  });
const roundedLonAtom = createRoundedCoordinateAtom('lon');
const roundedLatAtom = createRoundedCoordinateAtom('lat');

/** The Earth's field at the live position; null without one. */
export const modelFieldAtom = atom(get => {
  const lon = get(roundedLonAtom);
  const lat = get(roundedLatAtom);
  return lon === null || lat === null ? null : computeModelField([lon, lat]);
});
