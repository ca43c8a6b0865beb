import {computeTurnDeg, toRadians} from '@/models/angles';
import type {AttitudeReading, Quaternion} from '@/services/MotionService';

import {computeMagneticHeadingDeg, computeScreenAxes} from './screenAxes';

type Platform = AttitudeReading['platform'];

/** The device's counter-clockwise turn from portrait, and each platform's constant for the screen after it. */
const ORIENTATIONS = [
  {name: 'portrait', turnDeg: 0, android: 0, ios: 1},
  {name: 'landscape, turned left', turnDeg: 90, android: 1, ios: 3},
  {name: 'upside down', turnDeg: 180, android: 2, ios: 2},
  {name: 'landscape, turned right', turnDeg: 270, android: 3, ios: 4},
];

/** The heading of a flat device at the identity rotation: Android's y axis is north, and iOS's is west. */
const IDENTITY_HEADINGS_DEG = {android: 0, ios: 270};

function createRotation(axis: 'x' | 'y' | 'z', angleDeg: number): Quaternion {
  const quaternion: Quaternion = [Math.cos(toRadians(angleDeg) / 2), 0, 0, 0];
  quaternion['wxyz'.indexOf(axis)] = Math.sin(toRadians(angleDeg) / 2);
  return quaternion;
}

function multiplyQuaternions(
  [a, b, c, d]: Quaternion,
  [e, f, g, h]: Quaternion,
): Quaternion {
  return [
    a * e - b * f - c * g - d * h,
    a * f + b * e + c * h - d * g,
    a * g - b * h + c * e + d * f,
    a * h + b * g - c * f + d * e,
  ];
}

function measureHeadingDeg(
  platform: Platform,
  orientation: (typeof ORIENTATIONS)[number],
  headingDeg: number,
  tilts: Quaternion[],
): number {
  const quaternion = [
    createRotation('z', IDENTITY_HEADINGS_DEG[platform] - headingDeg),
    ...tilts,
    createRotation('z', orientation.turnDeg),
  ].reduce(multiplyQuaternions);
  return computeMagneticHeadingDeg(
    computeScreenAxes({
      platform,
      quaternion,
      screenOrientation: orientation[platform],
    }),
  );
}

const POSES = {
  flat: [],
  'raised 45°': [createRotation('x', 45)],
  'raised 62°, between flat and upright': [createRotation('x', 62)],
  upright: [createRotation('x', 90)],
  'looking 30° up': [createRotation('x', 120)],
  'raised 25° and rolled 20°': [
    createRotation('x', 25),
    createRotation('y', 20),
  ],
  'upright and leaning 25°': [createRotation('x', 90), createRotation('z', 25)],
};

describe.each(['android', 'ios'] as const)('the heading on %s', platform => {
  describe.each(ORIENTATIONS)('in $name', orientation => {
    it.each(Object.entries(POSES))('is right when %s', (_, tilts) => {
      for (const expectedDeg of [0, 38, 90, 217, 359]) {
        const headingDeg = measureHeadingDeg(
          platform,
          orientation,
          expectedDeg,
          tilts,
        );
        expect(computeTurnDeg(expectedDeg, headingDeg)).toBeCloseTo(0, 6);
      }
    });
  });
});

it.each([
  {platform: 'android', screenOrientation: 0, expectedDeg: 0},
  {platform: 'android', screenOrientation: 1, expectedDeg: 90},
  {platform: 'ios', screenOrientation: 1, expectedDeg: 270},
  {platform: 'ios', screenOrientation: 3, expectedDeg: 0},
] as const)(
  'reads $expectedDeg° at the identity rotation on $platform in screen orientation $screenOrientation',
  ({expectedDeg, ...reading}) => {
    const axes = computeScreenAxes({...reading, quaternion: [1, 0, 0, 0]});
    expect(computeMagneticHeadingDeg(axes)).toBeCloseTo(expectedDeg);
  },
);
