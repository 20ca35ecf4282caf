import {persistStore} from 'redux-persist';
import type {AppServices} from '../../platform/AppServices';
import {api} from '../../services/api';
import type {AppStore} from '../../store';
import {serverUrlChanged, tokenRestored} from './sessionSlice';
import {TOKEN_KEY} from './sessionThunks';

/** Loads the persisted slices and the token. Needs no network. */
export async function restoreStore(store: AppStore, {secureStorage, defaultServerUrl}: AppServices): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  if (!store.getState().session.serverUrl) store.dispatch(serverUrlChanged(defaultServerUrl));

  // A keystore that cannot decrypt, as after a device restore, means signing in again.
  const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
  store.dispatch(tokenRestored(token));
  if (token && !store.getState().session.shop) {
    const {error} = await store.dispatch(api.endpoints.getSession.initiate(undefined, {subscribe: false}));
    // Without an answer the token's shop is unknown, which must not look like a shop to set up.
    if (error) store.dispatch(tokenRestored(null));
  }
}
