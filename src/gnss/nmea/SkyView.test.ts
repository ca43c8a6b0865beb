import type {Fix} from '@/models/fix';

import {
  createGga,
  createGsa,
  decodeBodies,
} from '../../../dev/testing/nmeaSentences';

function listSatelliteNames([fix]: Fix[]): string[] {
  return fix.sats.map(({constellation, prn}) => `${constellation} ${prn}`);
}

describe('satellite count', () => {
  const fourteenSatellites = [
    createGsa([1, 2, 3, 4, 5, 6, 7], ',1'),
    createGsa([1, 2, 3, 4, 5, 6, 7], ',3'),
  ];

  it.each([
    [12, 14],
    [11, 11],
    [13, 13],
  ])('with GGA %i and 14 in GSA is %i', (count, expectedCount) => {
    const [fix] = decodeBodies(createGga({count}), ...fourteenSatellites);
    expect(fix.satsUsed).toBe(expectedCount);
  });

  it('stays 12 when GSA lists fewer', () => {
    const [fix] = decodeBodies(createGga({count: 12}), fourteenSatellites[0]);
    expect(fix.satsUsed).toBe(12);
  });

  it('ignores the GSA of an earlier epoch', () => {
    const fixes = decodeBodies(
      createGga({count: 12}),
      ...fourteenSatellites,
      createGga({count: 12, time: '120001.00'}),
    );
    expect(fixes[1].satsUsed).toBe(12);
  });
});

describe('satellites in view', () => {
  it('does not read a signal ID as a satellite', () => {
    const fixes = decodeBodies(createGga(), 'GAGSV,1,1,01,04,52,157,33,7');
    expect(listSatelliteNames(fixes)).toEqual(['Galileo 4']);
  });

  it('tells constellations by number when the talker does not', () => {
    const fixes = decodeBodies(
      createGga(),
      'GNGSV,1,1,04,05,,,30,46,,,30,70,,,30,305,,,30',
    );
    expect(listSatelliteNames(fixes)).toEqual([
      'GPS 5',
      'SBAS 133',
      'GLONASS 6',
      'Galileo 5',
    ]);
  });

  it('lists a dual-band satellite once, with its stronger signal', () => {
    const [fix] = decodeBodies(
      createGga(),
      'GPGSV,1,1,01,05,40,100,45,1',
      'GPGSV,1,1,01,05,40,100,31,6',
    );
    expect(fix.sats).toMatchObject([{prn: 5, snr: 45}]);
  });

  it('marks a satellite as used by the system ID of its GSA', () => {
    const [fix] = decodeBodies(
      createGga(),
      createGsa([5], ',3'),
      'GPGSV,1,1,01,05,40,100,45',
      'GAGSV,1,1,01,05,20,200,40',
    );
    expect(fix.sats).toMatchObject([
      {constellation: 'GPS', used: false},
      {constellation: 'Galileo', used: true},
    ]);
  });

  it.each([
    ['keeps satellites between GSV cycles', '120005.00', 1],
    ['removes a constellation that is no longer reported', '120020.00', 0],
  ])('%s', (_name, time, expectedCount) => {
    const fixes = decodeBodies(
      createGga(),
      'GPGSV,1,1,01,05,40,100,45',
      createGga({time}),
    );
    expect(fixes[1].sats).toHaveLength(expectedCount);
  });
});
