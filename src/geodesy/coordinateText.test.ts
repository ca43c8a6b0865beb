import fc from 'fast-check';

import type {
  CoordinateDisplay,
  CoordinateSystem,
} from '@/models/coordinateSystem';

import {formatAngle, parseAngle} from './angleText';
import {findSystemByCode} from './catalogue';
import {formatEntryTexts, parseEntryTexts} from './coordinateEntry';
import {computeGridConvergenceDeg, formatCoordinates} from './coordinateText';
import {computeDistanceM} from './measurement';
import {formatMgrs, parseMgrs} from './mgrs';
import {parseCoordinates} from './parseCoordinates';

const UTM: CoordinateDisplay = {format: 'utm'};
const positions = fc.tuple(
  fc.double({min: -180, max: 180, noNaN: true}),
  fc.double({min: -90, max: 90, noNaN: true}),
);
const spreadPositions = fc.oneof(
  positions,
  fc
    .tuple(
      fc.integer({min: -180e6, max: 180e6}),
      fc.integer({min: -90e6, max: 90e6}),
    )
    .map(pair => pair.map(value => value / 1e6)),
);

function getGridDisplay(code: string): CoordinateDisplay {
  return {format: 'grid', system: findSystemByCode(code) as CoordinateSystem};
}

function replaceSpaces(text: string | null): string | undefined {
  return text?.replace(/\s+/g, ' ');
}

describe('parseAngle', () => {
  it.each([
    '52.51',
    '52,51',
    '52°30′36″N',
    'N 52 30 36',
    `52º30'36''`,
    '52:30:36',
    '52-30-36N',
    '52d30m36s',
    '52° 30.6’',
    '٥٢٫٥١',
  ])('reads %s', text => expect(parseAngle(text)).toBeCloseTo(52.51, 10));

  it.each(['-0 30', '0°30′S', 'W0.5', '0 30 0 s'])(
    'applies the sign of %s to the minutes',
    text => {
      expect(parseAngle(text)).toBe(-0.5);
    },
  );

  it.each(['', '52 60', '52.5 30', '-52 S', '1 2 3 4', '1E5', 'north'])(
    'refuses "%s"',
    text => {
      expect(parseAngle(text)).toBeNull();
    },
  );

  it.each(['91', '52 E'])('refuses %s as a latitude', text => {
    expect(parseAngle(text, 'latitude')).toBeNull();
  });
});

describe('formatAngle', () => {
  it('carries rounded seconds into the degrees', () => {
    expect(
      replaceSpaces(formatAngle(-9.999999999999, 'longitude', 'dms')),
    ).toBe('10° 00′ 00.0000″ W');
  });
});

describe('MGRS', () => {
  it('truncates the digits', () => {
    expect(formatMgrs([44.4, 33.3])).toBe('38S MB 44140 84706');
  });

  it('names the poles', () => {
    expect([formatMgrs([0, 90]), formatMgrs([0, -90])]).toEqual([
      'Z AH 00000 00000',
      'B AN 00000 00000',
    ]);
  });

  it.each([
    '38SMB441',
    '38S MB 441 84706',
    '38SIB4484',
    '38QMB4484',
    '61SMB4484',
    'ZZZ0000',
  ])('refuses %s', text => {
    expect(parseMgrs(text)).toBeNull();
  });
});

describe('formatCoordinates', () => {
  it.each([
    [[5.3, 60.4], 'UTM 32N'],
    [[20, 79], 'UTM 33N'],
    [[180, -10], 'UTM 1S'],
    [[30, 85], 'UPS N'],
  ])('puts %j in %s', (position, zoneName) => {
    expect(formatCoordinates(position, UTM).zoneName).toBe(zoneName);
  });

  it('labels a south-oriented grid as westing and southing', () => {
    expect(
      replaceSpaces(
        formatCoordinates([29, -26], getGridDisplay('EPSG:2053')).text,
      ),
    ).toMatch(/^W -?0.00 S 2 876 834.57$/);
  });

  it('gives no coordinates far outside a grid', () => {
    expect(
      formatCoordinates([151, -33], getGridDisplay('EPSG:27700')).text,
    ).toBeNull();
  });

  it('flags coordinates just outside the area of use', () => {
    expect(formatCoordinates([14, 52], getGridDisplay('EPSG:25832'))).toEqual({
      text: expect.any(String),
      isOutsideAreaOfUse: true,
    });
  });
});

describe('typed entry', () => {
  it.each([
    ['decimalDegrees', 0.002],
    ['degreesMinutes', 0.002],
    ['dms', 0.003],
    ['utm', 0.002],
    ['mgrs', 0.75],
  ] as const)(
    'reads back what %s shows anywhere on Earth',
    (format, toleranceM) => {
      fc.assert(
        fc.property(spreadPositions, position => {
          const parsed = parseEntryTexts(formatEntryTexts(position, {format}), {
            format,
          });
          expect(parsed && computeDistanceM(parsed, position)).toBeLessThan(
            toleranceM,
          );
        }),
        {seed: 1, numRuns: 1000},
      );
    },
  );

  it('refuses a swapped UTM easting and northing', () => {
    expect(
      parseEntryTexts({zone: '33N', E: '5812336', N: '500000'}, UTM),
    ).toBeNull();
  });

  it.each([
    '52.4612, 15',
    '52,4612; 15,0',
    'E 15 N 52 27 40.32',
    '52°27′40.32″N 15°E',
    '33N E 500 000.00 N 5 812 336.21',
    '33U 500000 5812336.21',
    '33uwu0000012336',
  ])('locates the line %s', text => {
    const position = parseCoordinates(text, UTM);
    expect(position && computeDistanceM(position, [15, 52.4612])).toBeLessThan(
      1,
    );
  });

  it('takes a feature name for no position', () => {
    expect(parseCoordinates('Stand 14', UTM)).toBeNull();
  });
});

describe('computeGridConvergenceDeg', () => {
  it('is the longitude offset times the sine of the latitude', () => {
    expect(computeGridConvergenceDeg([17, 30], UTM)).toBeCloseTo(1, 2);
  });

  it('refers to grid north in a south-oriented grid', () => {
    expect(
      computeGridConvergenceDeg([30, -30], getGridDisplay('EPSG:2053')),
    ).toBeCloseTo(-0.5, 2);
  });
});
