import Papa from 'papaparse';

import {createFeatures, updateFeature} from '@/database/features/editFeatures';
import {createLayer, listLayers} from '@/database/layers';
import {createProject} from '@/database/projects';
import {listStakedPoints} from '@/database/stakedPoints';
import {solveDirect} from '@/geodesy/measurement';
import type {HeightReference} from '@/models/coordinateSystem';
import type {Geometry, Position} from '@/models/geometry';

import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {ensureCaptureLayer} from '../drawing/ensureCaptureLayer';
import {findNearestTarget, findNextListedTarget} from './findNextTarget';
import {formatStakedCsv} from './formatStakedCsv';
import {loadTargets} from './loadTargets';
import {saveStakedPoint} from './saveStakedPoint';
import {MAX_TARGET_COUNT} from './session';
import {computeStakedResults} from './stakedResult';
import type {Target} from './target';

const ORIGIN = [15, 50];

function createPegs(pegCount: number): Geometry[] {
  return Array.from({length: pegCount}, (_, index) => ({
    type: 'Point',
    coordinates: [...solveDirect(ORIGIN, 90, 10 * index), 100],
  }));
}

async function createDesign(
  geometries: Geometry[],
  heightReference: HeightReference = 'seaLevel',
) {
  const {database} = await createTestContext();
  const {projectId, layerId, features} = await database.write(
    async transaction => {
      const project = await createProject(transaction, 'Plot');
      const layer = await createLayer(transaction, project.id, {
        name: 'Design',
        kind: 'mixed',
        heightReference,
      });
      const drafts = geometries.map((geometry, index) => ({
        layerId: layer.id,
        kind: 'waypoint' as const,
        name: `Peg ${index + 1}`,
        geometry,
      }));
      return {
        projectId: project.id,
        layerId: layer.id,
        features: await createFeatures(transaction, project.id, drafts),
      };
    },
  );
  return {
    database,
    projectId,
    features,
    loadLayer: () => loadTargets(database, {kind: 'layer', layerId}),
    stake: (target: Target, position: Position, name = target.name) =>
      database.write(transaction =>
        saveStakedPoint(transaction, projectId, {
          name,
          target,
          measured: createMeasuredPosition(position),
          toleranceM: 0.05,
        }),
      ),
    readResults: async () =>
      computeStakedResults(await listStakedPoints(database, projectId)),
  };
}

describe('loadTargets', () => {
  it('lists every point of a layer that spans several pages', async () => {
    const {loadLayer} = await createDesign(createPegs(501));
    expect((await loadLayer()).at(-1)?.name).toBe('Peg 501');
  });

  it('refuses a layer above the limit', async () => {
    const {loadLayer} = await createDesign(createPegs(MAX_TARGET_COUNT + 1));
    await expect(loadLayer()).rejects.toThrow('tooManyTargets');
  });

  it('lists each corner of an area once', async () => {
    const ring = [ORIGIN, [15.001, 50], [15, 50.001], ORIGIN];
    const {database, features} = await createDesign([
      {type: 'Polygon', coordinates: [ring]},
    ]);
    const featureId = features[0].id;
    expect(
      await loadTargets(database, {kind: 'vertices', featureId}),
    ).toHaveLength(3);
  });

  it('drops a repeated vertex of a line', async () => {
    const {database, features} = await createDesign([
      {type: 'LineString', coordinates: [ORIGIN, ORIGIN, [15, 50.001]]},
    ]);
    const featureId = features[0].id;
    expect(
      await loadTargets(database, {kind: 'line', featureId}),
    ).toMatchObject([{positions: [ORIGIN, [15, 50.001]]}]);
  });
});

describe('the next target', () => {
  it('skips staked targets and wraps around in listed order', async () => {
    const targets = await (await createDesign(createPegs(4))).loadLayer();
    const stakedKeys = new Set([targets[0].key, targets[3].key]);
    expect(
      findNextListedTarget(targets, stakedKeys, targets[2].key)?.name,
    ).toBe('Peg 2');
  });

  it('is the nearest one that is not staked', async () => {
    const targets = await (await createDesign(createPegs(4))).loadLayer();
    const stakedKeys = new Set([targets[2].key]);
    const position = solveDirect(ORIGIN, 90, 22);
    expect(findNearestTarget(targets, stakedKeys, null, position)?.name).toBe(
      'Peg 4',
    );
  });
});

