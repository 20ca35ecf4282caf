import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface UnsentSales {
  shopId: string;
  shopName: string;
  saleCount: number;
}

/** The length of each shop's queue on this device, for screens that have no signed-in shop to read it from. */
export const unsentSalesSlice = createSlice({
  name: 'unsentSales',
  initialState: {shops: [] as UnsentSales[]},
  reducers: {
    unsentSalesCounted(state, {payload}: PayloadAction<UnsentSales>) {
      state.shops = state.shops.filter(shop => shop.shopId !== payload.shopId);
      if (payload.saleCount > 0) state.shops.push(payload);
    },
  },
});

export const {unsentSalesCounted} = unsentSalesSlice.actions;
