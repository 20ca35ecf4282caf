import {v4 as createUuid} from 'uuid';
import {LIMITS} from '#domain/limits';
import {api, type ParkedBasket} from '../../services/api';
import {isRefusal} from '../../services/api/apiError';
import type {AppThunk} from '../../store';
import {basketParked, basketResumedLocally} from '../../sync/parkedBasketsSlice';
import type {ShopSync} from '../../sync/ShopSync';
import type {TitleIndex} from '../../sync/TitleIndex';
import {basketCleared, basketResumed, type BasketLine, type BasketState} from './basketSlice';

export function getDefaultLabel({customer, lines}: BasketState): string {
  return (customer?.name ?? lines[0]?.title ?? '').slice(0, LIMITS.nameLength);
}

/** A reserved or open-price line keeps the price that was agreed. */
function applyCurrentPrice(line: BasketLine, index: TitleIndex): BasketLine {
  const title = index.findById(line.titleId);
  if (!title || title.openPrice || line.reservedQty) return line;
  return {...line, unitPrice: title.priceMinor, taxRatePct: title.taxRatePct};
}

/** Moves the basket, unless it is empty, to the device's parked list, online or not, and starts sending it. */
export function parkBasket(shopSync: ShopSync, label = ''): AppThunk {
  return (dispatch, getState) => {
    const {basket} = getState();
    const {lines, customer, reservation} = basket;
    if (lines.length === 0) return;
    dispatch(
      basketParked({
        id: createUuid(),
        shopId: shopSync.shopId,
        label: label.trim() || getDefaultLabel(basket),
        lines,
        customer,
        reservation,
        parkedAt: new Date().toISOString(),
      }),
    );
    dispatch(basketCleared());
    void shopSync.syncParkedBaskets();
  };
}

/** Makes `parked` the basket, at today's prices, and parks the present one. Rejects if another till was first. */
export function resumeBasket(shopSync: ShopSync, parked: ParkedBasket): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().parkedBaskets.unsent.some(({id}) => id === parked.id)) {
      const {error} = await dispatch(api.endpoints.resumeBasket.initiate({id: parked.id}, {track: false}));
      // Without an answer the server may already have handed the basket over, and giving up would lose it.
      if (isRefusal(error)) throw error;
    }
    dispatch(parkBasket(shopSync));
    const {index} = shopSync.catalogue.getSnapshot();
    dispatch(basketResumed({...parked, lines: parked.lines.map(line => applyCurrentPrice(line, index))}));
    dispatch(basketResumedLocally(parked));
    void shopSync.syncParkedBaskets();
  };
}
