import {SERVER_URL} from '@env';
import type {AppServices} from '../../src/platform/AppServices';
import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';
import type {NetworkMonitor} from '../../src/platform/NetworkMonitor';
import {createFakeCamera} from '../standIns/createFakeCamera';
import {createFakeTransport} from '../standIns/createFakeTransport';
import {FakeCardReader} from '../standIns/FakeCardReader';
import {selectFakeCardReader} from '../standIns/selectFakeCardReader';
import {BrowserDatePicker} from './BrowserDatePicker';
import {browserFiles} from './browserFiles';
import {createIndexedDbStorage} from './createIndexedDbStorage';
import {showReaderControl} from './showReaderControl';

const tokenStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, controller);
    window.addEventListener('offline', notifyListener, controller);
    notifyListener();
    return () => controller.abort();
  },
};

/**
 * The page's query string configures the stand-ins: `server` is the default address; `camera=denied` refuses the camera;
 * `reader=standalone` starts without the fake card reader; `bluetooth=off` and `bluetooth=denied` give those states.
 */
export async function createBrowserServices(): Promise<AppServices> {
  const query = new URLSearchParams(location.search);
  const storage = createIndexedDbStorage();
  const fakeCardReader = new FakeCardReader(storage, navigator.webdriver ? 0 : 1500);
  if (query.get('reader') !== 'standalone') await selectFakeCardReader(storage);
  const bluetoothState = (['off', 'denied'] as const).find(state => state === query.get('bluetooth'));
  const {bluetooth, openConnection, printJobs} = createFakeTransport(bluetoothState);
  if (navigator.webdriver) Object.assign(globalThis, {fakeCardReader, printJobs});
  else showReaderControl(fakeCardReader);

  return {
    defaultServerUrl: query.get('server') ?? SERVER_URL ?? 'http://localhost:3000',
    fetch: (input, init) => fetch(input, init),
    storage,
    secureStorage: tokenStorage,
    network,
    camera: createFakeCamera(query.get('camera') === 'denied' ? 'denied' : 'granted'),
    bluetooth,
    openConnection,
    createCardTerminal: () => fakeCardReader,
    files: browserFiles,
    DatePicker: BrowserDatePicker,
    openSystemSettings: async () => alert('On a device, this opens the Settings app.'),
  };
}
