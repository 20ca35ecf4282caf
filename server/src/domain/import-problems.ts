export interface RowProblem {
  code: ProblemCode;
  /** The column's heading; blank for a problem of the whole row. */
  column: string;
  value: string;
  /** A limit, a currency or a row number, depending on `code`. */
  detail: string;
}

/** The server writes these into the file of refused rows, and the app shows them. */
const PROBLEM_MESSAGES = {
  MISSING_NAME: 'Every row needs one, and this row has none.',
  MISSING_PRICE: 'There is no price, and a new title needs one.',
  TOO_LONG: 'This is longer than {detail} characters.',
  NOT_A_NUMBER: '{value} isn’t a number.',
  AMBIGUOUS_NUMBER: '{value} could be thousands or decimals. Write it without a thousands separator.',
  AMBIGUOUS_PERCENT: '{value} could be a fraction or a percentage. Write it as text with a % sign.',
  TOO_MANY_DECIMALS: '{value} has more decimals than {detail} has.',
  NOT_WHOLE_NUMBER: '{value} isn’t a whole number.',
  NEGATIVE_NUMBER: '{value} is below zero.',
  NUMBER_TOO_LARGE: '{value} is too large.',
  INVALID_PERCENT: '{value} isn’t a percentage from 0 to 100 with at most three decimals.',
  NOT_YES_OR_NO: '{value} isn’t Yes or No.',
  ROUNDED_CODE:
    'A spreadsheet has rounded this to {value}, and its last digits are lost. Format the column as text and fill it again.',
  INVALID_ISBN: '{value} isn’t a valid ISBN. A digit is wrong or missing.',
  INVALID_BARCODE: '{value} isn’t a valid barcode. Its check digit is wrong, or it has a character that can’t be used.',
  INVALID_EMAIL: '{value} isn’t an e-mail address.',
  DUPLICATE_ROW: '{value} is also on row {detail}, which is used instead.',
  CONFLICTING_CODES: 'The ISBN and the barcode belong to two different titles in the shop.',
  SEVERAL_MATCHES: 'The shop has several records like this, so it isn’t clear which to update.',
  EXTRA_CELLS: 'The row has more cells than the headings. A comma or semicolon may be out of place.',
  TOTAL_ROW: 'This looks like a row of totals.',
  CHANGED_MEANWHILE: 'Someone added or changed this record after the preview. Import the file again.',
  SHORTENED: 'Shortened to {detail} characters.',
  COST_ROUNDED: '{value} is rounded to {detail}.',
  OTHER_CURRENCY: '{value} has another currency’s sign. It is read as {detail}, not converted.',
  UNKNOWN_FORMAT: '{value} is saved as Other.',
  UNUSABLE_SKU: '{value} can’t be used as a barcode, so the item has none.',
  NEGATIVE_STOCK: 'Stock is {value}. A new title is flagged for a recount.',
  UNTRACKED_STOCK: 'Stock isn’t counted for this item, so {value} is left out.',
};

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
export const PROBLEM_CODES = Object.keys(PROBLEM_MESSAGES) as ProblemCode[];

export function formatProblem({code, column, value, detail}: RowProblem): string {
  const message = PROBLEM_MESSAGES[code].replace(/\{(value|detail)\}/g, (_, name) =>
    name === 'value' ? `“${value}”` : detail,
  );
  return column ? `${column}: ${message}` : message;
}
