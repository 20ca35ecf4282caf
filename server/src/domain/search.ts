const MAX_TERM_COUNT = 12;
const MAX_WORD_LENGTH = 40;

/** Letters that Unicode decomposition does not reduce to ASCII. */
const TRANSLITERATIONS: Record<string, string> = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i'};

/** Splits `text` into lower-case words without accents or punctuation. */
export function tokenizeText(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøłđı]/g, letter => TRANSLITERATIONS[letter] ?? letter)
    .split(/[^\p{L}\p{N}\p{M}]+/u)
    .filter(word => word !== '')
    .map(word => word.slice(0, MAX_WORD_LENGTH));
}

export function normalizeText(text: string): string {
  return tokenizeText(text).join(' ');
}

/** Returns the word prefixes that a match must contain. Digits split by hyphens stay one term: a partial ISBN. */
export function getSearchTerms(query: string): string[] {
  const isPartialIsbn = /^\s*97[89][\d\s-]*$/.test(query);
  return tokenizeText(isPartialIsbn ? query.replace(/\D/g, '') : query).slice(0, MAX_TERM_COUNT);
}

interface SearchableTitle {
  title: string;
  author: string;
  isbn: string | null;
  barcode: string | null;
}

/** Returns the normalised, space-separated words under which a title is found. */
export function buildSearchText({title, author, isbn, barcode}: SearchableTitle): string {
  return normalizeText([title, author, isbn, barcode].join(' '));
}
