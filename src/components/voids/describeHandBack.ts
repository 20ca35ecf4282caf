import {sumBy} from '#domain/money';
import type {Payment} from '../../services/api';

/** Returns the instruction for the refunds that staff hand over themselves, or undefined if there are none. */
export function describeHandBack(refunds: Payment[], formatMoney: (amount: number) => string): string | undefined {
  const cashAmount = sumBy(refunds, refund => (refund.tender === 'cash' ? -refund.amount : 0));
  const items = [
    cashAmount > 0 && `${formatMoney(cashAmount)} in cash`,
    refunds.some(refund => refund.tender === 'voucher') && 'the voucher',
  ].filter(Boolean);
  return items.length > 0 ? `Hand back ${items.join(' and ')}.` : undefined;
}
