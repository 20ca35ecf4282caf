export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;

/** A 24-hour local time, such as `09:00`. */
export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const WEBSITE_LIMITS = {
  headlineLength: 100,
  blurbLength: 1_000,
  policyLength: 20_000,
  collectionDays: 90,
  basketLineCount: 30,
  basketQty: 99,
} as const;

/** The hours of one day of the week. A day without an entry is closed. */
export interface OpeningHours {
  /** ISO 8601: Monday is 1 and Sunday is 7. */
  weekday: number;
  opens: string;
  closes: string;
}
