import {deleteProject} from '@/archive/deleteProject';
import {activeProjectIdAtom} from '@/atoms/activeProject';
import {firedAlertsAtom} from '@/atoms/firedAlerts';
import {alertTable, saveAlert} from '@/database/alerts';
import type {Transaction} from '@/database/AppDatabase';
import {createFeatures, updateFeature} from '@/database/features/editFeatures';
import {createLayer} from '@/database/layers';
import {createProject} from '@/database/projects';
import {solveDirect} from '@/geodesy/measurement';
import type {MeasuredPosition} from '@/models/observation';
import {BackgroundWork} from '@/runtime/BackgroundWork';

import {addCleanup} from '../../../dev/testing/cleanup';
import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {ProximityMonitor} from './ProximityMonitor';

const SHAFT = [15, 50];

async function addShaftAlert(transaction: Transaction) {
  const {id: projectId} = await createProject(transaction, 'Mine');
  const layer = await createLayer(transaction, projectId, {
    name: 'Hazards',
    kind: 'point',
  });
  const [feature] = await createFeatures(transaction, projectId, [
    {
      layerId: layer.id,
      kind: 'waypoint',
      name: 'Shaft',
      geometry: {type: 'Point', coordinates: SHAFT},
    },
  ]);
  return saveAlert(transaction, projectId, {
    featureId: feature.id,
    radiusM: 50,
  });
}

async function startMonitor() {
  const context = await createTestContext();
  const alert = await context.database.write(addShaftAlert);
  context.store.set(activeProjectIdAtom, alert.projectId);
  const listeners = new Set<(measured: MeasuredPosition) => void>();
  const monitor = new ProximityMonitor(
    context,
    {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    new BackgroundWork(context.services.background),
  );
  await monitor.start();
  addCleanup(() => monitor.stop());
  const sendFix = (distanceM: number) =>
    listeners.forEach(listener =>
      listener(createMeasuredPosition(solveDirect(SHAFT, 0, distanceM))),
    );
  return {...context, alert, monitor, sendFix};
}

it('announces an entry with a banner, a sound and a vibration', async () => {
  const {monitor, sendFix, store, simulator} = await startMonitor();
  sendFix(40);
  await monitor.stop();
  expect(store.get(firedAlertsAtom)).toMatchObject([
    {title: 'Shaft', body: 'You are within 50 m.'},
  ]);
  expect(simulator.survey.get().soundCounts.alert).toBe(1);
  expect(simulator.phone.get().vibrationCount).toBe(1);
});

it.each([
  {isScreenOff: true, expectedCount: 1},
  {isScreenOff: false, expectedCount: 0},
])(
  'shows $expectedCount notifications when isScreenOff is $isScreenOff',
  async ({isScreenOff, expectedCount}) => {
    const {monitor, sendFix, simulator} = await startMonitor();
    simulator.survey.update({isScreenOff});
    sendFix(40);
    await monitor.stop();
    expect(simulator.survey.get().notifications).toHaveLength(expectedCount);
  },
);

it('does not repeat after an edit made inside the radius', async () => {
  const {monitor, sendFix, database, alert, simulator} = await startMonitor();
  sendFix(40);
  await database.write(transaction =>
    updateFeature(transaction, alert.featureId, {note: 'Fenced'}),
  );
  sendFix(30);
  await monitor.stop();
  expect(simulator.survey.get().soundCounts.alert).toBe(1);
});

it('ignores an alert that is switched off', async () => {
  const {monitor, sendFix, database, alert, store} = await startMonitor();
  await database.write(transaction =>
    alertTable.update(transaction, alert.id, {isActive: false}),
  );
  sendFix(40);
  await monitor.stop();
  expect(store.get(firedAlertsAtom)).toEqual([]);
});

it('ignores an alert whose feature is deleted', async () => {
  const {monitor, sendFix, database, alert, store} = await startMonitor();
  await database.write(transaction =>
    updateFeature(transaction, alert.featureId, {deletedAt: 1}),
  );
  sendFix(40);
  await monitor.stop();
  expect(store.get(firedAlertsAtom)).toEqual([]);
});

it('runs the background service from the first fix until it stops', async () => {
  const {monitor, sendFix, simulator} = await startMonitor();
  const states: boolean[] = [];
  simulator.phone.subscribe(() =>
    states.push(simulator.phone.get().isBackgroundRunning),
  );
  sendFix(500);
  await monitor.stop();
  expect(states).toEqual([true, false]);
});

it('ends the banner and the background service when the project is deleted', async () => {
  const app = await startMonitor();
  const isBackgroundRunning = () =>
    app.simulator.phone.get().isBackgroundRunning;
  app.sendFix(40);
  await waitUntil(isBackgroundRunning);
  await deleteProject(app, app.alert.projectId);
  await waitUntil(() => !isBackgroundRunning());
  expect(app.store.get(firedAlertsAtom)).toEqual([]);
});
