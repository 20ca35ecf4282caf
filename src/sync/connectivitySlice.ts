import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {serverReachabilityChanged} from '../services/api/baseApi';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isNetworkConnected: true, isServerReachable: true},
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(serverReachabilityChanged, (state, action) => {
      state.isServerReachable = action.payload;
    }),
  selectors: {selectIsOffline: state => !state.isNetworkConnected || !state.isServerReachable},
});

export const {networkChanged} = connectivitySlice.actions;
export const {selectIsOffline} = connectivitySlice.selectors;
