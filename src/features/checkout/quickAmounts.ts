import {convertMajorToMinor} from '#domain/money';

const NOTE_VALUES = [5, 10, 20, 50, 100, 500, 1000, 5000, 10_000];
const MAX_OVERPAYMENT_RATIO = 10;
const QUICK_AMOUNT_COUNT = 4;

/** Returns the amounts above `amountDue` that a customer is likely to hand over. */
export function getQuickAmounts(amountDue: number, currency: string): number[] {
  const amounts = NOTE_VALUES.map(noteValue => {
    const step = convertMajorToMinor(noteValue, currency);
    return (Math.floor(amountDue / step) + 1) * step;
  });
  return [...new Set(amounts)]
    .sort((left, right) => left - right)
    .filter((amount, index) => index === 0 || amount <= amountDue * MAX_OVERPAYMENT_RATIO)
    .slice(0, QUICK_AMOUNT_COUNT);
}
