import 'react-native-get-random-values';
import '../../global.css';
import {AppRegistry, DevSettings} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import type {AppServices} from '../../src/platform/AppServices';
import {createNativeServices} from '../../src/platform/native/createNativeServices';
import {FAKE_OUTCOME_LABELS, FakeCardReader, type FakeOutcome} from '../standIns/FakeCardReader';

/** Connecting a reader at this network address, in Settings → Devices, selects the fake. */
const FAKE_READER_HOST = 'fake';

const nativeServices = createNativeServices();
const fakeReader = new FakeCardReader(nativeServices.storage, 1500);
const services: AppServices = {
  ...nativeServices,
  createCardTerminal: options =>
    options.address.kind === 'tcp' && options.address.host === FAKE_READER_HOST
      ? fakeReader
      : nativeServices.createCardTerminal(options),
};

for (const [outcome, label] of Object.entries(FAKE_OUTCOME_LABELS)) {
  DevSettings.addMenuItem(`Next card: ${label}`, () => fakeReader.queueOutcome(outcome as FakeOutcome));
}

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
