import type {ReceiptSale} from '#domain/receipt';
import type {AppThunk} from '../../store';
import type {ShopSync} from '../../sync/ShopSync';
import {selectPricedLines} from '../basket/basketSelectors';
import {basketCleared} from '../basket/basketSlice';
import {selectAmountDue, selectCheckout} from './checkoutSlice';
import {selectSaleFields} from './selectSaleFields';

/** Writes the cash that completes the basket's sale to the durable queue, online or not, and starts sending it. */
export function completeCashSale(tendered: number, shopSync: ShopSync): AppThunk<Promise<ReceiptSale>> {
  return async (dispatch, getState) => {
    const state = getState();
    const {sale} = selectCheckout(state);
    const {clientId, customer} = state.basket;
    const createdAt = new Date().toISOString();
    const payment = {tender: 'cash', amount: selectAmountDue(state), tendered} as const;
    const receiptSale: ReceiptSale = {
      ...(sale ?? {
        clientId,
        receiptNo: null,
        customerId: customer?.id,
        customerName: customer?.name,
        lines: selectPricedLines(state),
      }),
      createdAt,
      payments: [...(sale?.payments ?? []), {...payment, status: 'succeeded'}],
    };

    await shopSync.saleQueue.enqueueSale({
      receiptSale,
      saleId: sale?.id,
      body: {...selectSaleFields(state), clientId, createdAt, staffId: state.session.staff?.id, payments: [payment]},
    });
    dispatch(basketCleared());
    void shopSync.syncSales();
    return receiptSale;
  };
}
