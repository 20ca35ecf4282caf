export type DeviceAddress =
  {kind: 'tcp'; host: string; port: number} | {kind: 'bluetooth'; address: string; name: string};

export interface ConnectionListener {
  /** Receives bytes in arbitrary chunks. */
  onData: (bytes: Uint8Array) => void;
  /** Not every lost connection is reported, so protocols need their own timeouts too. */
  onClose: () => void;
}

export interface Connection {
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** Opens a byte stream to a card terminal or a printer. Rejects when the device cannot be reached. */
export type OpenConnection = (address: DeviceAddress, listener: ConnectionListener) => Promise<Connection>;

export type BluetoothState = 'ready' | 'off' | 'denied';

export interface PairedDevice {
  address: string;
  name: string;
}

export interface Bluetooth {
  /** Shows the system's permission prompt if the user has not answered it yet. */
  requestState: () => Promise<BluetoothState>;
  checkState: () => Promise<BluetoothState>;
  listPairedDevices: () => Promise<PairedDevice[]>;
  openSettings: () => void;
}
