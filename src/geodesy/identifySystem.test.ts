import fc from 'fast-check';

import type {CoordinateSystem} from '@/models/coordinateSystem';

import {findSystemByCode, localizeSystem, searchCatalogue} from './catalogue';
import {createTransformer} from './createTransformer';
import {createCustomSystem} from './customSystem';
import {identifySystem} from './identifySystem';
import {convertFrameToWgs84} from './referenceFrames';
import {getLinearUnit, isSameGrid} from './systemProperties';

const DHDN_PRJ =
  'PROJCS["DHDN_3_Degree_Gauss_Zone_3",GEOGCS["GCS_Deutsches_Hauptdreiecksnetz",DATUM["D_Deutsches_Hauptdreiecksnetz",SPHEROID["Bessel_1841",6377397.155,299.1528128]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Gauss_Kruger"],PARAMETER["False_Easting",3500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",9.0],PARAMETER["Scale_Factor",1.0],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

function getSystem(code: string): CoordinateSystem {
  return findSystemByCode(code) as CoordinateSystem;
}

describe('identifySystem', () => {
  it('gives an ESRI .prj its datum shift', () => {
    expect(identifySystem(`\ufeff${DHDN_PRJ}\r\n`)).toMatchObject({
      code: 'EPSG:31467',
      datumShift: {name: 'DHDN to WGS 84 (2)'},
    });
  });

  it('takes the equator as the origin of a conic projection that names none', () => {
    const system = identifySystem(
      'PROJCS["Site",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Lambert_Conformal_Conic_2SP"],PARAMETER["central_meridian",10],PARAMETER["standard_parallel_1",40],PARAMETER["standard_parallel_2",50],UNIT["Meter",1]]',
    );
    expect(createTransformer(system).toWgs84([0, 0])).toEqual([
      expect.closeTo(10, 9),
      expect.closeTo(0, 9),
    ]);
  });

  it('matches a renamed system by its parameters', () => {
    const system = identifySystem(
      DHDN_PRJ.replace('DHDN_3_Degree_Gauss_Zone_3', 'Site'),
    );
    expect(isSameGrid(system, getSystem('EPSG:31467'))).toBe(true);
  });

  it('follows edited parameters, not the name', () => {
    const system = identifySystem(DHDN_PRJ.replace('3500000.0', '1000.0'));
    const expected = createTransformer(getSystem('EPSG:31467')).toWgs84([
      3_500_000, 5_400_000,
    ]);
    expect(createTransformer(system).toWgs84([1000, 5_400_000])).toEqual(
      expected.map(value => expect.closeTo(value, 9)),
    );
  });

  it('keeps a shift that the file declares', () => {
    const system = identifySystem(
      DHDN_PRJ.replace('299.1528128]', '299.1528128],TOWGS84[1,2,3,0,0,0,0]'),
    );
    expect(system.definition).toContain('+towgs84=1,2,3');
  });

  it('gives an unknown datum no shift', () => {
    expect(
      identifySystem(
        DHDN_PRJ.replace(/Deutsches_Hauptdreiecksnetz|DHDN/g, 'Mine'),
      ).definition,
    ).not.toContain('towgs84');
  });

  it('ignores the vertical system of a .prj', () => {
    expect(
      identifySystem(
        `${DHDN_PRJ},VERTCS["DHHN92",VDATUM["DHHN92"],UNIT["Meter",1.0]]`,
      ).code,
    ).toBe('EPSG:31467');
  });

  it('refuses a local system that is not tied to the Earth', () => {
    expect(() => identifySystem('LOCAL_CS["Mine",UNIT["metre",1]]')).toThrow(
      'unsupportedSystem',
    );
  });

  it('refuses every truncated .prj with a message for the user', () => {
    fc.assert(
      fc.property(fc.nat(DHDN_PRJ.length - 2), length => {
        expect(() => identifySystem(DHDN_PRJ.slice(0, length))).toThrow(
          'coordinates:errors',
        );
      }),
      {seed: 1},
    );
  });
});

