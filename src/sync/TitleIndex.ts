import {getLookupCodes} from '#domain/barcodes';
import {getSearchTerms} from '#domain/search';
import {getAvailableStock} from '#domain/stock';
import type {CatalogueTitle} from '../services/api';

const MAX_RESULT_COUNT = 100;
const BEST_INEXACT_RANK = 2;

interface SearchResult {
  /** The best matches, at most 100. */
  titles: CatalogueTitle[];
  matchCount: number;
}

/** Returns 0 for the best match: exact title, then in stock, then titles that start with `phrase`. */
function getRank(title: CatalogueTitle, phrase: string): number {
  const isInStock = !title.trackStock || getAvailableStock(title) > 0;
  if (title.sortTitle === phrase) return isInStock ? 0 : 1;
  return BEST_INEXACT_RANK + (isInStock ? 0 : 2) + (title.sortTitle.startsWith(phrase) ? 0 : 1);
}

function compareTitles(left: CatalogueTitle, right: CatalogueTitle): number {
  return left.sortTitle < right.sortTitle ? -1 : Number(left.sortTitle > right.sortTitle);
}

function selectBestMatches(matches: CatalogueTitle[], phrase: string): CatalogueTitle[] {
  const titlesByRank: CatalogueTitle[][] = [];
  let needsExactTitle = false;
  for (const title of matches) {
    // One letter matches a third of a catalogue. Once the best inexact rank is full, only an exact title can get in.
    if (needsExactTitle && title.sortTitle !== phrase) continue;
    const rank = getRank(title, phrase);
    const rankedTitles = (titlesByRank[rank] ??= []);
    if (rankedTitles.length < MAX_RESULT_COUNT) rankedTitles.push(title);
    else if (rank === BEST_INEXACT_RANK) needsExactTitle = true;
  }
  return titlesByRank.flatMap(rankedTitles => rankedTitles.sort(compareTitles)).slice(0, MAX_RESULT_COUNT);
}

/** A shop's titles in memory. A title keeps its index for good, which decides its storage chunk. */
export class TitleIndex {
  readonly titles: CatalogueTitle[] = [];
  /** Each title's words with a space before each; empty for an archived title. */
  private readonly searchTexts: string[] = [];
  private readonly indexById = new Map<string, number>();
  private readonly indexByCode = new Map<string, number>();

  /** Adds or replaces `title`, and returns its index. */
  upsertTitle(title: CatalogueTitle): number {
    const index = this.indexById.get(title.id) ?? this.titles.length;
    this.titles[index] = title;
    this.searchTexts[index] = title.archived ? '' : ` ${title.searchText}`;
    this.indexById.set(title.id, index);
    if (title.isbn) this.indexByCode.set(title.isbn, index);
    if (title.barcode) this.indexByCode.set(title.barcode, index);
    return index;
  }

  findById(id: string): CatalogueTitle | undefined {
    return this.titles[this.indexById.get(id) ?? -1];
  }

  /** Returns the title, archived or not, whose ISBN or barcode is `input` in any spelling. */
  findByCode(input: string): CatalogueTitle | undefined {
    for (const code of getLookupCodes(input)) {
      const title = this.titles[this.indexByCode.get(code) ?? -1];
      // A code that has been edited away still has its entry.
      if (title?.isbn === code || title?.barcode === code) return title;
    }
    return undefined;
  }

  searchTitles(query: string): SearchResult {
    const codeMatch = /\d/.test(query) ? this.findByCode(query) : undefined;
    if (codeMatch) return {titles: [codeMatch], matchCount: 1};
    const terms = getSearchTerms(query);
    if (terms.length === 0) return {titles: [], matchCount: 0};

    const phrase = terms.join(' ');
    const matches = this.findMatches(terms);
    return {titles: selectBestMatches(matches, phrase), matchCount: matches.length};
  }

  private findMatches(terms: string[]): CatalogueTitle[] {
    const {searchTexts, titles} = this;
    const wordPrefixes = terms.map(term => ` ${term}`).sort((left, right) => right.length - left.length);
    const [longestPrefix = '', ...otherPrefixes] = wordPrefixes;
    let indexes: number[] = [];
    for (let index = 0; index < searchTexts.length; index++) {
      if (searchTexts[index]!.includes(longestPrefix)) indexes.push(index);
    }
    for (const prefix of otherPrefixes) indexes = indexes.filter(index => searchTexts[index]!.includes(prefix));
    return indexes.map(index => titles[index]!);
  }
}
