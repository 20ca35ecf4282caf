import ISBN from 'isbn3';

/** Returns `isbn` with hyphens, which also keep a spreadsheet from rounding it to 9.78E+12. */
export function formatIsbn(isbn: string | null): string | null {
  if (isbn === null) return null;
  return ISBN.hyphenate(isbn) ?? `${isbn.slice(0, 3)}-${isbn.slice(3)}`;
}
