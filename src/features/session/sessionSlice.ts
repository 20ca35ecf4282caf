import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {api, type Shop, type SignInResult, type Staff} from '../../services/api';
import {sessionRejected} from '../../services/api/baseApi';

interface SessionState {
  serverUrl: string;
  /** Held in memory only; the keystore has the durable copy. */
  token: string | null;
  staff: Staff | null;
  shop: Shop | null;
}

const initialState: SessionState = {serverUrl: '', token: null, staff: null, shop: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverUrlChanged(state, action: PayloadAction<string>) {
      state.serverUrl = action.payload;
    },
    tokenRestored(state, action: PayloadAction<string | null>) {
      state.token = action.payload;
    },
    signedIn: (state, action: PayloadAction<SignInResult>) => ({...state, ...action.payload}),
    signedOut: state => ({...initialState, serverUrl: state.serverUrl}),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionRejected, (state, action) =>
        action.payload === state.token ? {...initialState, serverUrl: state.serverUrl} : state,
      )
      .addMatcher(api.endpoints.getSession.matchFulfilled, (state, {payload}) => {
        // A response to the previous token can arrive after another person has signed in.
        const isSamePerson = state.staff === null || state.staff.id === payload.staff?.id;
        return state.token && isSamePerson ? {...state, ...payload} : state;
      })
      .addMatcher(api.endpoints.updateShop.matchFulfilled, (state, action) => {
        state.shop = action.payload;
      }),
});

export const {serverUrlChanged, tokenRestored, signedIn, signedOut} = sessionSlice.actions;
