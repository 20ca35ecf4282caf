import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';

interface Count {
  stocktakeId: string;
  titleId: string;
  /** Added to the title's count, or replaces it in a recount. */
  qty: number;
  isRecount: boolean;
}

export interface PendingCount extends Count {
  clientId: string;
  countedAtMs: number;
}

interface StocktakeState {
  /** Counts that the server has not stored yet, oldest first. */
  pendingCounts: PendingCount[];
  /** The server's total for the title that this device sent last. */
  lastTotal: {stocktakeId: string; titleId: string; countedQty: number} | null;
  hasSendFailed: boolean;
}

const initialState: StocktakeState = {pendingCounts: [], lastTotal: null, hasSendFailed: false};

export const stocktakeSlice = createSlice({
  name: 'stocktake',
  initialState,
  reducers: {
    countAdded: {
      prepare: (count: Count) => ({payload: {...count, clientId: createUuid(), countedAtMs: Date.now()}}),
      reducer: (state, action: PayloadAction<PendingCount>) => ({
        ...state,
        pendingCounts: [...state.pendingCounts, action.payload],
      }),
    },
    countsRemoved: (
      state,
      {payload}: PayloadAction<{clientIds: string[]; lastTotal: StocktakeState['lastTotal']}>,
    ) => ({
      pendingCounts: state.pendingCounts.filter(count => !payload.clientIds.includes(count.clientId)),
      lastTotal: payload.lastTotal,
      hasSendFailed: false,
    }),
    sendFailed(state) {
      state.hasSendFailed = true;
    },
  },
});

export const {countAdded, countsRemoved, sendFailed} = stocktakeSlice.actions;

export function applyCounts(countedQty: number, counts: Count[]): number {
  return Math.max(
    0,
    counts.reduce((total, {qty, isRecount}) => (isRecount ? qty : total + qty), countedQty),
  );
}
