import {createFeatures} from '@/database/features/editFeatures';
import {createProject} from '@/database/projects';

import {createTestContext} from '../../../dev/testing/createTestContext';
import {createDrawing} from './drawing';
import {DrawingSession} from './DrawingSession';
import {createFeatureDraft} from './saveDrawing';

async function drawRoute() {
  const context = await createTestContext();
  const {id: projectId} = await context.database.write(transaction =>
    createProject(transaction, 'Plot A'),
  );
  const session = new DrawingSession(context, projectId);
  session.begin(createDrawing('route'));
  for (const lon of [1, 2, 3]) {
    session.placeVertex({position: [lon, 0]});
  }
  const restartSession = async () => {
    const restarted = new DrawingSession(context, projectId);
    await restarted.restore();
    return restarted;
  };
  return {...context, projectId, session, restartSession};
}

function listLongitudes(session: DrawingSession): number[] | undefined {
  return session
    .getState()
    ?.shape.paths[0].vertices.map(({position}) => position[0]);
}

it('undoes the last vertex', async () => {
  const {session} = await drawRoute();
  session.undo();
  expect(listLongitudes(session)).toEqual([1, 2]);
});

it('redoes an undone vertex', async () => {
  const {session} = await drawRoute();
  session.undo();
  session.redo();
  expect(listLongitudes(session)).toEqual([1, 2, 3]);
});

it('has nothing to redo after a new edit', async () => {
  const {session} = await drawRoute();
  session.undo();
  session.placeVertex({position: [9, 0]});
  session.redo();
  expect(listLongitudes(session)).toEqual([1, 2, 9]);
});

it('moves the selected vertex instead of adding one', async () => {
  const {session} = await drawRoute();
  session.selectVertex({pathIndex: 0, vertexIndex: 1});
  session.placeVertex({position: [9, 0]});
  expect(listLongitudes(session)).toEqual([1, 9, 3]);
});

it('restores the shape after a restart', async () => {
  const {restartSession} = await drawRoute();
  expect(listLongitudes(await restartSession())).toEqual([1, 2, 3]);
});

it('does not restore a shape whose form was saved', async () => {
  const {database, projectId, session, restartSession} = await drawRoute();
  await database.write(async transaction =>
    createFeatures(transaction, projectId, [
      await createFeatureDraft(transaction, projectId, session.getState()!),
    ]),
  );
  expect((await restartSession()).getState()).toBeNull();
});

it('moves a stored waypoint instead of adding a second point', async () => {
  const {session} = await drawRoute();
  session.begin({
    ...createDrawing('waypoint'),
    shape: {paths: [{vertices: [{position: [1, 0]}]}]},
  });
  session.placeVertex({position: [9, 0]});
  expect(session.getState()?.shape.paths).toEqual([
    {vertices: [{position: [9, 0]}]},
  ]);
});
