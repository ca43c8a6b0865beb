import {solveDirect} from '@/geodesy/measurement';

import {chooseBullseyeRange, computePulseIntervalMs} from './approach';
import {classifyArrival, computeCutFillM, splitMove} from './guidance';
import {projectOntoLine} from './projectOntoLine';

const GROUND = {
  lon: 15,
  lat: 50,
  groundHeightM: 98.5,
  groundEllipsoidalHeightM: 143,
};

describe('computeCutFillM', () => {
  it('is positive for fill', () => {
    expect(computeCutFillM([15, 50, 100], 'seaLevel', GROUND)).toBe(1.5);
  });

  it('compares an ellipsoidal design height with the ellipsoidal ground', () => {
    expect(computeCutFillM([15, 50, 142], 'ellipsoidal', GROUND)).toBe(-1);
  });

  it('treats a design height of 0 as a height', () => {
    expect(computeCutFillM([15, 50, 0], 'seaLevel', GROUND)).toBe(-98.5);
  });

  it('is null without a design height', () => {
    expect(computeCutFillM([15, 50], 'seaLevel', GROUND)).toBeNull();
  });

  it('is null for an unknown reference', () => {
    expect(computeCutFillM([15, 50, 100], 'unknown', GROUND)).toBeNull();
  });

  it('is null when the ground height is known only in another reference', () => {
    const ground = {...GROUND, groundEllipsoidalHeightM: null};
    expect(computeCutFillM([15, 50, 142], 'ellipsoidal', ground)).toBeNull();
  });
});

it.each([
  {distanceM: 0.05, accuracyM: 0.05, expected: 'onTarget'},
  {distanceM: 0.051, accuracyM: 0.01, expected: 'away'},
  {distanceM: 0.01, accuracyM: 0.3, expected: 'uncertain'},
  {distanceM: 0.01, accuracyM: null, expected: 'uncertain'},
])(
  'classifies $distanceM m at accuracy $accuracyM as $expected for a 0.05 m tolerance',
  ({distanceM, accuracyM, expected}) => {
    expect(classifyArrival(distanceM, accuracyM, 0.05)).toBe(expected);
  },
);

it('puts a northern target to the left of someone facing east', () => {
  const {forwardM, rightM} = splitMove({distanceM: 2, bearingDeg: 0}, 90);
  expect(forwardM).toBeCloseTo(0);
  expect(rightM).toBeCloseTo(-2);
});

describe('projectOntoLine', () => {
  // 100 m north, rising 2 m, then 50 m east to a vertex without a height.
  const start = [15, 50];
  const bend = solveDirect(start, 0, 100);
  const line = {
    positions: [[...start, 10], [...bend, 12], solveDirect(bend, 90, 50)],
    chainagesM: [0, 100, 150],
  };
  const locate = (eastM: number, northM: number) =>
    solveDirect(solveDirect(start, 0, northM), 90, eastM);

  it.each([
    {name: 'right of the line', east: 3, north: 25, chainage: 25, offset: 3},
    {name: 'left of the line', east: -3, north: 25, chainage: 25, offset: -3},
    {name: 'after a bend', east: 20, north: 102, chainage: 120, offset: -2},
    {name: 'outside a bend', east: -3, north: 104, chainage: 100, offset: -5},
    {name: 'before the start', east: 1, north: -4, chainage: -4, offset: 1},
    {name: 'past the end', east: 56, north: 99, chainage: 156, offset: 1},
  ])('gives chainage and offset $name', ({east, north, chainage, offset}) => {
    const {station} = projectOntoLine(line, locate(east, north));
    expect(station.chainageM).toBeCloseTo(chainage, 3);
    expect(station.offsetM).toBeCloseTo(offset, 3);
  });

  it('keeps the outside of a hairpin bend on one side', () => {
    const hairpin = {
      positions: [start, bend, solveDirect(bend, 160, 50)],
      chainagesM: [0, 100, 150],
    };
    for (const position of [locate(-4, 103), locate(4, 103)]) {
      expect(projectOntoLine(hairpin, position).station.offsetM).toBeCloseTo(
        -5,
        3,
      );
    }
  });

  it('interpolates the design height', () => {
    expect(projectOntoLine(line, locate(3, 25)).designPosition[2]).toBeCloseTo(
      10.5,
      4,
    );
  });

  it('gives no height on a segment with one unknown end', () => {
    expect(projectOntoLine(line, locate(20, 102)).designPosition).toHaveLength(
      2,
    );
  });
});

describe('chooseBullseyeRange', () => {
  it('takes the smallest range that holds the pole', () => {
    expect(chooseBullseyeRange(0.42, 0.05, 0)).toBe(0.5);
  });

  it('keeps the range while the pole hovers around a step', () => {
    expect(chooseBullseyeRange(0.49, 0.05, 1)).toBe(1);
  });

  it('keeps the tolerance circle inside the outer ring', () => {
    expect(chooseBullseyeRange(0, 0.05, 5)).toBe(0.1);
  });
});

describe('computePulseIntervalMs', () => {
  it('shortens on approach', () => {
    const [far, near, close] = [15, 2, 0.1].map(distanceM =>
      computePulseIntervalMs(distanceM, 0.05),
    );
    expect(near).toBeLessThan(far!);
    expect(close).toBeLessThan(near!);
  });

  it('is silent from afar', () => {
    expect(computePulseIntervalMs(21, 0.05)).toBeNull();
  });
});
