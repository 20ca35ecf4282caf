import type {Tender} from './sales.ts';

/** `original` refunds each tender up to what it paid; `card` does the same, starting with the sale's cards. */
export const REFUND_METHODS = ['original', 'card', 'cash', 'account'] as const;
export type RefundMethod = (typeof REFUND_METHODS)[number];

/** Debt is cancelled first and cash leaves the drawer last. */
const TENDER_ORDER: readonly Tender[] = ['account', 'card', 'voucher', 'cash'];

/** A payment of a sale, with the part that has not been refunded. */
export interface RefundSource {
  paymentId: string;
  tender: Tender;
  refundableAmount: number;
  /** Whether it was paid on the website, so that its refund needs no card reader. */
  isOnline: boolean;
}

export interface RefundAllocation<Source extends RefundSource = RefundSource> {
  source: Source;
  /** The tender paid out. */
  tender: Tender;
  amount: number;
}

export function isReaderPayment({tender, isOnline}: RefundSource): boolean {
  return tender === 'card' && !isOnline;
}

/** Splits `amount` over `sources`, using first those that need no change of tender. */
export function allocateRefund<Source extends RefundSource>(
  sources: readonly Source[],
  amount: number,
  method: RefundMethod,
): RefundAllocation<Source>[] {
  const isSubstitution = method === 'cash' || method === 'account';
  const getRank = (source: Source) => {
    if (source.tender === method) return -2;
    return isSubstitution && isReaderPayment(source) ? -1 : TENDER_ORDER.indexOf(source.tender);
  };

  const allocations: RefundAllocation<Source>[] = [];
  let remainingAmount = amount;
  for (const source of [...sources].sort((left, right) => getRank(left) - getRank(right))) {
    const share = Math.min(remainingAmount, source.refundableAmount);
    if (share <= 0) continue;
    allocations.push({source, tender: isSubstitution ? method : source.tender, amount: share});
    remainingAmount -= share;
  }
  return allocations;
}

/** Returns whether `allocations` change a tender in a way that needs approval. */
export function hasTenderChange(allocations: readonly RefundAllocation[], isReaderUnavailable: boolean): boolean {
  return allocations.some(
    ({source, tender}) => tender !== source.tender && !(isReaderUnavailable && isReaderPayment(source)),
  );
}
