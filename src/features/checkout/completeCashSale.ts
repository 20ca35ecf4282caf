import type {ReceiptSale} from '#domain/receipt';
import type {AppThunk} from '../../store';
import type {ShopSync} from '../../sync/ShopSync';
import {selectBasketTotals, selectPricedLines, selectSaleLinks} from '../basket/basketSelectors';
import {basketCleared} from '../basket/basketSlice';

/** Writes the basket to the durable queue as a cash sale, online or not, and starts sending it. */
export function completeCashSale(tendered: number, shopSync: ShopSync): AppThunk<Promise<ReceiptSale>> {
  return async (dispatch, getState) => {
    const state = getState();
    const lines = selectPricedLines(state);
    const {total} = selectBasketTotals(state);
    const {clientId} = state.basket;
    const createdAt = new Date().toISOString();
    const payment = {tender: 'cash', amount: total, tendered} as const;
    const receiptSale: ReceiptSale = {
      clientId,
      receiptNo: null,
      createdAt,
      lines,
      payments: [{...payment, status: 'succeeded'}],
    };

    await shopSync.saleQueue.enqueueSale({
      receiptSale,
      body: {
        clientId,
        createdAt,
        ...selectSaleLinks(state),
        staffId: state.session.staff?.id,
        tillId: state.preferences.tillId,
        lines: lines.map(({titleId, qty, unitPrice, discountPct, taxRatePct}) => ({
          titleId,
          qty,
          unitPrice,
          discountPct,
          taxRatePct,
        })),
        payments: [payment],
      },
    });
    dispatch(basketCleared());
    void shopSync.syncSales();
    return receiptSale;
  };
}
