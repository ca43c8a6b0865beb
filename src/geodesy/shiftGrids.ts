import {shiftGridTable} from '@/database/shiftGrids';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import {createId} from '@/models/id';
import type {ShiftGrid} from '@/models/shiftGrid';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {getProjectDirectory} from '@/runtime/storagePaths';
import type {LocalDocument} from '@/services/DocumentService';

import {findGrid, Ntv2Grid, registerGrid} from './ntv2';
import {readDefinitionValues, updateProjString} from './projString';
import {readGridFile} from './readGridFile';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const AXIS_TOLERANCE_M = 1;
const KEY_DIGIT_COUNT = 16;

/** Loads the grids of all projects. A system whose grid is absent or damaged reports that when it is used. */
export async function registerShiftGrids({
  database,
  services: {files},
}: StorageContext): Promise<void> {
  for (const {projectId, key, filePath} of await shiftGridTable.rows.select(
    database,
    'WHERE deletedAt IS NULL',
  )) {
    const path = `${getProjectDirectory(files, projectId)}/${filePath}`;
    if (
      !findGrid(key) &&
      (await files.exists(path)) &&
      (await files.computeSha256(path)).startsWith(key)
    ) {
      registerGrid(key, new Ntv2Grid(await readGridFile(files, path)));
    }
  }
}

/** A grid must lead from the system's ellipsoid to that of WGS84 and the modern frames. */
export function canGridShiftSystem(
  grid: Ntv2Grid,
  system: CoordinateSystem,
): boolean {
  return (
    Math.abs(
      grid.sourceSemiMajorAxisM - readDefinitionValues(system.definition).a,
    ) < AXIS_TOLERANCE_M &&
    Math.abs(grid.targetSemiMajorAxisM - WGS84_SEMI_MAJOR_AXIS_M) <
      AXIS_TOLERANCE_M
  );
}

export function applyShiftGrid(
  system: CoordinateSystem,
  {key, name}: ShiftGrid,
): CoordinateSystem {
  return {
    ...system,
    definition: updateProjString(system.definition, {nadgrids: key}),
    datumShift: {name, accuracyM: null},
  };
}

/** Validates an NTv2 file against `system` and copies it into the project, unless it is there already. */
export async function importShiftGrid(
  {database, services: {files}}: StorageContext,
  projectId: string,
  system: CoordinateSystem,
  {name, path}: LocalDocument,
): Promise<ShiftGrid> {
  const grid = new Ntv2Grid(await readGridFile(files, path));
  if (!canGridShiftSystem(grid, system)) {
    throw new UserError('coordinates:errors.wrongGrid', {name: system.name});
  }
  const key = (await files.computeSha256(path)).slice(0, KEY_DIGIT_COUNT);
  const storedGrid = (await shiftGridTable.list(database, projectId)).find(
    candidate => candidate.key === key,
  );
  if (storedGrid && findGrid(key)) {
    return storedGrid;
  }
  const projectDirectory = getProjectDirectory(files, projectId);
  const filePath = `grids/${createId()}.gsb`;
  await files.makeDirectory(`${projectDirectory}/grids`);
  try {
    await files.copyFile(path, `${projectDirectory}/${filePath}`);
    const shiftGrid = await database.write(transaction =>
      storedGrid
        ? shiftGridTable.update(transaction, storedGrid.id, {filePath})
        : shiftGridTable.create(transaction, projectId, {name, key, filePath}),
    );
    registerGrid(key, grid);
    return shiftGrid;
  } catch (error) {
    await files.remove(`${projectDirectory}/${filePath}`);
    throw error;
  }
}
