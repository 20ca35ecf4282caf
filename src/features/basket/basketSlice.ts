import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {CatalogueTitle} from '../../services/api';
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
}

export interface BasketState {
  /** The `clientId` of the sale that this basket becomes. */
  clientId: string;
  shopId: string | null;
  lines: BasketLine[];
}

function createEmptyBasket(shopId: string | null): BasketState {
  return {clientId: createUuid(), shopId, lines: []};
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
            discountPct: 0,
            taxRatePct: title.taxRatePct,
          });
      },
    ),
    lineChanged(state, action: PayloadAction<{id: string} & Partial<Pick<BasketLine, 'qty' | 'discountPct'>>>) {
      const lines = state.lines.map(line => (line.id === action.payload.id ? {...line, ...action.payload} : line));
      state.lines = lines.filter(line => line.qty > 0);
    },
    basketCleared: state => createEmptyBasket(state.shopId),
  }),
  extraReducers: builder =>
    builder.addCase(signedIn, (state, {payload}) =>
      payload.shop?.id === state.shopId ? state : createEmptyBasket(null),
    ),
});

export const {titleAdded, lineChanged, basketCleared} = basketSlice.actions;
