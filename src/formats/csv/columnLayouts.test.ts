import {findSystemByCode} from '@/geodesy/catalogue';

import {importTestFiles} from '../../../dev/testing/importTestFiles';
import type {ImportAnswers} from '../import/importFiles';

const IN_UTM_33N = {system: findSystemByCode('EPSG:32633')!};
// 501234.567 E, 5812345.678 N in UTM 33N, by PROJ.
const UTM_POSITION = [15.018170713, 52.461283755];

function importCsv(content: string, answers?: ImportAnswers) {
  return importTestFiles({'points.csv': content}, answers);
}

async function readPoint(content: string, answers?: ImportAnswers) {
  return (await importCsv(content, answers)).features[0].geometry;
}

function expectPoint(coordinates: number[], digitCount = 8) {
  return {
    type: 'Point',
    coordinates: coordinates.map(value => expect.closeTo(value, digitCount)),
  };
}

describe('angles', () => {
  it.each([
    ['hemisphere columns after both', 'Lat,Lon,NS,EW\n33.51,70.26,S,W'],
    ['hemisphere columns in front', 'N/S,Lat,E/W,Lon\nS,33.51,W,70.26'],
    ['hemispheres beside units', 'Latitude (deg S),Long (deg W)\n33.51,70.26'],
    ['hemispheres in words', 'South Latitude,West Longitude\n33.51,70.26'],
    [
      'columns of degrees, minutes and seconds',
      'Lat Deg,Lat Min,Lat Sec,Lon Deg,Lon Min,Lon Sec\n-33,30,36,-70,15,36',
    ],
    [
      'columns of degrees, minutes and hemispheres',
      'LatD,LatM,H1,LonD,LonM,H2\n33,30.6,S,70,15.6,W',
    ],
    ['packed DMS', 'Lat (DD.MMSS),Lon (DDD.MMSS)\n-33.3036,-70.1536'],
    [
      'other words in the headings',
      'stop_id,stop_code,stop_lat,stop_lon\n100001,200001,-33.51,-70.26',
    ],
    ['camel case', 'decimalLatitude,decimalLongitude\n-33.51,-70.26'],
  ])('reads %s', async (_description, content) => {
    expect(await readPoint(content)).toEqual(expectPoint([-70.26, -33.51]));
  });

  it('splits at the delimiter of the headings when a cell lists numbers', async () => {
    expect(await readPoint('lat,lon,satellites\n1.5,2.5,x;12;14;17')).toEqual(
      expectPoint([2.5, 1.5]),
    );
  });

  it('takes no hemisphere from a heading that names both', async () => {
    expect(await readPoint('LATITUDE N/S,LONGITUDE E/W\n48.5N,009.5E')).toEqual(
      expectPoint([9.5, 48.5]),
    );
  });
});

describe('both coordinates in one column', () => {
  it.each([
    ['the heading', 'id,"lat, lon",area,depth\n1,"52.5, 15.25",1.5,2.5'],
    ['a reversed heading', 'id;LngLat\n1;(15.25,52.5)'],
    ['hemisphere letters', 'id,Position\n1,52°30′N 15°15′E'],
  ])('takes the order from %s', async (_description, content) => {
    expect(await readPoint(content)).toEqual(expectPoint([15.25, 52.5]));
  });

  it('asks for an order that nothing settles', async () => {
    await expect(importCsv('id,Location\n1,"52.46, 15.01"')).rejects.toThrow(
      'questions.axisOrder',
    );
  });

  it('lists a row with one coordinate', async () => {
    const {summary} = await importCsv(
      'id,LatLon\n1,"52.5, 15.25"\n2,52.5\n3,"52.5, 15.25"',
    );
    expect(summary.problems).toMatchObject([{reason: 'badRow', items: ['3']}]);
  });

  it('stays an attribute beside coordinate columns', async () => {
    const {features} = await importCsv('lat,lon,size\n1.5,2.5,"1.25, 2.75"');
    expect(features[0].values.size).toBe('1.25, 2.75');
  });
});

describe('grid columns', () => {
  it.each([
    [
      'aligned headings of two words',
      'Point ID  Northing  Easting  Elevation  Code\n1  5812345.678  501234.567  10.5  IP',
    ],
    [
      'units after single spaces',
      'Point No Northing (m) Easting (m) Height (m)\n1 5812345.678 501234.567 10.5',
    ],
    [
      'an antenna height before the height',
      'Height (antenna),E,N,Height (m)\n2,501234.567,5812345.678,10.5',
    ],
    [
      'an empty elevation beside an ellipsoidal height',
      'E,N,Elevation,Ellipsoidal height\n501234.567,5812345.678,,10.5',
    ],
    [
      'an abbreviated height',
      'E,N,Ellip. Hgt.,Ortho. Hgt.\n501234.567,5812345.678,50,10.5',
    ],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readPoint(content, IN_UTM_33N)).toEqual(
      expectPoint([...UTM_POSITION, 10.5]),
    );
  });

  it('takes the height unit from a row of units', async () => {
    expect(
      await readPoint('lon,lat,alt\ndeg,deg,ft\n1.5,2.5,100\n1.5,2.5,100'),
    ).toEqual(expectPoint([1.5, 2.5, 30.48]));
  });

  it('does not take a large point number for a coordinate', async () => {
    expect(await readPoint('10001,5812346,501235', IN_UTM_33N)).toEqual(
      expectPoint(UTM_POSITION, 4),
    );
  });

  it.each([
    ['Altitude (feet MSL)', 1199.9976],
    ['ElevFt', 1199.9976],
    ['Elevation (US ft)', 1200],
  ])('takes the height unit from %s', async (heading, expectedHeightM) => {
    expect(await readPoint(`lon,lat,${heading}\n1.5,2.5,3937`)).toEqual(
      expectPoint([1.5, 2.5, expectedHeightM], 4),
    );
  });
});

describe('dates', () => {
  async function readDates(cells: string[]) {
    const rows = cells.map(cell => `1.5,2.5,"${cell}"`);
    const {features} = await importCsv(`lon,lat,seen\n${rows.join('\n')}`);
    return features.map(feature => feature.values.seen);
  }

  it.each([
    ['01/04/2024', '25/03/2024'],
    ['4/1/2024', '3/25/2024'],
    ['1.4.2024', '25.03.2024'],
    ['2024/04/01', '2024/3/25'],
    ['01-Apr-2024', 'March 25, 2024'],
  ])('reads %s and %s', async (...cells) => {
    expect(await readDates(cells)).toEqual(['2024-04-01', '2024-03-25']);
  });

  it.each([
    ['01/04/2024', '02/03/2024'],
    ['25/03/2024', '03/25/2024'],
    ['25/03/2024', 'unknown'],
    ['25/03/24', '26/03/24'],
  ])('keeps %s and %s as text', async (...cells) => {
    expect(await readDates(cells)).toEqual(cells);
  });
});
