import fc from 'fast-check';

import {createProject} from '@/database/projects';
import {shiftGridTable} from '@/database/shiftGrids';
import type {CoordinateSystem} from '@/models/coordinateSystem';

import type {TestSubgrid} from '../../dev/testing/createNtv2File';
import {createNtv2File} from '../../dev/testing/createNtv2File';
import {createTestStorage} from '../../dev/testing/createTestStorage';
import {findSystemByCode} from './catalogue';
import {createTransformer} from './createTransformer';
import {Ntv2Grid} from './ntv2';
import {applyShiftGrid, importShiftGrid} from './shiftGrids';

const PARENT: TestSubgrid = {
  bounds: [6, 47, 15, 55],
  eastShiftArcSeconds: 36,
  northShiftArcSeconds: -72,
};
const CHILD: TestSubgrid = {
  bounds: [9, 48, 10, 49],
  eastShiftArcSeconds: 18,
  northShiftArcSeconds: 0,
};
const DHDN = findSystemByCode('EPSG:4314') as CoordinateSystem;

async function setUpImport() {
  const context = await createTestStorage();
  const project = await context.database.write(transaction =>
    createProject(transaction, 'Plot A'),
  );
  const path = `${context.services.files.cacheDirectory}/grid.gsb`;
  await context.services.files.writeFile(path, createNtv2File([PARENT]));
  return {
    importGrid: (system: CoordinateSystem) =>
      importShiftGrid(context, project.id, system, {name: 'grid.gsb', path}),
    listGrids: () => shiftGridTable.list(context.database, project.id),
  };
}

describe('Ntv2Grid', () => {
  it('uses the finest subgrid that holds the position', () => {
    expect(
      new Ntv2Grid(createNtv2File([PARENT, CHILD])).shiftForward([9.5, 48.5]),
    ).toEqual([9.505, 48.5]);
  });

  it('refuses every truncated file', () => {
    const file = createNtv2File([PARENT, CHILD]);
    fc.assert(
      fc.property(fc.nat(file.length - 1), length => {
        expect(() => new Ntv2Grid(file.subarray(0, length))).toThrow(
          'invalidGridFile',
        );
      }),
      {seed: 1},
    );
  });
});

describe('importShiftGrid', () => {
  it('replaces the system’s own shift', async () => {
    const {importGrid} = await setUpImport();
    const {toWgs84} = createTransformer(
      applyShiftGrid(DHDN, await importGrid(DHDN)),
    );
    expect(toWgs84([10, 50])).toEqual([10.01, 49.98]);
  });

  it('gives no position outside the grid', async () => {
    const {importGrid} = await setUpImport();
    const {fromWgs84} = createTransformer(
      applyShiftGrid(DHDN, await importGrid(DHDN)),
    );
    expect(() => fromWgs84([20, 50])).toThrow('outsideRange');
  });

  it('refuses a grid from another ellipsoid', async () => {
    const {importGrid} = await setUpImport();
    await expect(
      importGrid(findSystemByCode('EPSG:27700') as CoordinateSystem),
    ).rejects.toThrow('wrongGrid');
  });

  it('stores the same file once', async () => {
    const {importGrid, listGrids} = await setUpImport();
    await importGrid(DHDN);
    await importGrid(DHDN);
    expect(await listGrids()).toHaveLength(1);
  });
});
