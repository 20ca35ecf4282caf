import {LIMITS} from '#domain/limits';
import {sumBy} from '#domain/money';
import type {Reservation} from '#domain/sales';
import {getAvailableStock} from '#domain/stock';
import type {CatalogueTitle, Customer} from '../../services/api';
import type {AppThunk} from '../../store';
import {countQueuedCopies} from '../../sync/queuedStock';
import type {SaleQueue} from '../../sync/SaleQueue';
import {selectCheckout} from '../checkout/checkoutSlice';
import {toastShown} from '../toast/toastSlice';
import {promptOpened, type BasketChange} from './basketPromptSlice';
import {
  basketCleared,
  customerAttached,
  lineChanged,
  reservationAdded,
  titleAdded,
  type ReservedLine,
} from './basketSlice';

/** Returns true, and tells staff, if the server has the basket's sale: a change would then never be charged. */
function rejectIfPaymentStarted(): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (!selectCheckout(getState()).sale) return false;
    dispatch(toastShown({message: 'A sale is being paid for on the Till. Finish that first.', tone: 'warning'}));
    return true;
  };
}

export function applyBasketChange({title, unitPrice, lineChange}: BasketChange): AppThunk {
  return (dispatch, getState) => {
    if (dispatch(rejectIfPaymentStarted())) return;
    dispatch(lineChange ? lineChanged(lineChange) : titleAdded(title, unitPrice, getState().session.shop?.id ?? null));
  };
}

/** Applies `change`, or opens the stock warning if it is the first to take the title past its available stock. */
export function requestBasketChange(change: BasketChange, saleQueue: SaleQueue): AppThunk {
  return (dispatch, getState) => {
    const {title, lineChange} = change;
    const {lines} = getState().basket;
    const titleLines = lines.filter(line => line.titleId === title.id);
    const currentQty = sumBy(titleLines, line => line.qty);
    const newQty = lineChange
      ? sumBy(titleLines, line => (line.id === lineChange.id ? lineChange : line).qty)
      : currentQty + 1;
    if (newQty > LIMITS.qty || (!lineChange && lines.length >= LIMITS.saleLineCount)) {
      dispatch(toastShown({message: 'This basket is full. Take payment, then start another.', tone: 'warning'}));
      return;
    }

    const queuedQty = countQueuedCopies(saleQueue.getSnapshot().entries).get(title.id) ?? 0;
    const ownReservedQty = sumBy(titleLines, line => line.reservedQty ?? 0);
    const availableQty = Math.max(getAvailableStock(title) - queuedQty, 0) + ownReservedQty;
    const needsWarning = title.trackStock && newQty > availableQty && currentQty <= availableQty;
    dispatch(needsWarning ? promptOpened({kind: 'stockWarning', change, availableQty}) : applyBasketChange(change));
  };
}

export function requestTitle(title: CatalogueTitle, saleQueue: SaleQueue): AppThunk {
  return dispatch => {
    if (title.openPrice) dispatch(promptOpened({kind: 'openPrice', title}));
    else dispatch(requestBasketChange({title, unitPrice: title.priceMinor}, saleQueue));
  };
}

export function attachCustomer({id, name, discountPct, shopId}: Customer): AppThunk {
  return dispatch => {
    if (dispatch(rejectIfPaymentStarted())) return;
    dispatch(customerAttached({customer: {id, name, discountPct}, shopId}));
  };
}

/** Adds an order's reserved copies, without a stock warning. Returns false if the basket cannot take them. */
export function addReservation(reservation: Reservation, lines: ReservedLine[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const {basket, session} = getState();
    if (basket.reservation?.id === reservation.id) return true;
    if (dispatch(rejectIfPaymentStarted())) return false;
    if (basket.reservation) {
      dispatch(toastShown({message: 'The basket holds another order. Take payment for that first.', tone: 'warning'}));
      return false;
    }
    dispatch(reservationAdded(reservation, lines, session.shop?.id ?? null));
    return true;
  };
}

/** Clears a basket whose sale reached the queue just before the app stopped. */
export function discardRecordedBasket(saleQueue: SaleQueue): AppThunk {
  return (dispatch, getState) => {
    if (saleQueue.hasSale(getState().basket.clientId)) dispatch(basketCleared());
  };
}
