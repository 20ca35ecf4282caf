import {SERVER_URL} from '@env';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {Linking} from 'react-native';
import type {AppServices} from '../AppServices';
import {keychainStorage} from './keychainStorage';
import {nativeCamera} from './nativeCamera';
import {NativeDatePicker} from './NativeDatePicker';
import {nativeFiles} from './nativeFiles';

export function createNativeServices(): AppServices {
  // NetInfo's default reachability probe calls a Google address. The app probes its own server instead.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    defaultServerUrl: SERVER_URL ?? '',
    fetch: (input, init) => fetch(input, init),
    storage: createAsyncStorage('deckle'),
    secureStorage: keychainStorage,
    network: {subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false))},
    camera: nativeCamera,
    createCardTerminal: ({address}) => {
      throw new Error(`No card terminal driver for address kind ${address.kind}`);
    },
    files: nativeFiles,
    DatePicker: NativeDatePicker,
    openSystemSettings: () => Linking.openSettings(),
  };
}
