import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {DeviceError} from '../DeviceError';
import type {Bluetooth, BluetoothState, Connection, ConnectionListener} from '../Transport';

/** Android 12 made BLUETOOTH_CONNECT a run-time permission. */
const RUNTIME_PERMISSION_API_LEVEL = 31;

async function getState(getPermission: typeof check): Promise<BluetoothState> {
  const needsPermission = Number(Platform.Version) >= RUNTIME_PERMISSION_API_LEVEL;
  if (needsPermission && (await getPermission(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT)) !== RESULTS.GRANTED)
    return 'denied';
  return (await BluetoothClassic.isBluetoothEnabled()) ? 'ready' : 'off';
}

export const nativeBluetooth: Bluetooth = {
  requestState: () => getState(request),
  checkState: () => getState(check),
  async listPairedDevices() {
    const devices = await BluetoothClassic.getBondedDevices();
    return devices.map(({address, name}) => ({address, name: name || address}));
  },
  openSettings: () => BluetoothClassic.openBluetoothSettings(),
};

export async function openBluetoothConnection(address: string, listener: ConnectionListener): Promise<Connection> {
  const state = await getState(check);
  if (state === 'denied') throw new DeviceError('BLUETOOTH_DENIED', 'BLUETOOTH_CONNECT is not granted');
  if (state === 'off') throw new DeviceError('BLUETOOTH_OFF', 'The Bluetooth adapter is disabled');

  // The library reuses a connection that it still lists, even if its socket has failed.
  if (await BluetoothClassic.isDeviceConnected(address)) await BluetoothClassic.disconnectFromDevice(address);
  // The default connection type decodes text and splits it at 0x0A.
  const device = await BluetoothClassic.connectToDevice(address, {connectionType: 'binary'});
  const subscriptions = [
    // Each event is a separate base64 string with line breaks.
    device.onDataReceived(({data}) => listener.onData(Buffer.from(data.replace(/\s/g, ''), 'base64'))),
    BluetoothClassic.onDeviceDisconnected(event => {
      if (event.device?.address === address) listener.onClose();
    }),
  ];
  return {
    write: async bytes => void (await device.write(Buffer.from(bytes).toString('base64'), 'base64')),
    async close() {
      for (const subscription of subscriptions) subscription.remove();
      // Rejects if the connection has already been lost.
      await device.disconnect().catch(() => false);
    },
  };
}
