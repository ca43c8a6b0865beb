import {createRoot} from 'react-dom/client';
import {View} from 'react-native';

import {applyLanguage} from '@/locales/applyLanguage';
import {stopRuntime} from '@/runtime/runningApp';
import type {DeviceServices} from '@/services/DeviceServices';

import App from '../../App';
import {addSampleBaseMaps} from '../sample/addSampleBaseMaps';
import {loadSampleProject} from '../sample/loadSampleProject';
import {createHardwareStandIns} from '../standIns/createHardwareStandIns';
import type {Simulator} from '../standIns/Simulator';
import {createSimulator} from '../standIns/Simulator';
import {createBrowserDocuments} from './browserDocuments';
import {createBrowserCamera, createBrowserPhotoLibrary} from './browserPhotos';
import {createBrowserTcp} from './browserTcp';
import {DeveloperPanel} from './panel/DeveloperPanel';
import {connectRemoteStorage} from './remoteStorage';
import {seedDatabase} from './seedDatabase';

declare global {
  interface Window {
    /** The end-to-end tests control the simulated hardware through this. */
    simulator: Simulator;
    /** Changes the language without leaving the current screen, for the screenshots. */
    switchLanguage(code: string): Promise<void>;
    /** Starts the app again without a reload, so the tests keep its compiled code. */
    remountApp(): Promise<void>;
  }
}

/** A phone stays offline, or without a permission, when an app restarts. */
function persistPhoneState({phone}: Simulator): void {
  phone.update(JSON.parse(sessionStorage.getItem('phoneState') ?? '{}'));
  phone.subscribe(() => {
    const {isOffline, permissions} = phone.get();
    sessionStorage.setItem(
      'phoneState',
      JSON.stringify({isOffline, permissions}),
    );
  });
}

export async function mountApp(root: HTMLElement): Promise<void> {
  const simulator = createSimulator();
  persistPhoneState(simulator);
  window.simulator = simulator;
  const {storage, disconnect} = await connectRemoteStorage(simulator);
  await seedDatabase(storage, {
    baseMaps: context => addSampleBaseMaps(context, location.origin),
    sampleProject: loadSampleProject,
  });
  const services: DeviceServices = {
    ...storage,
    ...createHardwareStandIns(simulator),
    tcp: createBrowserTcp(simulator),
    camera: createBrowserCamera(storage.files),
    photoLibrary: createBrowserPhotoLibrary(storage.files),
    documents: createBrowserDocuments(storage.files),
    locale: {
      getPreferredLanguageTags: () =>
        navigator.languages.map(tag => tag.replace('@posix', '')),
      isRightToLeft: () => document.dir === 'rtl',
      setRightToLeft(isRightToLeft) {
        document.dir = isRightToLeft ? 'rtl' : 'ltr';
        renderApp();
      },
    },
    secrets: {
      read: async key => localStorage.getItem(`secret/${key}`),
      write: async (key, secret) =>
        localStorage.setItem(`secret/${key}`, secret),
      remove: async key => localStorage.removeItem(`secret/${key}`),
    },
  };
  window.switchLanguage = code => applyLanguage(services.locale, code);

  const appRoot = createRoot(root);
  function renderApp(): void {
    // react-native-web resolves start and end styles from the nearest `dir` prop.
    const webProps = {dir: document.dir || 'ltr'};
    appRoot.render(
      <View className="flex-1" {...webProps}>
        <App services={services} />
      </View>,
    );
  }
  renderApp();
  window.remountApp = async () => {
    appRoot.unmount();
    await stopRuntime(services);
    disconnect();
    await mountApp(root);
  };

  const panelContainer = window.parent.document.getElementById('panel');
  if (panelContainer) {
    const panel = window.parent.document.createElement('div');
    panelContainer.replaceChildren(panel);
    createRoot(panel).render(<DeveloperPanel simulator={simulator} />);
  }
}
