import {DeviceError} from '../../platform/DeviceError';
import type {DeviceAddress, OpenConnection} from '../../platform/Transport';
import {Mutex} from '../../utils/Mutex';

/** Closing a Bluetooth socket discards the bytes that it has not transmitted yet. */
const BLUETOOTH_DRAIN_DELAY_MS = 1000;

const printerMutex = new Mutex();

/** Sends one job on its own connection, so that several tills can share a printer. Rejects with a DeviceError. */
export function sendToPrinter(
  openConnection: OpenConnection,
  address: DeviceAddress,
  bytes: Uint8Array,
): Promise<void> {
  return printerMutex
    .runExclusive(async () => {
      const connection = await openConnection(address, {onData: () => undefined, onClose: () => undefined});
      try {
        await connection.write(bytes);
        if (address.kind === 'bluetooth')
          await new Promise<void>(resolve => setTimeout(resolve, BLUETOOTH_DRAIN_DELAY_MS));
      } finally {
        await connection.close();
      }
    })
    .catch(error => {
      throw error instanceof DeviceError ? error : new DeviceError('DEVICE_UNREACHABLE', String(error));
    });
}
