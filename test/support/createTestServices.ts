import {readFileSync} from 'node:fs';
import {createFakeCamera} from '../../dev/standIns/createFakeCamera';
import {createFakeTransport} from '../../dev/standIns/createFakeTransport';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';

/** Nothing listens on this loopback port, so the live-updates socket never connects. */
export const TEST_SERVER_URL = 'http://127.0.0.1:9';

export function createTestServices(overrides = {}) {
  return {
    defaultServerUrl: TEST_SERVER_URL,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    camera: createFakeCamera('granted'),
    ...createFakeTransport(),
    files: {
      shareFile: jest.fn(),
      shareLink: jest.fn(),
      pickFile: jest.fn(),
      readFont: async name => new Uint8Array(readFileSync(`src/assets/fonts/${name}.ttf`)),
    },
    DatePicker: () => null,
    openSystemSettings: jest.fn(),
    ...overrides,
  };
}
