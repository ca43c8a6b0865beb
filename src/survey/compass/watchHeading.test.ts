import {createStore} from 'jotai/vanilla';

import {compassStatusAtom} from '@/atoms/compass';
import {trueHeadingDegAtom} from '@/atoms/heading';
import {livePositionAtom} from '@/atoms/livePosition';
import {computeTurnDeg} from '@/models/angles';
import type {LivePosition} from '@/models/fix';

import {createSimulator} from '../../../dev/standIns/Simulator';
import {createSurveyStandIns} from '../../../dev/standIns/survey/createSurveyStandIns';
import {addCleanup} from '../../../dev/testing/cleanup';
import {computeModelField} from './magneticField';
import {watchHeading} from './watchHeading';

// NOAA's WMM2025 test values for 2025.0 at 80°N 0°E: declination 1.28°, intensity 55,178.5 nT.
const POSITION = {lon: 0, lat: 80} as LivePosition;
const MODEL_EPOCH = new Date('2025-01-01T00:00:00Z');

function startCompass(position: LivePosition | null = POSITION) {
  jest.useFakeTimers({now: MODEL_EPOCH});
  addCleanup(() => jest.useRealTimers());
  const simulator = createSimulator();
  const store = createStore();
  store.set(livePositionAtom, position);
  const stop = watchHeading(createSurveyStandIns(simulator).motion, store);
  const simulate: typeof simulator.survey.update = changes => {
    simulator.survey.update(changes);
    jest.advanceTimersByTime(2000);
  };
  return {store, stop, simulate};
}

it('matches the published WMM2025 value in the southern hemisphere', () => {
  expect(computeModelField([240, -80], MODEL_EPOCH).declinationDeg).toBe(68.78);
});

it('adds the declination to the magnetic heading', () => {
  const {store, simulate} = startCompass();
  simulate({magneticHeadingDeg: 90});
  expect(store.get(trueHeadingDegAtom)).toBeCloseTo(91.28);
});

it('gives no true heading without a position', () => {
  const {store, simulate} = startCompass(null);
  simulate({magneticHeadingDeg: 90});
  expect(store.get(trueHeadingDegAtom)).toBeNull();
});

it('smooths a turn through north along the short way', () => {
  const {store, simulate} = startCompass();
  simulate({magneticHeadingDeg: 350});
  const turnsDeg: number[] = [];
  store.sub(trueHeadingDegAtom, () =>
    turnsDeg.push(Math.abs(computeTurnDeg(0, store.get(trueHeadingDegAtom)!))),
  );
  simulate({magneticHeadingDeg: 10});
  expect(turnsDeg.length).toBeGreaterThan(5);
  expect(Math.max(...turnsDeg)).toBeLessThan(12);
});

it('reports a field far from the model as disturbed', () => {
  const {store, simulate} = startCompass();
  simulate({isFieldDisturbed: true});
  expect(store.get(compassStatusAtom)).toBe('disturbed');
});

it('recovers when the disturbance ends', () => {
  const {store, simulate} = startCompass();
  simulate({isFieldDisturbed: true});
  simulate({isFieldDisturbed: false});
  expect(store.get(compassStatusAtom)).toBe('working');
});

it('reports a missing sensor', () => {
  const {store, simulate} = startCompass();
  simulate({isCompassMissing: true});
  expect(store.get(compassStatusAtom)).toBe('missing');
});

it('clears the heading when it stops', () => {
  const {store, stop, simulate} = startCompass();
  simulate({magneticHeadingDeg: 90});
  stop();
  simulate({magneticHeadingDeg: 100});
  expect(store.get(trueHeadingDegAtom)).toBeNull();
});
