export interface MessageContext {
  details: Record<string, unknown>;
  /** Formats an amount from `details` in the shop's currency. */
  formatAmount: (amountMinor: unknown) => string;
}

/** The user's words for each error `code` of the server. */
export type ErrorMessages = Record<string, string | ((context: MessageContext) => string)>;
