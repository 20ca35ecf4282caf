import {SERVER_URL} from '@env';
import type {AppServices} from '../../src/platform/AppServices';
import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';
import type {NetworkMonitor} from '../../src/platform/NetworkMonitor';
import {createFakeCamera} from '../standIns/createFakeCamera';
import {BrowserDatePicker} from './BrowserDatePicker';
import {browserFiles} from './browserFiles';
import {createIndexedDbStorage} from './createIndexedDbStorage';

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

/** The page's query string configures the stand-ins: `server` is the default address; `camera=denied` refuses the camera. */
export function createBrowserServices(): AppServices {
  const query = new URLSearchParams(location.search);
  return {
    defaultServerUrl: query.get('server') ?? SERVER_URL ?? 'http://localhost:3000',
    fetch: (input, init) => fetch(input, init),
    storage: createIndexedDbStorage(),
    secureStorage: tokenStorage,
    network,
    camera: createFakeCamera(query.get('camera') === 'denied' ? 'denied' : 'granted'),
    files: browserFiles,
    DatePicker: BrowserDatePicker,
    openSystemSettings: async () => alert('On a device, this opens the Settings app.'),
  };
}
