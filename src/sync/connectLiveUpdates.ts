import {io, type Socket} from 'socket.io-client';
import type {LiveUpdateEvents} from '#domain/live-updates';

interface LiveUpdateOptions {
  serverUrl: string;
  getToken: () => string | null;
  onChange: LiveUpdateEvents['changed'];
  /** Called on every connection and disconnection: events in between are lost. */
  onConnectionChange: () => void;
}

export type LiveUpdateSocket = Socket<LiveUpdateEvents>;

export function connectLiveUpdates({
  serverUrl,
  getToken,
  onChange,
  onConnectionChange,
}: LiveUpdateOptions): LiveUpdateSocket {
  const socket: LiveUpdateSocket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: sendCredentials => sendCredentials({token: getToken()}),
  });
  return socket.on('changed', onChange).on('connect', onConnectionChange).on('disconnect', onConnectionChange);
}
