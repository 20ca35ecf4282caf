import type {Bluetooth, BluetoothState, OpenConnection} from '../../src/platform/Transport';
import {FAKE_READER_DEVICE} from './selectFakeCardReader';

export const UNREACHABLE_HOST = 'unreachable';

/** Has a paired reader and printer. Every address but UNREACHABLE_HOST accepts bytes, which collect in `printJobs`. */
export function createFakeTransport(bluetoothState: BluetoothState = 'ready') {
  const printJobs: Uint8Array[] = [];
  const bluetooth: Bluetooth = {
    requestState: async () => bluetoothState,
    checkState: async () => bluetoothState,
    listPairedDevices: async () => [FAKE_READER_DEVICE, {address: '00:00:00:00:00:02', name: 'Simulated printer'}],
    openSettings: () => undefined,
  };
  const openConnection: OpenConnection = async address => {
    if (address.kind === 'tcp' && address.host === UNREACHABLE_HOST) throw new Error(`No route to ${address.host}`);
    return {write: async bytes => void printJobs.push(bytes), close: async () => undefined};
  };
  return {bluetooth, openConnection, printJobs};
}
