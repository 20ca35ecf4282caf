import {formatDecimal, formatMoney, parseMoney, scaleAmount} from '../../src/domain/money.js';
import {calculateLineTotal, calculateTotals, isValidPercent} from '../../src/domain/pricing.js';

describe('parseMoney', () => {
  it.each([
    ['1500', 'JPY', 1500],
    ['4.250', 'JOD', 4250],
    ['19.99', 'GBP', 1999],
    ['13,75', 'EUR', 1375],
    [' .5 ', 'GBP', 50],
  ])('reads %s %s as %i', (text, currency, expected) => {
    expect(parseMoney(text, currency)).toBe(expected);
  });

  it.each([
    ['15.5', 'JPY'],
    ['1.999', 'GBP'],
    ['-1', 'GBP'],
    ['1e3', 'GBP'],
    ['', 'GBP'],
    ['.', 'GBP'],
  ])('refuses "%s" %s', (text, currency) => {
    expect(parseMoney(text, currency)).toBeNull();
  });
});

describe('formatting', () => {
  it.each([
    [1500, 'JPY', '¥1,500'],
    [4250, 'JOD', 'JOD\u00a04.250'],
    [-907, 'GBP', '-£9.07'],
  ])('displays %i %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  it('writes a decimal without grouping', () => {
    expect(formatDecimal(123_456_789, 'GBP')).toBe('1234567.89');
  });
});

describe('pricing', () => {
  it('rounds halves away from zero', () => {
    expect([scaleAmount(5, 1, 2), scaleAmount(-5, 1, 2)]).toEqual([3, -3]);
  });

  it('prices 1295 at 30% off as 907', () => {
    expect(calculateLineTotal({qty: 1, unitPrice: 1295, discountPct: 30})).toBe(907);
  });

  it('rounds tax once per rate, not per line', () => {
    const line = {lineTotal: 9, taxRatePct: 20};

    expect(calculateTotals([line, line]).tax).toBe(3);
  });

  it('accepts a percentage with three decimals but not four', () => {
    expect([isValidPercent(8.875), isValidPercent(8.8751)]).toEqual([true, false]);
  });
});