describe('a staked point', () => {
  it('holds its differences from the design', async () => {
    const {loadLayer, stake, readResults} = await createDesign(createPegs(1));
    const [target] = await loadLayer();
    await stake(target, [...solveDirect(ORIGIN, 180, 0.03), 98.5]);
    expect(await readResults()).toMatchObject([
      {
        targetKey: target.key,
        deltaNorthM: expect.closeTo(-0.03, 5),
        deltaEastM: expect.closeTo(0, 5),
        cutFillM: 1.5,
        isWithinTolerance: true,
      },
    ]);
  });

  it('goes to one layer of staked points, apart from the design', async () => {
    const design = await createDesign(createPegs(2));
    for (const target of await design.loadLayer()) {
      await design.stake(target, ORIGIN);
    }
    const layers = await listLayers(design.database, design.projectId);
    expect(layers.map(({name}) => name)).toEqual(['Design', 'Staked points']);
  });

  it('does not make its layer the default for waypoints', async () => {
    const {database, projectId, loadLayer, stake} = await createDesign(
      createPegs(1),
    );
    await stake((await loadLayer())[0], ORIGIN);
    const layer = await database.write(transaction =>
      ensureCaptureLayer(transaction, projectId, 'point'),
    );
    expect(layer.name).toBe('Waypoints');
  });

  it('no longer counts once its measured point is deleted', async () => {
    const design = await createDesign(createPegs(1));
    const {featureId} = await design.stake(
      (await design.loadLayer())[0],
      ORIGIN,
    );
    await design.database.write(transaction =>
      updateFeature(transaction, featureId, {deletedAt: 1}),
    );
    expect(await design.readResults()).toEqual([]);
  });
});

describe('formatStakedCsv', () => {
  async function exportRow(
    reference: HeightReference,
    {name = 'Peg 1', unit = 'metre' as 'metre' | 'foot'} = {},
  ) {
    const design = await createDesign(createPegs(1), reference);
    await design.stake((await design.loadLayer())[0], [15, 50, 98.5], name);
    const results = await design.readResults();
    const text = await formatStakedCsv(results, {format: 'utm'}, unit);
    return Papa.parse<Record<string, string>>(text, {header: true}).data[0];
  }

  it('writes grid coordinates', async () => {
    // PROJ: 15°E 50°N in EPSG:32633.
    expect(await exportRow('seaLevel')).toMatchObject({
      staked_easting: '500000',
      staked_northing: '5538630.703',
    });
  });

  it('writes differences that agree with the grid coordinates', async () => {
    const design = await createDesign(createPegs(1));
    // 1° east of the central meridian, the grid is rotated and scaled against the ground.
    await design.stake((await design.loadLayer())[0], [16, 50]);
    const text = await formatStakedCsv(
      await design.readResults(),
      {format: 'utm'},
      'metre',
    );
    const [row] = Papa.parse<Record<string, number>>(text, {
      header: true,
      dynamicTyping: true,
    }).data;
    expect(row.delta_northing).toBeCloseTo(
      row.staked_northing - row.design_northing,
      2,
    );
  });

  it('writes both heights of an ellipsoidal design above the ellipsoid', async () => {
    expect(await exportRow('ellipsoidal')).toMatchObject({
      design_height_m: '100',
      staked_height_m: '142.5',
      fill_m: '-42.5',
    });
  });

  it('leaves out a design height whose reference is unknown', async () => {
    expect(await exportRow('unknown')).toMatchObject({
      design_height_m: '',
      fill_m: '',
    });
  });

  it('converts lengths to feet', async () => {
    expect((await exportRow('seaLevel', {unit: 'foot'})).fill_ft).toBe('4.921');
  });

  it('keeps a name from running as a formula', async () => {
    expect((await exportRow('seaLevel', {name: '=A1,"x"'})).name).toBe(
      '\'=A1,"x"',
    );
  });
});
