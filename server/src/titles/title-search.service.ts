import {Injectable} from '@nestjs/common';
import {DataSource, type SelectQueryBuilder} from 'typeorm';
import {buildFilterCounts} from '../common/list-filters.js';
import {loadOffsetPage, loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {getLookupCodes} from '../domain/barcodes.js';
import {getSearchTerms} from '../domain/search.js';
import {Title} from './title.entity.js';
import type {ListTitlesQuery, TitleFilter} from './titles.schemas.js';

const FILTER_CONDITIONS: Record<TitleFilter, string> = {
  all: 'NOT archived',
  lowStock: 'NOT archived AND track_stock AND on_hand - reserved <= reorder_level',
  outOfStock: 'NOT archived AND track_stock AND on_hand - reserved <= 0',
  onWeb: 'NOT archived AND on_web',
  flagged: 'NOT archived AND on_hand < 0',
  archived: 'archived',
};

/** The expression of `title_search_index`. The cast takes words as they are, whatever the database locale. */
export const SEARCH_VECTOR = "array_to_tsvector(string_to_array(search_text, ' '))";
const MIN_CORRECTABLE_LENGTH = 4;

/** Returns a tsquery that needs one alternative of every term. Terms hold only letters and digits. */
export function buildTextQuery(alternativesByTerm: string[][]): string {
  return alternativesByTerm.map(alternatives => `(${alternatives.map(word => `'${word}':*`).join(' | ')})`).join(' & ');
}

@Injectable()
export class TitleSearchService {
  constructor(private readonly dataSource: DataSource) {}

  /** Lists titles alphabetically or, with `q`, by code, then by words, then by words with a typing error corrected. */
  async listTitles(shopId: string, {q = '', filter, ...pageQuery}: ListTitlesQuery): Promise<Page<Title>> {
    const builder = this.dataSource
      .createQueryBuilder(Title, 'title')
      .where({shopId})
      .andWhere(FILTER_CONDITIONS[filter]);
    if (q === '') return loadPage(builder, pageQuery, {keys: ['sortTitle', 'id'], direction: 'ASC'});

    const codeMatches = await this.findByCode(builder.clone(), q);
    const terms = getSearchTerms(q);
    if (codeMatches.length > 0 || terms.length === 0) return {items: codeMatches, nextCursor: null};

    const page = await this.loadRankedPage(
      builder.clone(),
      terms.map(term => [term]),
      pageQuery,
    );
    if (page.items.length > 0) return page;
    const alternativesByTerm = await Promise.all(terms.map(term => this.findAlternatives(shopId, term)));
    return this.loadRankedPage(builder, alternativesByTerm, pageQuery);
  }

  async countTitles(shopId: string): Promise<Record<TitleFilter, number>> {
    const [counts] = await this.dataSource.query<[Record<TitleFilter, number>]>(
      `SELECT ${buildFilterCounts(FILTER_CONDITIONS)} FROM title WHERE shop_id = $1`,
      [shopId],
    );
    return counts;
  }

  private async findByCode(builder: SelectQueryBuilder<Title>, input: string): Promise<Title[]> {
    const codes = /\d/.test(input) ? getLookupCodes(input) : [];
    if (codes.length === 0) return [];
    return builder.andWhere('(isbn = ANY(:codes) OR barcode = ANY(:codes))', {codes}).getMany();
  }

  private loadRankedPage(
    builder: SelectQueryBuilder<Title>,
    alternativesByTerm: string[][],
    pageQuery: PageQuery,
  ): Promise<Page<Title>> {
    builder
      .andWhere(`${SEARCH_VECTOR} @@ CAST(:textQuery AS tsquery)`, {textQuery: buildTextQuery(alternativesByTerm)})
      .orderBy('(sort_title = :phrase)', 'DESC')
      .addOrderBy('(on_hand > reserved OR NOT track_stock)', 'DESC')
      .addOrderBy('starts_with(sort_title, :phrase)', 'DESC')
      .addOrderBy('title.sortTitle')
      .addOrderBy('title.id')
      .setParameter('phrase', alternativesByTerm.map(([term]) => term).join(' '));
    return loadOffsetPage(pageQuery, (limit, offset) => builder.limit(limit).offset(offset).getMany());
  }

  /** Returns `term` and the nearest dictionary words. One typing error leaves the first or the last letter intact. */
  private async findAlternatives(shopId: string, term: string): Promise<string[]> {
    if (term.length < MIN_CORRECTABLE_LENGTH || /\d/.test(term)) return [term];
    const rows = await this.dataSource.query<{word: string}[]>(
      `SELECT word FROM search_word
       WHERE shop_id = $1 AND (starts_with(word, left($2, 1)) OR right(word, 2) = right($2, 2))
         AND abs(length(word) - length($2)) <= 1 AND levenshtein_less_equal(word, $2, $3) <= $3
       ORDER BY levenshtein(word, $2), word LIMIT 8`,
      [shopId, term, term.length > MIN_CORRECTABLE_LENGTH ? 2 : 1],
    );
    return [term, ...rows.map(row => row.word)];
  }
}
