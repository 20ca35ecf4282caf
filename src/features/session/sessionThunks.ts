import {api, type PinCredentials, type SignInResult} from '../../services/api';
import type {AppThunk} from '../../store';
import {serverUrlChanged, signedIn, signedOut} from './sessionSlice';

export const TOKEN_KEY = 'deckle.sessionToken';

export function storeSession(result: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, getState, {secureStorage}) => {
    await secureStorage.setItem(TOKEN_KEY, result.token);
    // The cache may hold another shop's data.
    if (result.shop?.id !== getState().session.shop?.id) dispatch(api.util.resetApiState());
    dispatch(signedIn(result));
  };
}

/** Replaces the device's token with that of the person whose PIN is given. */
export function switchStaff(pinCredentials: PinCredentials): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await dispatch(api.endpoints.switchStaff.initiate({pinCredentials}, {track: false})).unwrap();
    await dispatch(storeSession(result));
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

/** A token that an ended session left in the keystore is removed first, so that it never reaches another server. */
export function changeServerUrl(serverUrl: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {secureStorage}) => {
    await secureStorage.removeItem(TOKEN_KEY);
    dispatch(serverUrlChanged(serverUrl));
  };
}
