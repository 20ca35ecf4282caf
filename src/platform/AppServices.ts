import type {ComponentType} from 'react';
import type {CardTerminal, TerminalOptions} from '../services/cardReader/CardReader';
import type {Camera} from './Camera';
import type {DatePickerProps} from './DatePicker';
import type {Files} from './Files';
import type {KeyValueStorage} from './KeyValueStorage';
import type {NetworkMonitor} from './NetworkMonitor';
import type {Bluetooth, OpenConnection} from './Transport';

/** Every device capability that the app uses. An entry point supplies real drivers or stand-ins. */
export interface AppServices {
  defaultServerUrl: string;
  fetch: (input: RequestInfo, init?: RequestInit) => Promise<Response>;
  storage: KeyValueStorage;
  /** The platform keystore. */
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  camera: Camera;
  /** Null on iOS, which admits only certified Bluetooth accessories. */
  bluetooth: Bluetooth | null;
  openConnection: OpenConnection;
  createCardTerminal: (options: TerminalOptions) => CardTerminal;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
  openSystemSettings: () => Promise<void>;
}
