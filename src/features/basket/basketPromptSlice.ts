import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CatalogueTitle} from '../../services/api';
import {signedIn} from '../session/sessionSlice';

/** A change to the basket: `lineChange` sets a line's quantity; without it, one copy is added at `unitPrice`. */
export interface BasketChange {
  title: CatalogueTitle;
  unitPrice: number;
  lineChange?: {id: string; qty: number};
}

/** A question that must be answered before the basket changes. */
type BasketPrompt =
  | {kind: 'openPrice'; title: CatalogueTitle}
  | {kind: 'unknownCode'; code: string}
  | {kind: 'stockWarning'; change: BasketChange; availableQty: number};

/** Prompts wait in order, because a scanner can add books faster than staff answer. */
export const basketPromptSlice = createSlice({
  name: 'basketPrompt',
  initialState: [] as BasketPrompt[],
  reducers: {
    promptOpened: (state, action: PayloadAction<BasketPrompt>) => [...state, action.payload],
    promptClosed: state => state.slice(1),
  },
  // A prompt that outlived its session may hold another shop's title.
  extraReducers: builder => builder.addCase(signedIn, () => []),
});

export const {promptOpened, promptClosed} = basketPromptSlice.actions;