describe('catalogue', () => {
  it('lists the national grid first among those valid here', () => {
    expect(searchCatalogue('', [-1.5, 53.8]).local[0].code).toBe(27700);
  });

  it.each(['2056', 'epsg:2056', 'lv95 switzerland'])(
    'finds a system by "%s"',
    query => {
      expect(searchCatalogue(query, null).other[0].name).toBe('CH1903+ / LV95');
    },
  );

  it('takes the shift that is best where the data is', () => {
    expect(
      localizeSystem(getSystem('EPSG:5514'), [21, 48.7]).datumShift,
    ).toEqual({name: 'S-JTSK to WGS 84 (4)', accuracyM: 1});
  });

  it('tells US survey feet from feet', () => {
    expect(
      ['EPSG:2263', 'EPSG:2222', 'EPSG:4326'].map(getSystem).map(getLinearUnit),
    ).toEqual(['usSurveyFoot', 'foot', null]);
  });
});

describe('createTransformer', () => {
  it('returns grid coordinates through a seven-parameter shift to 0.01 mm', () => {
    const {toWgs84, fromWgs84} = createTransformer(getSystem('EPSG:31287'));
    const [x, y] = fromWgs84(toWgs84([625_000, 483_000]));
    expect(Math.hypot(x - 625_000, y - 483_000)).toBeLessThan(1e-5);
  });

  it.each([[[NaN, 0]], [[500_000, 5_800_000]]])(
    'refuses %j as degrees',
    position => {
      expect(() =>
        createTransformer(getSystem('EPSG:4326')).toWgs84(position),
      ).toThrow('outsideRange');
    },
  );
});

describe('createCustomSystem', () => {
  it.each([
    ['+proj=utm +zone=33 +datum=OSGB37', 'invalidValue'],
    ['+proj=utm +zone=33 +datum=NAD27', 'invalidValue'],
    ['+proj=utm +zone=33 +ellps=besel', 'invalidValue'],
    ['+proj=utm +zone=33 +datum=WGS84 +units=feet', 'invalidValue'],
    ['+proj=utm +zone=61 +datum=WGS84', 'invalidValue'],
    ['+proj=tmerc +lon_0=15,5 +datum=WGS84', 'invalidValue'],
    ['+proj=tmerc +ellps=bessel +towgs84=1,2', 'invalidValue'],
    ['+proj=tmerk +datum=WGS84', 'invalidValue'],
    ['+proj=utm +datum=WGS84', 'missingParameter'],
    ['+proj=tmerc +lon_0=15', 'missingParameter'],
    ['', 'missingParameter'],
    ['+proj=tmerc +lon0=15 +datum=WGS84', 'unknownParameter'],
    ['+proj=tmerc +ellps=airy +nadgrids=@OSTN15.gsb', 'unknownGrid'],
    ['+proj=lcc +lat_1=30 +lat_2=-30 +datum=WGS84', 'unsupportedSystem'],
  ])('refuses "%s"', (definition, expectedError) => {
    expect(() => createCustomSystem('Site', definition)).toThrow(expectedError);
  });

  it('reads a value with a plus sign', () => {
    const system = createCustomSystem(
      'Site',
      '+proj=tmerc +lon_0=+15 +x_0=5e+5 +datum=WGS84',
    );
    expect(createTransformer(system).fromWgs84([15, 0])[0]).toBeCloseTo(
      500_000,
      6,
    );
  });
});

describe('convertFrameToWgs84', () => {
  it('cancels the shift of a grid that is on the caster’s frame', () => {
    const nullShiftGrid = getSystem('EPSG:25833');
    const grid = {
      ...nullShiftGrid,
      definition: nullShiftGrid.definition.replace('0,0,0', '0.5,0.6,0.7'),
    };

    const [easting] = createTransformer(grid).fromWgs84(
      convertFrameToWgs84([15, 52], 'ETRS89', grid),
    );

    expect(easting).toBeCloseTo(500_000, 4);
  });
});
