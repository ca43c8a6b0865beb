import fc from 'fast-check';

import {
  createDecoder,
  createGga,
  createGsa,
  createRmc,
  decodeBodies,
  decodeChunks,
  encodeBodies,
} from '../../../dev/testing/nmeaSentences';
import {splitBytes} from '../../../dev/testing/splitBytes';

// The example sentence of the NMEA 0183 literature, with its published checksum.
const REFERENCE_GGA =
  '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47';

const EPOCH_BODIES = [
  createRmc(),
  createGga(),
  createGsa([5], ',1'),
  'GPGSV,1,1,02,05,40,100,45,07,10,200,,1',
  'GNGST,120000.00,1.0,,,,0.03,0.04,0.07',
  'GNVTG,90.0,T,,M,10.0,N,18.5,K,R',
];

describe('framing', () => {
  it('reads the reference GGA sentence', () => {
    expect(decodeChunks(Buffer.from(REFERENCE_GGA))).toMatchObject([
      {
        timestamp: Date.UTC(2027, 0, 10, 12, 35, 19),
        lat: expect.closeTo(48.1173, 9),
        lon: expect.closeTo(11.516666667, 8),
        alt: 545.4,
        geoidSeparationM: 46.9,
        quality: 'single',
        hdop: 0.9,
        satsUsed: 8,
      },
    ]);
  });

  it('drops a sentence whose checksum does not match', () => {
    const sentence = REFERENCE_GGA.replace('545.4', '545.5');
    expect(decodeChunks(Buffer.from(sentence))).toEqual([]);
  });

  it('accepts a sentence of more than 82 characters', () => {
    const body = createGga().replace(/\.0000,/g, '.000000000000,');
    expect(decodeBodies(body)).toHaveLength(1);
  });

  it('gives the same fix at any chunk boundaries', () => {
    const bytes = encodeBodies(EPOCH_BODIES);
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: 1, max: 90}), {minLength: 1}),
        chunkSizes => {
          expect(decodeChunks(...splitBytes(bytes, chunkSizes))).toEqual(
            decodeChunks(bytes),
          );
        },
      ),
      {seed: 1},
    );
  });

  it('skips binary data between sentences', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 300}), binary => {
        const chunks = EPOCH_BODIES.flatMap(body => [
          binary,
          encodeBodies([body]),
        ]);
        expect(decodeChunks(...chunks)).toEqual(decodeBodies(...EPOCH_BODIES));
      }),
      {seed: 2},
    );
  });

  it('recovers after a sentence that is cut short', () => {
    fc.assert(
      fc.property(fc.nat(REFERENCE_GGA.length - 1), length => {
        const truncated = Buffer.from(REFERENCE_GGA.slice(0, length));
        expect(decodeChunks(truncated, encodeBodies([createGga()]))).toEqual(
          decodeBodies(createGga()),
        );
      }),
      {seed: 3},
    );
  });
});

describe('validation', () => {
  it.each([
    ['too many fields', `${createGga()},270,,13,70`],
    ['too few fields', createGga().replace(',0.6,400.0', '')],
    ['a latitude above 90°', createGga().replace('5000.0', '9100.0')],
    ['60 minutes of arc', createGga().replace('5000.0', '5060.0')],
    ['no hemisphere', createGga().replace(',N,', ',,')],
    ['hour 25', createGga({time: '250000.00'})],
    ['a hexadecimal altitude', createGga().replace('400.0', '0x10')],
    ['an altitude in feet', createGga().replace('400.0,M', '400.0,F')],
  ])('drops a GGA with %s although its checksum matches', (_name, body) => {
    expect(decodeBodies(body)).toEqual([]);
  });

  it('reads south and west as negative', () => {
    const body = createGga().replace(',N,', ',S,').replace(',E,', ',W,');
    expect(decodeBodies(body)).toMatchObject([{lat: -50, lon: -14.5}]);
  });
});

