import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {calculatePaidAmount} from '#domain/sales';
import type {AddSalePaymentBody, Payment, Sale} from '../../services/api';
import type {RootState} from '../../store';
import {selectBasketTotals} from '../basket/basketSelectors';
import {cardPaymentSettled} from '../cardPayments/cardPaymentsSlice';

interface CheckoutState {
  /** The `clientId` of the basket that `sale` was opened for. The rest is void once the basket has another. */
  basketId: string | null;
  /** The server's sale, with card outcomes that may not have been reported yet. */
  sale: Sale | null;
  /** A payment that the server may have recorded. It is sent again before any other is taken. */
  unconfirmedPayment: AddSalePaymentBody | null;
}

const initialState: CheckoutState = {basketId: null, sale: null, unconfirmedPayment: null};

function keepKnownOutcome(payment: Payment, knownPayments: Payment[]): Payment {
  return (payment.status === 'pending' && knownPayments.find(known => known.id === payment.id)) || payment;
}

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    saleOpened: (_state, action: PayloadAction<{basketId: string; sale: Sale}>) => ({
      ...initialState,
      ...action.payload,
    }),
    saleReceived(state, {payload: sale}: PayloadAction<Sale>) {
      if (sale.id !== state.sale?.id) return state;
      if (sale.status === 'voided') return initialState;
      const knownPayments = state.sale.payments;
      state.sale = {...sale, payments: sale.payments.map(payment => keepKnownOutcome(payment, knownPayments))};
      return state;
    },
    paymentSent(state, action: PayloadAction<AddSalePaymentBody>) {
      state.unconfirmedPayment = action.payload;
    },
    paymentAnswered(state) {
      state.unconfirmedPayment = null;
    },
    checkoutLeft: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(cardPaymentSettled, ({sale}, {payload: payment}) => {
      if (sale?.id !== payment.saleId) return;
      sale.payments = [...sale.payments.filter(other => other.id !== payment.id), payment];
    }),
});

export const {saleOpened, saleReceived, paymentSent, paymentAnswered, checkoutLeft} = checkoutSlice.actions;

/** While the basket has a sale on the server, the Payment screen stays open, so that the basket cannot change. */
export function selectCheckout({checkout, basket}: RootState): CheckoutState {
  return checkout.basketId === basket.clientId ? checkout : initialState;
}

export function selectAmountDue(state: RootState): number {
  const {sale} = selectCheckout(state);
  return sale ? Math.max(sale.total - calculatePaidAmount(sale.payments), 0) : selectBasketTotals(state).total;
}
