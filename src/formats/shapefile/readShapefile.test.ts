import fc from 'fast-check';
import {zipSync} from 'fflate';

import type {TestRecord} from '../../../dev/testing/buildShapefile';
import {
  buildShapefile,
  createPoint,
  createSquare,
  ESRI_PRJ,
  SHAPE_TYPES,
} from '../../../dev/testing/buildShapefile';
import {
  importShapefile,
  importTestFiles,
} from '../../../dev/testing/importTestFiles';

async function readGeometry(shapeType: number, record: TestRecord) {
  return (await importShapefile({shapeType, records: [record]})).features[0]
    .geometry;
}

describe('shapes', () => {
  it('reprojects UTM 33N to WGS84', async () => {
    const {features} = await importShapefile({
      prj: ESRI_PRJ.utm33n,
      records: [{parts: [[[501234.567, 5812345.678]]]}],
    });
    expect(features[0].geometry).toEqual({
      type: 'Point',
      coordinates: [
        expect.closeTo(15.018170713, 8),
        expect.closeTo(52.461283755, 8),
      ],
    });
  });

  it('finds the records after unused bytes through the .shx', async () => {
    const {features} = await importShapefile({
      records: [createPoint(1), createPoint(2, {gapByteCount: 16})],
    });
    expect(features[1].geometry).toEqual({type: 'Point', coordinates: [2, 50]});
  });

  it('reads a last record whose length the .shx overstates', async () => {
    const files = buildShapefile('layer', {records: [createPoint(1)]});
    files['layer.shx'][107] += 4;
    expect((await importTestFiles(files)).features).toHaveLength(1);
  });

  it('reads consecutive records without a .shx', async () => {
    const files = buildShapefile('layer', {
      records: [createPoint(1), createPoint(2)],
    });
    delete files['layer.shx'];
    expect((await importTestFiles(files)).features).toHaveLength(2);
  });

  it('asks for the .shx when the records have gaps', async () => {
    const files = buildShapefile('layer', {
      records: [createPoint(1), createPoint(2, {gapByteCount: 16})],
    });
    delete files['layer.shx'];
    await expect(importTestFiles(files)).rejects.toThrow('missingShx');
  });

  it('keeps the attributes of a null shape', async () => {
    const {features} = await importShapefile({
      columns: [['ID', 'N', 3]],
      records: [{parts: [], cells: ['7']}],
    });
    expect(features).toMatchObject([{geometry: null, values: {ID: 7}}]);
  });

  it('gives a hole to the ring that contains it, not to one whose bounds do', async () => {
    const outer = createSquare(0, 0, 20);
    const hole = createSquare(4, 4, 2).reverse();
    const lake = [
      [1, 1],
      [19, 1],
      [19, 19],
      [18, 19],
      [18, 2],
      [1, 2],
      [1, 1],
    ];
    const island = [
      [1.2, 1.2],
      [1.2, 1.8],
      [18.2, 1.8],
      [18.2, 18],
      [18.8, 18],
      [18.8, 1.2],
      [1.2, 1.2],
    ];
    expect(
      await readGeometry(SHAPE_TYPES.polygon, {
        parts: [outer, lake, island, hole],
      }),
    ).toEqual({
      type: 'MultiPolygon',
      coordinates: [[outer, lake, hole], [island]],
    });
  });

  it('keeps a separate ring that is wound the wrong way', async () => {
    const parts = [createSquare(0, 0, 1), createSquare(5, 5, 1).reverse()];
    expect(await readGeometry(SHAPE_TYPES.polygon, {parts})).toEqual({
      type: 'MultiPolygon',
      coordinates: [[parts[0]], [parts[1]]],
    });
  });

  it('reads the heights of a line that has an empty part', async () => {
    const line = [
      [1, 2, 30],
      [3, 4, 50],
    ];
    expect(
      await readGeometry(SHAPE_TYPES.polylineZ, {parts: [[], line]}),
    ).toEqual({type: 'LineString', coordinates: line});
  });

  it('turns the triangle strip of a MultiPatch into polygons', async () => {
    const [a, b, c, d] = [
      [0, 0, 1],
      [0, 1, 2],
      [1, 0, 3],
      [1, 1, 4],
    ];
    expect(
      await readGeometry(SHAPE_TYPES.multiPatch, {
        parts: [[a, b, c, d]],
        partTypes: [0],
      }),
    ).toEqual({
      type: 'MultiPolygon',
      coordinates: [[[a, b, c, a]], [[b, c, d, b]]],
    });
  });

  it('reads the no-data value as a missing height', async () => {
    expect(
      await readGeometry(SHAPE_TYPES.pointZ, {parts: [[[1, 2, -1e39]]]}),
    ).toEqual({type: 'Point', coordinates: [1, 2]});
  });

  it('reads a record that is too long for one step', async () => {
    const ring = Array.from({length: 17_000}, (_, index) => [
      index / 1024,
      index % 2,
    ]);
    const parts = [[...ring, ring[0]]];
    expect(await readGeometry(SHAPE_TYPES.polygon, {parts})).toEqual({
      type: 'Polygon',
      coordinates: parts,
    });
  });

  it('keeps shapes and rows paired across batches', async () => {
    const records = Array.from({length: 1500}, (_, index) =>
      createPoint(index / 10, {cells: [String(index)]}),
    );
    const {features} = await importShapefile({
      columns: [['ID', 'N', 4]],
      records,
    });
    expect(features.map(({geometry, values}) => [geometry, values.ID])).toEqual(
      records.map((_, index) => [
        {type: 'Point', coordinates: [index / 10, 50]},
        index,
      ]),
    );
  });
});

describe('files', () => {
  it('asks for the coordinate system without a .prj', async () => {
    await expect(
      importShapefile({prj: null, records: [createPoint(1)]}),
    ).rejects.toThrow('questions.system');
  });

  it('asks when the coordinates do not fit the .prj', async () => {
    await expect(
      importShapefile({records: [{parts: [[[501234, 5812345]]]}]}),
    ).rejects.toThrow('systemMismatch');
  });

  it('makes one layer of each shapefile in a zip, whatever the directory and letter case', async () => {
    const files = {
      ...buildShapefile('a/trees', {records: [createPoint(1)]}),
      ...buildShapefile('__MACOSX/a/._trees', {records: []}),
    };
    for (const [name, bytes] of Object.entries(
      buildShapefile('b/c/poles', {records: [createPoint(2)]}),
    )) {
      files[name.endsWith('.shp') ? name : name.toUpperCase()] = bytes;
    }
    const {layers} = await importTestFiles({'survey.zip': zipSync(files)});
    expect(layers.map(layer => layer.name)).toEqual(['trees', 'poles']);
  });

  it('refuses every truncated .shp, .shx or .dbf', async () => {
    const files = buildShapefile('layer', {
      columns: [['TEXT', 'C', 6]],
      records: ['a', 'b', 'c'].map(cell => createPoint(1, {cells: [cell]})),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('layer.shp', 'layer.shx', 'layer.dbf'),
        fc.nat(),
        async (name, length) => {
          const truncated = files[name].subarray(
            0,
            length % files[name].length,
          );
          await expect(
            importTestFiles({...files, [name]: truncated}),
          ).rejects.toThrow('importing:errors');
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });
});
