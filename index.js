import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import appSettings from './app.json';
import { App } from './src/App';
import { resolveConfig } from './src/resolveConfig';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { startRuntime } from './src/startRuntime';

const config = resolveConfig(appSettings, __DEV__);
const runtimePromise = startRuntime({ config, services: createDeviceServices(config) });

function Root() {
  return <App runtimePromise={runtimePromise} />;
}

AppRegistry.registerComponent(appSettings.name, () => Root);
