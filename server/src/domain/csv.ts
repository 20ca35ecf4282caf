/** Matches a cell that a spreadsheet would evaluate as a formula. A negative number is not one. */
export const CSV_FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;
