import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Payment} from '../../services/api';
import type {RootState} from '../../store';

/** A card payment that is pending on the server. Once `payment` is settled here, it is waiting to be reported. */
interface CardPaymentEntry {
  shopId: string;
  payment: Payment;
  /** The server has recorded a different outcome, which staff must be told. */
  isRefused?: boolean;
}

interface CardPaymentsState {
  entries: CardPaymentEntry[];
  /** The payments that a running flow is handling. Not persisted, so that a restart recovers them. */
  activeIds: string[];
}

export const cardPaymentsSlice = createSlice({
  name: 'cardPayments',
  initialState: (): CardPaymentsState => ({entries: [], activeIds: []}),
  reducers: {
    pendingPaymentFound(state, {payload}: PayloadAction<CardPaymentEntry>) {
      if (!state.entries.some(entry => entry.payment.id === payload.payment.id)) state.entries.push(payload);
    },
    cardFlowStarted(state, action: PayloadAction<string>) {
      state.activeIds.push(action.payload);
    },
    cardFlowEnded(state, action: PayloadAction<string>) {
      state.activeIds = state.activeIds.filter(id => id !== action.payload);
    },
    cardPaymentSettled(state, {payload: payment}: PayloadAction<Payment>) {
      state.entries = state.entries.map(entry => (entry.payment.id === payment.id ? {...entry, payment} : entry));
    },
    cardReportRefused(state, {payload: id}: PayloadAction<string>) {
      state.entries = state.entries.map(entry => (entry.payment.id === id ? {...entry, isRefused: true} : entry));
    },
    cardPaymentClosed(state, action: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.payment.id !== action.payload);
    },
  },
});

export const {
  pendingPaymentFound,
  cardFlowStarted,
  cardFlowEnded,
  cardPaymentSettled,
  cardReportRefused,
  cardPaymentClosed,
} = cardPaymentsSlice.actions;

/** The signed-in shop's entries. */
export const selectCardEntries = createSelector(
  [(state: RootState) => state.cardPayments.entries, (state: RootState) => state.session.shop?.id],
  (entries, shopId) => entries.filter(entry => entry.shopId === shopId),
);

/** Returns a payment whose outcome is unknown, unless a flow is using the reader. */
export function selectInterruptedPayment(state: RootState): Payment | undefined {
  if (state.cardPayments.activeIds.length > 0) return undefined;
  return selectCardEntries(state).find(entry => entry.payment.status === 'pending')?.payment;
}
