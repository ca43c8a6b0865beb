import {importTestFiles} from '../../../dev/testing/importTestFiles';

function importGpx(body: string) {
  return importTestFiles({
    'walk.gpx': `<gpx version="1.1" xmlns:x="x">${body}</gpx>`,
  });
}

function createPoints(tagName: string, ...longitudes: number[]): string {
  return longitudes.map(lon => `<${tagName} lat="50" lon="${lon}"/>`).join('');
}

describe('GPX import', () => {
  it('makes a layer of each kind that the file has', async () => {
    const {layers} = await importGpx(
      `${createPoints('wpt', 1)}<rte>${createPoints('rtept', 1, 2)}</rte>`,
    );
    expect(layers.map(({name, kind}) => [name, kind])).toEqual([
      ['walk waypoints', 'point'],
      ['walk routes', 'line'],
    ]);
  });

  it('names the sensor readings of track points as skipped', async () => {
    const point =
      '<trkpt lat="50" lon="1"><extensions><x:hr>90</x:hr></extensions></trkpt>';
    const {summary} = await importGpx(
      `<trk><trkseg>${point}${createPoints('trkpt', 2)}</trkseg></trk>`,
    );
    expect(summary.problems).toMatchObject([
      {reason: 'unstoredDetail', items: ['hr']},
    ]);
  });

  it('keeps the segments of a track apart and drops empty ones', async () => {
    const {features} = await importGpx(
      `<trk><trkseg>${createPoints('trkpt', 1, 2)}</trkseg><trkseg/><trkseg>${createPoints('trkpt', 3, 4)}</trkseg></trk>`,
    );
    expect(features[0].geometry).toEqual({
      type: 'MultiLineString',
      coordinates: [
        [
          [1, 50],
          [2, 50],
        ],
        [
          [3, 50],
          [4, 50],
        ],
      ],
    });
  });

  it('reads track times as UTC unless they name a zone', async () => {
    const points = ['1970-01-01T00:00:01', '1970-01-01T02:00:02+02:00', '']
      .map(time => `<trkpt lat="1" lon="2"><time>${time}</time></trkpt>`)
      .join('');
    const {features} = await importGpx(`<trk><trkseg>${points}</trkseg></trk>`);
    expect(features[0].vertexTimes).toEqual([1000, 2000, null]);
  });

  it('tells a height of 0 from a missing one', async () => {
    const {features} = await importGpx(
      '<wpt lat="1" lon="2"><ele>0</ele></wpt><wpt lat="1" lon="2"><ele/></wpt>',
    );
    expect(features.map(({geometry}) => geometry)).toMatchObject([
      {coordinates: [2, 1, 0]},
      {coordinates: [2, 1]},
    ]);
  });

  it('keeps standard and extension elements as attributes', async () => {
    const {features} = await importGpx(
      '<wpt lat="1" lon="2"><hdop>1.2</hdop><extensions><x:a><x:Category>007</x:Category></x:a></extensions></wpt>',
    );
    expect(features[0].values).toEqual({hdop: 1.2, Category: '007'});
  });

  it('reports a waypoint without a latitude', async () => {
    const {summary} = await importGpx(
      `${createPoints('wpt', 1)}<wpt lat="" lon="2"><name>B</name></wpt>`,
    );
    expect(summary.problems).toMatchObject([
      {reason: 'badPoint', items: ['B']},
    ]);
  });
});
