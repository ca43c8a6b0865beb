import './src/device/polyfills';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createDeviceServices} from './src/device/createDeviceServices';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
