import {SERVER_URL} from '@env';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {Linking, Platform} from 'react-native';
import {ZvtTerminal} from '../../services/cardReader/zvt/ZvtTerminal';
import type {AppServices} from '../AppServices';
import {createSplitStorage} from './createSplitStorage';
import {installPolyfills} from './installPolyfills';
import {keychainStorage} from './keychainStorage';
import {nativeBluetooth} from './nativeBluetooth';
import {nativeCamera} from './nativeCamera';
import {NativeDatePicker} from './NativeDatePicker';
import {nativeFiles} from './nativeFiles';
import {openNativeConnection} from './openNativeConnection';

export function createNativeServices(): AppServices {
  installPolyfills();
  // NetInfo's default reachability probe calls a Google address. The app probes its own server instead.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const storage = createSplitStorage(createAsyncStorage('deckle'));
  return {
    defaultServerUrl: SERVER_URL ?? '',
    fetch: (input, init) => fetch(input, init),
    storage,
    secureStorage: keychainStorage,
    network: {subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false))},
    camera: nativeCamera,
    bluetooth: Platform.OS === 'android' ? nativeBluetooth : null,
    openConnection: openNativeConnection,
    createCardTerminal: options => new ZvtTerminal(options, openNativeConnection, storage),
    files: nativeFiles,
    DatePicker: NativeDatePicker,
    openSystemSettings: () => Linking.openSettings(),
  };
}
