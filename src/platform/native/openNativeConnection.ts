import {Buffer} from 'buffer';
import TcpSocket from 'react-native-tcp-socket';
import type {Connection, ConnectionListener, OpenConnection} from '../Transport';
import {openBluetoothConnection} from './nativeBluetooth';

const CONNECT_TIMEOUT_MS = 5000;

function openTcpConnection(host: string, port: number, listener: ConnectionListener): Promise<Connection> {
  return new Promise((resolve, reject) => {
    const socket = TcpSocket.createConnection({host, port, connectTimeout: CONNECT_TIMEOUT_MS}, () =>
      resolve({write: writeBytes, close: async () => void socket.end()}),
    );

    /** The library never calls back a write that is pending when the socket closes. */
    function writeBytes(bytes: Uint8Array): Promise<void> {
      return new Promise((resolveWrite, rejectWrite) => {
        const rejectOnClose = () => rejectWrite(new Error(`Socket to ${host}:${port} closed during a write`));
        socket.once('close', rejectOnClose);
        socket.write(bytes, undefined, error => {
          socket.off('close', rejectOnClose);
          if (error) rejectWrite(error);
          else resolveWrite();
        });
      });
    }

    function handleClose(): void {
      reject(new Error(`Connection to ${host}:${port} failed`));
      listener.onClose();
    }

    socket.on('data', data => listener.onData(typeof data === 'string' ? Buffer.from(data) : data));
    socket.on('error', handleClose);
    socket.on('close', handleClose);
  });
}

export const openNativeConnection: OpenConnection = (address, listener) =>
  address.kind === 'tcp'
    ? openTcpConnection(address.host, address.port, listener)
    : openBluetoothConnection(address.address, listener);
