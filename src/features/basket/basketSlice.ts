import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {Reservation} from '#domain/sales';
import type {CatalogueTitle, Customer} from '../../services/api';
import {signedIn} from '../session/sessionSlice';

export interface BasketLine {
  id: string;
  titleId: string;
  title: string;
  qty: number;
  unitPrice: number;
  discountPct: number;
  /** Null means the shop's rate. */
  taxRatePct: number | null;
  /** The copies that the basket's reservation already holds. */
  reservedQty?: number;
}

export type BasketCustomer = Pick<Customer, 'id' | 'name' | 'discountPct'>;

export type ReservedLine = Pick<BasketLine, 'titleId' | 'title' | 'qty' | 'unitPrice' | 'taxRatePct'>;

export interface BasketState {
  /** The `clientId` of the sale that this basket becomes. */
  clientId: string;
  shopId: string | null;
  lines: BasketLine[];
  customer: BasketCustomer | null;
  reservation: Reservation | null;
}

function createEmptyBasket(shopId: string | null): BasketState {
  return {clientId: createUuid(), shopId, lines: [], customer: null, reservation: null};
}

function getStandingDiscountPct({customer}: BasketState): number {
  return customer?.discountPct ?? 0;
}

/** Replaces the standing discount on every line that has it. A discount typed for one line stays. */
function replaceCustomer(state: BasketState, customer: BasketCustomer | null): void {
  const previousDiscountPct = getStandingDiscountPct(state);
  state.customer = customer;
  for (const line of state.lines) {
    if (line.discountPct === previousDiscountPct) line.discountPct = getStandingDiscountPct(state);
  }
}

export const basketSlice = createSlice({
  name: 'basket',
  initialState: () => createEmptyBasket(null),
  reducers: create => ({
    /** Adds one copy. Each open-price item gets its own line. */
    titleAdded: create.preparedReducer(
      (title: CatalogueTitle, unitPrice: number, shopId: string | null) => ({
        payload: {title, unitPrice, shopId, lineId: createUuid()},
      }),
      (state, {payload: {title, unitPrice, shopId, lineId}}) => {
        state.shopId = shopId;
        const existingLine = title.openPrice ? undefined : state.lines.find(line => line.titleId === title.id);
        if (existingLine) existingLine.qty += 1;
        else
          state.lines.push({
            id: lineId,
            titleId: title.id,
            title: title.title,
            qty: 1,
            unitPrice,
            discountPct: getStandingDiscountPct(state),
            taxRatePct: title.taxRatePct,
          });
      },
    ),
    lineChanged(state, action: PayloadAction<{id: string} & Partial<Pick<BasketLine, 'qty' | 'discountPct'>>>) {
      const lines = state.lines.map(line => (line.id === action.payload.id ? {...line, ...action.payload} : line));
      state.lines = lines.filter(line => line.qty > 0);
      if (!state.lines.some(line => line.reservedQty)) state.reservation = null;
    },
    customerAttached(state, {payload}: PayloadAction<{customer: BasketCustomer; shopId: string}>) {
      state.shopId = payload.shopId;
      replaceCustomer(state, payload.customer);
    },
    customerDetached: state => replaceCustomer(state, null),
    reservationAdded: create.preparedReducer(
      (reservation: Reservation, lines: ReservedLine[], shopId: string | null) => ({
        payload: {reservation, shopId, lines: lines.map(line => ({...line, id: createUuid(), reservedQty: line.qty}))},
      }),
      (state, {payload: {reservation, shopId, lines}}) => {
        state.shopId = shopId;
        state.reservation = reservation;
        state.lines.push(...lines.map(line => ({...line, discountPct: getStandingDiscountPct(state)})));
      },
    ),
    titleRepriced(state, {payload}: PayloadAction<{titleId: string; priceMinor: number}>) {
      for (const line of state.lines) if (line.titleId === payload.titleId) line.unitPrice = payload.priceMinor;
    },
    basketResumed(_state, action: PayloadAction<Pick<BasketState, 'shopId' | 'lines' | 'customer' | 'reservation'>>) {
      const {shopId, lines, customer, reservation} = action.payload;
      return {...createEmptyBasket(shopId), lines, customer, reservation};
    },
    basketCleared: state => createEmptyBasket(state.shopId),
  }),
  extraReducers: builder =>
    builder.addCase(signedIn, (state, {payload}) =>
      payload.shop?.id === state.shopId ? state : createEmptyBasket(null),
    ),
});

export const {
  titleAdded,
  lineChanged,
  titleRepriced,
  customerAttached,
  customerDetached,
  reservationAdded,
  basketResumed,
  basketCleared,
} = basketSlice.actions;
