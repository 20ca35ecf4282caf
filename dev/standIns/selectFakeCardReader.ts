import type {TerminalSettings} from '../../src/features/devices/devicesSlice';
import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';
import {FAKE_TERMINAL_ID} from './FakeCardReader';

const SETTINGS_KEY = 'persist:devices';

export const FAKE_READER_DEVICE = {address: '00:00:00:00:00:01', name: 'Simulated card reader'};

const TERMINAL_SETTINGS: TerminalSettings = {
  address: {kind: 'bluetooth', ...FAKE_READER_DEVICE},
  password: '000000',
  terminalId: FAKE_TERMINAL_ID,
};

/** Makes the fake the till's reader, unless the app has already stored its device settings. Call before rendering. */
export async function selectFakeCardReader(storage: KeyValueStorage): Promise<void> {
  if (await storage.getItem(SETTINGS_KEY)) return;
  await storage.setItem(SETTINGS_KEY, JSON.stringify({terminal: JSON.stringify(TERMINAL_SETTINGS)}));
}
