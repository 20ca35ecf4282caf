export const STOCKTAKE_STATUSES = ['counting', 'posted', 'cancelled'] as const;
export type StocktakeStatus = (typeof STOCKTAKE_STATUSES)[number];

/** `elsewhere` is a title that was scanned but belongs to another location. Posting leaves it unchanged. */
export const REVIEW_GROUPS = ['difference', 'uncounted', 'match', 'elsewhere'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export const MAX_COUNT_BATCH_SIZE = 200;
