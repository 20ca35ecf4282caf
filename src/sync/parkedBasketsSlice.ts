import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ParkedBasket} from '../services/api';

type BasketKey = Pick<ParkedBasket, 'id' | 'shopId'>;

interface ParkedBasketsState {
  /** Parked on this device and not yet stored by the server. */
  unsent: ParkedBasket[];
  /** Resumed on this device without the server's confirmation. */
  resumed: BasketKey[];
}

const initialState: ParkedBasketsState = {unsent: [], resumed: []};

export const parkedBasketsSlice = createSlice({
  name: 'parkedBaskets',
  initialState,
  reducers: {
    basketParked(state, action: PayloadAction<ParkedBasket>) {
      state.unsent.unshift(action.payload);
    },
    parkedBasketSent(state, action: PayloadAction<string>) {
      state.unsent = state.unsent.filter(({id}) => id !== action.payload);
    },
    /** The server is told even of an unsent basket, because an upload may have arrived unanswered. */
    basketResumedLocally(state, {payload: {id, shopId}}: PayloadAction<BasketKey>) {
      state.unsent = state.unsent.filter(basket => basket.id !== id);
      state.resumed.push({id, shopId});
    },
    resumptionSent(state, action: PayloadAction<string>) {
      state.resumed = state.resumed.filter(({id}) => id !== action.payload);
    },
  },
});

export const {basketParked, parkedBasketSent, basketResumedLocally, resumptionSent} = parkedBasketsSlice.actions;
