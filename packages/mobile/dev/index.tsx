// The preview's entry point: the same App on a simulated phone, with a panel
// that drives the fakes.

import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../App';
import { createEventSocket } from '../src/services/realtime/eventSocket';
import { createAppServices } from '../src/stores/createAppServices';
import { createFakeDevice } from './fakes/createFakeDevice';
import { connectThroughFakeNetwork } from './fakes/network';
import { API_URL } from './preview/addresses';
import { BrowserDateTimePicker } from './preview/BrowserDateTimePicker';
import { browserPhotoPicker } from './preview/browserPhotoPicker';
import { browserStorage } from './preview/browserStorage';
import { MapLibreView } from './preview/MapLibreView';
import './preview/preview.css';
import { createSimulator } from './simulator/createSimulator';
import { SimulatorPanel } from './simulator/SimulatorPanel';

// BottomSheetTextInput calls a method that react-native-web names differently.
TextInput.State.currentlyFocusedInput ??= TextInput.State
  .currentlyFocusedField as never;

// To reveal a focused field, a browser scrolls even views that only clip their
// content. That would move the sheet over SOS; a phone never does it.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflow === 'hidden'
    ) {
      target.scrollTo(0, 0);
    }
  },
  { capture: true }
);

function getRoot(elementId: string) {
  return createRoot(document.getElementById(elementId)!);
}

const device = createFakeDevice(browserStorage);
const browserDevice = {
  ...device,
  photoPicker: browserPhotoPicker,
  DateTimePicker: BrowserDateTimePicker,
  MapView: MapLibreView,
};
const servicesPromise = createAppServices({
  device: browserDevice,
  apiUrl: API_URL,
  ...connectThroughFakeNetwork(
    device.connectivity,
    axios.getAdapter('xhr'),
    createEventSocket(API_URL)
  ),
});

getRoot('phone').render(
  <App device={browserDevice} servicesPromise={servicesPromise} />
);

void servicesPromise.then(services => {
  window.simulator = createSimulator(device, services);
  getRoot('simulator-panel').render(
    <SimulatorPanel simulator={window.simulator} />
  );
});
