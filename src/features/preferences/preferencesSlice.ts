import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: Appearance;
  /** Identifies this device in payments and cash-ups. */
  tillId: string;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({appearance: 'system', tillId: createUuid()}),
  reducers: {
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
});

export const {appearanceChanged} = preferencesSlice.actions;
