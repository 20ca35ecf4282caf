import {createSelector} from '@reduxjs/toolkit';
import {sumBy} from '#domain/money';
import {calculateLineTotal, calculateTotals} from '#domain/pricing';
import type {RootState} from '../../store';

/** The basket's lines with their effective tax rate and total. */
export const selectPricedLines = createSelector(
  [(state: RootState) => state.basket.lines, (state: RootState) => state.session.shop?.taxRatePct ?? 0],
  (lines, shopTaxRatePct) =>
    lines.map(line => ({...line, taxRatePct: line.taxRatePct ?? shopTaxRatePct, lineTotal: calculateLineTotal(line)})),
);

/** The totals for display, which omit a zero-rated tax band. */
export const selectBasketTotals = createSelector([selectPricedLines], lines => {
  const totals = calculateTotals(lines);
  return {...totals, taxBands: totals.taxBands.filter(band => band.taxRatePct > 0)};
});

/** Returns the fields of a sale request that link it to a customer and to the order that it collects. */
export function selectSaleLinks({basket}: RootState) {
  return {customerId: basket.customer?.id, reservation: basket.reservation ?? undefined};
}

export function selectItemCount(state: RootState): number {
  return sumBy(state.basket.lines, line => line.qty);
}
