export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Input limits, enforced by the server's schemas and by the app's forms. Amounts are minor units. */
export const LIMITS = {
  amount: 999_999_999,
  qty: 9_999,
  stock: 999_999,
  saleLineCount: 500,
  returnsDays: 3_650,
  nameLength: 120,
  titleLength: 500,
  shortTextLength: 60,
  emailLength: 254,
  noteLength: 500,
  descriptionLength: 10_000,
  queryLength: 200,
} as const;
