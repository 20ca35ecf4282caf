import {scaleAmount, sumBy} from './money.ts';

/** Percentages have at most three decimals (8.875%), so they are exact as multiples of 0.001%. */
const UNITS_PER_PERCENT = 1000;
const HUNDRED_PERCENT = 100 * UNITS_PER_PERCENT;

export interface PricedLine {
  qty: number;
  unitPrice: number;
  discountPct: number;
}

export interface TaxedAmount {
  lineTotal: number;
  taxRatePct: number;
}

export interface TaxBand {
  taxRatePct: number;
  gross: number;
  tax: number;
}

export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
  taxBands: TaxBand[];
}

function convertPercentToUnits(percent: number): number {
  return Math.round(percent * UNITS_PER_PERCENT);
}

export function isValidPercent(percent: number): boolean {
  return percent >= 0 && percent <= 100 && convertPercentToUnits(percent) / UNITS_PER_PERCENT === percent;
}

export function applyDiscount(amount: number, discountPct: number): number {
  return scaleAmount(amount, HUNDRED_PERCENT - convertPercentToUnits(discountPct), HUNDRED_PERCENT);
}

export function calculateLineTotal({qty, unitPrice, discountPct}: PricedLine): number {
  return applyDiscount(qty * unitPrice, discountPct);
}

/** Returns the tax contained in the tax-inclusive amount `gross`. */
export function calculateIncludedTax(gross: number, taxRatePct: number): number {
  const rate = convertPercentToUnits(taxRatePct);
  return scaleAmount(gross, rate, HUNDRED_PERCENT + rate);
}

/** Sums `lines`. Tax is rounded once per rate, not per line. */
export function calculateTotals(lines: readonly TaxedAmount[]): Totals {
  const grossByRate = new Map<number, number>();
  for (const {taxRatePct, lineTotal} of lines) {
    grossByRate.set(taxRatePct, (grossByRate.get(taxRatePct) ?? 0) + lineTotal);
  }
  const taxBands = [...grossByRate]
    .map(([taxRatePct, gross]) => ({taxRatePct, gross, tax: calculateIncludedTax(gross, taxRatePct)}))
    .sort((left, right) => left.taxRatePct - right.taxRatePct);
  const subtotal = sumBy(taxBands, band => band.gross);
  return {subtotal, tax: sumBy(taxBands, band => band.tax), total: subtotal, taxBands};
}

/** Returns the margin as a whole percentage of `netRevenue`, or null when `netRevenue` is not positive. */
export function calculateMarginPct(netRevenue: number, cost: number): number | null {
  return netRevenue > 0 ? scaleAmount(netRevenue - cost, 100, netRevenue) : null;
}
