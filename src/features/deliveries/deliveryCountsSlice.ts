import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LineTitle} from '../../services/api';

/** A delivery that is being counted and has not been booked in. */
export interface DeliveryCount {
  /** Stored with the count, so that a delivery whose response was lost is recognised after a restart. */
  clientId: string;
  supplierId: string;
  reference: string;
  updatesCosts: boolean;
  lines: {title: LineTitle; qty: number; unitCost?: number}[];
}

interface DeliveryCountsState {
  /** The key is the purchase order's id, or the shop's id for a delivery without an order. */
  countsByKey: Record<string, DeliveryCount>;
}

const initialState: DeliveryCountsState = {countsByKey: {}};

export const deliveryCountsSlice = createSlice({
  name: 'deliveryCounts',
  initialState,
  reducers: {
    deliveryCountChanged(state, {payload: {key, count}}: PayloadAction<{key: string; count: DeliveryCount}>) {
      state.countsByKey[key] = count;
    },
    deliveryCountRemoved(state, {payload: key}: PayloadAction<string>) {
      delete state.countsByKey[key];
    },
  },
});

export const {deliveryCountChanged, deliveryCountRemoved} = deliveryCountsSlice.actions;
