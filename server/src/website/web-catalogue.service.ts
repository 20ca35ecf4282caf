import {Injectable} from '@nestjs/common';
import {Any, DataSource, type SelectQueryBuilder} from 'typeorm';
import {NotFoundError} from '../common/errors.js';
import {CatalogueService} from '../titles/catalogue.service.js';
import {TitleSearchService} from '../titles/title-search.service.js';
import {Title} from '../titles/title.entity.js';

const PAGE_SIZE = 24;
const SHELF_SIZE = 6;
const POPULAR_CACHE_MS = 300_000;

/** Where a page of the alphabetical list starts: after or before a title's id, or at a letter. */
export interface BrowsePosition {
  after?: string;
  before?: string;
  letter?: string;
}

export interface TitlePage {
  titles: Title[];
  hasPrevious: boolean;
  hasNext: boolean;
}

/** The website's only reader of titles. Every query is limited to those that are `onWeb` and not archived. */
@Injectable()
export class WebCatalogueService {
  /** Only the ranking, which sums a week of sales, is cached. Prices, stock and `onWeb` are always current. */
  private readonly popularIdsCache = new Map<string, {ids: string[]; expiresAt: number}>();

  constructor(
    private readonly dataSource: DataSource,
    private readonly search: TitleSearchService,
    private readonly catalogue: CatalogueService,
  ) {}

  async getTitle(shopId: string, id: string): Promise<Title> {
    const [title] = await this.listTitlesById(shopId, [id]);
    if (!title) throw new NotFoundError('Title', id);
    return title;
  }

  /** Keeps the order of `ids`. */
  async listTitlesById(shopId: string, ids: string[]): Promise<Title[]> {
    if (ids.length === 0) return [];
    const titles = await this.selectTitles(shopId)
      .andWhere({id: Any(ids)})
      .getMany();
    return titles.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
  }

  async listPopularTitles(shopId: string): Promise<Title[]> {
    let entry = this.popularIdsCache.get(shopId);
    if (!entry || entry.expiresAt < Date.now()) {
      entry = {ids: await this.catalogue.listPopularTitleIds(shopId), expiresAt: Date.now() + POPULAR_CACHE_MS};
      this.popularIdsCache.set(shopId, entry);
    }
    return (await this.listTitlesById(shopId, entry.ids)).slice(0, SHELF_SIZE);
  }

  listNewTitles(shopId: string): Promise<Title[]> {
    return this.selectTitles(shopId).orderBy('title.createdAt', 'DESC').limit(SHELF_SIZE).getMany();
  }

  async listTitlesByAuthor({shopId, id, author}: Title): Promise<Title[]> {
    if (author === '') return [];
    return this.selectTitles(shopId)
      .andWhere('author = :author AND id <> :id', {author, id})
      .orderBy('title.sortTitle')
      .limit(SHELF_SIZE)
      .getMany();
  }

  async searchTitles(shopId: string, q: string, pageNo: number): Promise<TitlePage> {
    const {items, nextCursor} = await this.search.listTitles(shopId, {q, filter: 'onWeb', limit: pageNo * PAGE_SIZE});
    return {titles: items.slice((pageNo - 1) * PAGE_SIZE), hasPrevious: pageNo > 1, hasNext: nextCursor !== null};
  }

  /** Pages by keyset in both directions, so that the last page costs the same as the first. */
  async browseTitles(shopId: string, {after, before, letter}: BrowsePosition): Promise<TitlePage> {
    const builder = this.selectTitles(shopId);
    const boundaryId = before ?? after;
    if (boundaryId) {
      const boundary = '((SELECT sort_title FROM title WHERE id = :boundaryId), CAST(:boundaryId AS uuid))';
      builder.andWhere(`(sort_title, id) ${before ? '<' : '>'} ${boundary}`, {boundaryId});
    } else if (letter) {
      builder.andWhere('sort_title >= :letter', {letter});
    }
    const direction = before ? 'DESC' : 'ASC';
    const rows = await builder
      .orderBy({'title.sortTitle': direction, 'title.id': direction})
      .limit(PAGE_SIZE + 1)
      .getMany();
    const titles = rows.slice(0, PAGE_SIZE);
    const hasMore = rows.length > PAGE_SIZE;
    return before
      ? {titles: titles.reverse(), hasPrevious: hasMore, hasNext: true}
      : {titles, hasPrevious: after !== undefined, hasNext: hasMore};
  }

  countTitles(shopId: string): Promise<number> {
    return this.selectTitles(shopId).getCount();
  }

  async listTitleIds(shopId: string, offset: number, limit: number): Promise<string[]> {
    const rows = await this.selectTitles(shopId)
      .select('id')
      .orderBy({'title.sortTitle': 'ASC', 'title.id': 'ASC'})
      .offset(offset)
      .limit(limit)
      .getRawMany<{id: string}>();
    return rows.map(row => row.id);
  }

  private selectTitles(shopId: string): SelectQueryBuilder<Title> {
    return this.dataSource.createQueryBuilder(Title, 'title').where({shopId}).andWhere('on_web AND NOT archived');
  }
}
