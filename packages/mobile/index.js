// The phone's entry point: builds the services on the native device. It also
// runs without a screen, when a notification action starts the process.

// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { readBuildConfig } from './src/native/buildConfig';
import { createNativeDevice } from './src/native/createNativeDevice';
import { startNotificationActions } from './src/native/notificationActions';
import { createEventSocket } from './src/services/realtime/eventSocket';
import { createAppServices } from './src/stores/createAppServices';

const { apiUrl, mapboxAccessToken } = readBuildConfig();

const device = createNativeDevice(mapboxAccessToken);
const servicesPromise = createAppServices({
  device,
  apiUrl,
  eventSocket: createEventSocket(apiUrl),
});

startNotificationActions(servicesPromise);

function PhoneApp() {
  return <App device={device} servicesPromise={servicesPromise} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
