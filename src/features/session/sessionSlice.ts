import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {api, type Shop, type SignInResult, type Staff, type StaffListItem} from '../../services/api';
import {sessionRejected} from '../../services/api/baseApi';
import {ALL_STAFF_QUERY} from '../../services/api/staffQueries';

interface SessionState {
  serverUrl: string;
  /** Held in memory only; the keystore has the durable copy. */
  token: string | null;
  /** The person at the till. */
  staff: Staff | null;
  /** True when `staff` was chosen offline, without a PIN. `token` may then be someone else's. */
  isSellerUnverified: boolean;
  shop: Shop | null;
  /** The shop's active staff, kept so that a seller can be chosen offline. */
  activeStaff: StaffListItem[];
  /** The `getSession` request that was sent with the current token. */
  identityRequestId: string | null;
}

const initialState: SessionState = {
  serverUrl: '',
  token: null,
  staff: null,
  isSellerUnverified: false,
  shop: null,
  activeStaff: [],
  identityRequestId: null,
};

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
    signedIn: (state, {payload}: PayloadAction<SignInResult>) => ({
      ...initialState,
      ...payload,
      serverUrl: state.serverUrl,
      activeStaff: payload.shop?.id === state.shop?.id ? state.activeStaff : [],
    }),
    /** Attributes sales to `payload`, with a bookseller's rights whatever their role. */
    sellerChosenOffline(state, {payload}: PayloadAction<Staff>) {
      state.staff = {...payload, role: 'bookseller'};
      state.isSellerUnverified = true;
    },
    signedOut: state => ({...initialState, serverUrl: state.serverUrl}),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionRejected, (state, action) =>
        action.payload === state.token ? {...initialState, serverUrl: state.serverUrl} : state,
      )
      .addMatcher(api.endpoints.getSession.matchPending, (state, {meta}) => {
        state.identityRequestId = meta.requestId;
      })
      .addMatcher(api.endpoints.getSession.matchFulfilled, (state, {payload, meta}) => {
        if (!state.token || meta.requestId !== state.identityRequestId) return;
        state.shop = payload.shop;
        if (!state.isSellerUnverified) state.staff = payload.staff;
      })
      .addMatcher(api.endpoints.listStaff.matchFulfilled, (state, {payload, meta}) => {
        if (meta.arg.originalArgs.limit !== ALL_STAFF_QUERY.limit) return;
        state.activeStaff = payload.items.filter(staff => staff.active && staff.shopId === state.shop?.id);
      })
      .addMatcher(api.endpoints.updateShop.matchFulfilled, (state, action) => {
        state.shop = action.payload;
      }),
});

export const {serverUrlChanged, tokenRestored, signedIn, sellerChosenOffline, signedOut} = sessionSlice.actions;
