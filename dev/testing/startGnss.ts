import {receiverStatusAtom} from '@/atoms/gnss';
import {createProject} from '@/database/projects';
import {addReceiver, saveAntenna} from '@/database/receivers';
import type {Antenna} from '@/models/receiver';
import {DEFAULT_ANTENNA} from '@/models/receiver';
import {BackgroundWork} from '@/runtime/BackgroundWork';

import {addCleanup} from './cleanup';
import {createTestContext} from './createTestContext';
import {ManualClock} from './ManualClock';
import {waitUntil} from './waitUntil';
import {GnssController} from '@/gnss/GnssController';

const GROUND = {lon: 14.5, lat: 50.5, heightM: 400};

export async function startGnss() {
  const context = await createTestContext();
  const {database, services, simulator, store} = context;
  const clock = new ManualClock();
  const backgroundWork = new BackgroundWork(services.background);
  const gnss = new GnssController(context, backgroundWork, clock);
  const project = await database.write(transaction =>
    createProject(transaction, 'Plot A'),
  );
  simulator.gnss.state.update({rateHz: 0});
  await gnss.start();
  addCleanup(() => gnss.stop());
  return {
    ...context,
    gnss,
    clock,
    projectId: project.id,
    async openMap() {
      await gnss.setActiveProject(project.id);
      await gnss.setMapVisible(true);
    },
    /** Returns the position that the app would record. */
    sendEpoch() {
      simulator.gnss.setPosition(GROUND);
      clock.advance(200);
      return gnss.getCurrentPosition();
    },
    waitForReceiver: () =>
      waitUntil(() => store.get(receiverStatusAtom)?.phase === 'connected'),
  };
}

export async function startPhone() {
  const app = await startGnss();
  await app.openMap();
  return app;
}

/** The simulated rover stands on a 2 m pole. */
export async function startRover(antenna: Partial<Antenna> = {poleHeightM: 2}) {
  const app = await startPhone();
  const receiver = await app.database.write(async transaction => {
    const added = await addReceiver(transaction, {
      name: 'Rover',
      transport: 'spp',
      address: 'address',
      port: null,
    });
    await saveAntenna(transaction, added.id, {...DEFAULT_ANTENNA, ...antenna});
    return added;
  });
  await app.gnss.refresh();
  await app.waitForReceiver();
  return {...app, receiver};
}
