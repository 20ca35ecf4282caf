import {api, type SignInResult} from '../../services/api';
import type {AppThunk} from '../../store';
import {signedIn, signedOut} from './sessionSlice';

export const TOKEN_KEY = 'deckle.sessionToken';

export function storeSession(result: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {secureStorage}) => {
    await secureStorage.setItem(TOKEN_KEY, result.token);
    dispatch(signedIn(result));
  };
}

/** Works offline too, and keeps the sale queue. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {secureStorage}) => {
    void dispatch(api.endpoints.deleteSession.initiate(undefined, {track: false}));
    await secureStorage.removeItem(TOKEN_KEY);
    dispatch(signedOut());
  };
}
