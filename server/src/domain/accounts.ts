import type {Tender} from './sales.ts';

export const ACCOUNT_ENTRY_KINDS = ['sale', 'void', 'return', 'payment', 'payout', 'opening'] as const;
export type AccountEntryKind = (typeof ACCOUNT_ENTRY_KINDS)[number];

/** The tenders with which a customer settles their balance. */
export const ACCOUNT_PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const satisfies Tender[];
export type AccountPaymentMethod = (typeof ACCOUNT_PAYMENT_METHODS)[number];

/** The tenders in which a credit balance is paid out. A card can be refunded only against its own payment. */
export const PAYOUT_METHODS = ['cash', 'transfer'] as const satisfies AccountPaymentMethod[];
export type PayoutMethod = (typeof PAYOUT_METHODS)[number];

/** Returns the largest amount that can be charged to the account. A credit balance adds to the limit. */
export function getAvailableCredit(account: {creditLimitMinor: number; balanceMinor: number}): number {
  return Math.max(account.creditLimitMinor - account.balanceMinor, 0);
}
