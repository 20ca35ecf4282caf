export const ACCOUNT_ENTRY_KINDS = ['sale', 'void', 'return', 'payment', 'opening'] as const;
export type AccountEntryKind = (typeof ACCOUNT_ENTRY_KINDS)[number];

/** How a customer settles their balance. */
export const ACCOUNT_PAYMENT_METHODS = ['cash', 'card', 'bankTransfer'] as const;
export type AccountPaymentMethod = (typeof ACCOUNT_PAYMENT_METHODS)[number];

export const ACCOUNT_PAYMENT_METHOD_LABELS: Record<AccountPaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  bankTransfer: 'Bank transfer',
};

/** Returns the largest amount that can be charged to the account. A credit balance adds to the limit. */
export function getAvailableCredit(account: {creditLimitMinor: number; balanceMinor: number}): number {
  return Math.max(account.creditLimitMinor - account.balanceMinor, 0);
}
