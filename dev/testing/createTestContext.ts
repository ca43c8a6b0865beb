import {createStore} from 'jotai/vanilla';

import {initializeTranslations} from '@/locales/translations';
import type {AppContext} from '@/runtime/AppContext';
import type {DeviceServices} from '@/services/DeviceServices';

import type {NodeStorage} from '../node/NodeStorage';
import {createNodeTcp} from '../node/nodeTcp';
import {createHardwareStandIns} from '../standIns/createHardwareStandIns';
import type {Simulator} from '../standIns/Simulator';
import {createSimulator} from '../standIns/Simulator';
import {createTestStorage} from './createTestStorage';

export interface TestContext extends AppContext {
  simulator: Simulator;
  storage: NodeStorage;
}

/** An empty app on real storage and simulated hardware. No controller is running. */
export async function createTestContext(
  overrides: Partial<DeviceServices> = {},
): Promise<TestContext> {
  await initializeTranslations();
  const {
    database,
    storage,
    services: storageServices,
  } = await createTestStorage();
  const simulator = createSimulator();
  const services: DeviceServices = {
    ...storageServices,
    ...createHardwareStandIns(simulator),
    tcp: createNodeTcp(),
    camera: {Preview: () => null},
    photoLibrary: {pick: async () => []},
    documents: {
      pick: async () => [],
      share: async () => true,
      watchIncoming: () => () => {},
    },
    locale: {
      getPreferredLanguageTags: () => ['en'],
      isRightToLeft: () => false,
      setRightToLeft: () => {},
    },
    ...overrides,
  };
  return {database, storage, services, simulator, store: createStore()};
}
