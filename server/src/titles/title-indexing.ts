import type {EntityManager} from 'typeorm';
import {buildSearchText, normalizeText} from '../domain/search.js';
import type {Title} from './title.entity.js';

/** Keeps index entries below PostgreSQL's B-tree row limit. */
const MAX_SORT_TITLE_LENGTH = 200;

type SearchColumns = Pick<Title, 'sortTitle' | 'searchText'>;

/** Returns the derived columns to write whenever one of the given fields changes. */
export function buildSearchColumns(title: Pick<Title, 'title' | 'author' | 'isbn' | 'barcode'>): SearchColumns {
  return {sortTitle: normalizeText(title.title).slice(0, MAX_SORT_TITLE_LENGTH), searchText: buildSearchText(title)};
}

/** Adds the words of `titles` to the shop's dictionary. Call it while holding the shop's counter lock. */
export async function insertSearchWords(
  manager: EntityManager,
  shopId: string,
  titles: SearchColumns[],
): Promise<void> {
  const words = new Set(titles.flatMap(title => title.searchText.split(' ')).filter(word => /^\D{3,}$/.test(word)));
  await manager.query('INSERT INTO search_word (shop_id, word) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING', [
    shopId,
    [...words],
  ]);
}