describe('quality', () => {
  it.each([
    [0, 'none'],
    [1, 'single'],
    [2, 'dgps'],
    [4, 'fixed'],
    [5, 'float'],
    [6, 'none'],
    [7, 'none'],
    [8, 'none'],
  ])('reads GGA quality %i as %s', (quality, expectedQuality) => {
    expect(decodeBodies(createGga({quality}))[0].quality).toBe(expectedQuality);
  });

  it('does not pass a position that only RMC marks as dead-reckoned', () => {
    const [fix] = decodeBodies(createGga({quality: 1}), createRmc({mode: 'E'}));
    expect(fix.quality).toBe('none');
  });
});

describe('epochs', () => {
  it('gives the same fix for any order of an epoch’s sentences', () => {
    const {length} = EPOCH_BODIES;
    fc.assert(
      fc.property(
        fc.shuffledSubarray(EPOCH_BODIES, {minLength: length}),
        bodies => {
          expect(decodeBodies(...bodies)).toEqual(
            decodeBodies(...EPOCH_BODIES),
          );
        },
      ),
      {seed: 4},
    );
  });

  it('counts an epoch once when two talkers report it', () => {
    const gga = createGga();
    expect(decodeBodies(gga, gga.replace('GN', 'GP'))).toHaveLength(1);
  });

  it('counts an epoch once when a pause splits it', () => {
    const {fixes, decoder} = createDecoder();
    for (const body of [createGga(), createRmc(), createGga()]) {
      decoder.write(encodeBodies([body]));
      decoder.flush();
    }
    expect(fixes).toHaveLength(1);
  });

  it('reports each epoch of a receiver that does not know the time yet', () => {
    const body = 'GPGGA,,,,,,0,,,,,,,,';
    expect(decodeBodies(body, body)).toMatchObject([
      {quality: 'none', lat: null},
      {quality: 'none', lat: null},
    ]);
  });

  it('takes the position from RMC when the receiver sends no GGA', () => {
    expect(decodeBodies(createRmc())).toMatchObject([
      {lat: 50, lon: 14.5, alt: null, quality: 'fixed', courseDeg: 90},
    ]);
  });

  it('reports no epoch whose GGA was lost, since it would lack a height', () => {
    const fixes = decodeBodies(createGga(), createRmc({time: '120001.00'}));
    expect(fixes).toHaveLength(1);
  });

  it('reads the speed from VTG in knots', () => {
    const [fix] = decodeBodies(createGga(), 'GPVTG,45.0,T,,M,10.0,N,18.5,K');
    expect(fix.speedMps).toBeCloseTo(5.144, 3);
  });

  it('moves to the next date at midnight', () => {
    const time = '235959.00';
    const fixes = decodeBodies(
      createRmc({time, date: '311224'}),
      createGga({time}),
      createGga({time: '000000.00'}),
    );
    expect(fixes[1].timestamp).toBe(Date.UTC(2025, 0, 1));
  });

  it('rewrites the uplink GGA with the GP talker and its checksum', () => {
    const {ggas, decoder} = createDecoder();
    decoder.write(encodeBodies([`GN${REFERENCE_GGA.slice(3, -3)}`]));
    decoder.flush();
    expect(ggas).toEqual([REFERENCE_GGA]);
  });
});

describe('accuracy', () => {
  const gst = 'GNGST,120000.00,1.0,,,,0.03,0.04,0.07';

  it('combines the north and east errors of GST', () => {
    expect(decodeBodies(createGga(), gst)).toMatchObject([
      {horizontalAccuracyM: 0.05, verticalAccuracyM: 0.07},
    ]);
  });

  it.each([
    ['keeps it for the next 10 Hz epoch', {time: '120000.10'}, 0.05],
    ['drops it after 3 s', {time: '120003.00'}, null],
    [
      'drops it when the quality changes',
      {time: '120000.10', quality: 5},
      null,
    ],
  ])('%s', (_name, nextEpoch, expectedAccuracyM) => {
    const fixes = decodeBodies(createGga(), gst, createGga(nextEpoch));
    expect(fixes[1].horizontalAccuracyM).toBe(expectedAccuracyM);
  });
});
