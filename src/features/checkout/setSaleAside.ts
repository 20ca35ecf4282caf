import type {AddSalePaymentBody, Sale} from '../../services/api';
import type {AppThunk} from '../../store';
import type {QueuedSale} from '../../sync/SaleQueue';
import type {ShopSync} from '../../sync/ShopSync';
import {basketCleared} from '../basket/basketSlice';
import {selectCheckout} from './checkoutSlice';

/** The entry repeats the first request with its `clientId`, so the server records the payment once. */
function buildQueueEntry(sale: Sale, payment: AddSalePaymentBody): QueuedSale {
  const {clientId, createdAt, staffId, tillId, tendered = null} = payment;
  return {
    saleId: sale.id,
    isSetAside: true,
    body: {clientId, createdAt, staffId, tillId, lines: [], payments: [payment]},
    receiptSale: {...sale, payments: [...sale.payments, {...payment, tendered, status: 'succeeded'}]},
  };
}

/** Frees the till for the next customer. A payment that the server has not confirmed moves to the durable queue. */
export function setSaleAside(shopSync: ShopSync): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {sale, unconfirmedPayment} = selectCheckout(getState());
    if (sale && unconfirmedPayment) await shopSync.saleQueue.enqueueSale(buildQueueEntry(sale, unconfirmedPayment));
    dispatch(basketCleared());
    void shopSync.syncSales();
  };
}
