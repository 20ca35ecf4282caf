import {persistStore} from 'redux-persist';
import type {AppServices} from '../../platform/AppServices';
import {api} from '../../services/api';
import type {AppStore} from '../../store';
import {tokenRestored} from './sessionSlice';
import {changeServerUrl, TOKEN_KEY} from './sessionThunks';

/** Loads the persisted slices and the token. Needs no network. */
export async function restoreStore(store: AppStore, {secureStorage, defaultServerUrl}: AppServices): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  // This also removes the token of an earlier installation, which iOS keeps. If that fails, sign-in asks for the address.
  if (!store.getState().session.serverUrl)
    await store.dispatch(changeServerUrl(defaultServerUrl)).catch(() => undefined);

  // A keystore that cannot decrypt, as after a device restore, means signing in again.
  const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
  store.dispatch(tokenRestored(token));
  if (token && !store.getState().session.shop) {
    const {error} = await store.dispatch(api.endpoints.getSession.initiate(undefined, {subscribe: false}));
    // Without an answer the token's shop is unknown, which must not look like a shop to set up.
    if (error) store.dispatch(tokenRestored(null));
  }
}
