import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {z} from 'zod';
import {ConflictError} from '../common/errors.js';
import {decodeCursor, encodeCursor} from '../common/pagination.js';
import type {CatalogueTitle} from './titles.schemas.js';

const PAGE_SIZE = 2000;
const POPULAR_TITLE_COUNT = 30;

const cursorSchema = z.object({tableOid: z.int(), position: z.tuple([z.int(), z.guid()])});
type CatalogueCursor = z.infer<typeof cursorSchema>;
/** The `changeVersion` and id of the last title that a device has. */
type CataloguePosition = CatalogueCursor['position'];
const START_POSITION: CataloguePosition = [0, '00000000-0000-0000-0000-000000000000'];

/** Serves the copy of the catalogue that each device keeps. */
@Injectable()
export class CatalogueService {
  constructor(private readonly dataSource: DataSource) {}

  /** Returns the titles changed after `cursor`, archived ones included, and the cursor to continue from. */
  async listChanges(shopId: string, cursor: string | undefined) {
    const {tableOid, position} = await this.resolveCursor(shopId, cursor);
    const items = await this.dataSource.query<(CatalogueTitle & {changeVersion: number})[]>(
      `SELECT id, isbn, barcode, title, author, format, price_minor AS "priceMinor", tax_rate_pct AS "taxRatePct",
              on_hand AS "onHand", reserved, location, track_stock AS "trackStock", open_price AS "openPrice",
              quick_key AS "quickKey", archived, sort_title AS "sortTitle", search_text AS "searchText",
              cover_id AS "coverId", change_version AS "changeVersion"
       FROM title WHERE shop_id = $1 AND (change_version, id) > ($2, $3)
       ORDER BY change_version, id LIMIT $4`,
      [shopId, ...position, PAGE_SIZE],
    );
    const lastItem = items.at(-1);
    const nextPosition: CataloguePosition = lastItem ? [lastItem.changeVersion, lastItem.id] : position;
    const remainingCount = items.length < PAGE_SIZE ? 0 : await this.countChanges(shopId, nextPosition);
    return {items, cursor: encodeCursor({tableOid, position: nextPosition}), remainingCount};
  }

  /** Returns the ids of the titles that sold most in the last seven days, best first. */
  async listPopularTitleIds(shopId: string): Promise<string[]> {
    const rows = await this.dataSource.query<{titleId: string}[]>(
      `SELECT line.title_id AS "titleId"
       FROM sale JOIN sale_line line ON line.sale_id = sale.id
       WHERE sale.shop_id = $1 AND sale.status = 'paid' AND sale.created_at > now() - interval '7 days'
         AND line.title_id IS NOT NULL
       GROUP BY line.title_id ORDER BY sum(line.qty) DESC, line.title_id LIMIT $2`,
      [shopId, POPULAR_TITLE_COUNT],
    );
    return rows.map(row => row.titleId);
  }

  /**
   * Refuses a cursor from before a restore of the database, which would skip changes.
   * pg_restore gives the table a new OID, and any restore lowers the counter.
   */
  private async resolveCursor(shopId: string, encodedCursor: string | undefined): Promise<CatalogueCursor> {
    const [{tableOid, changeVersion}] = await this.dataSource.query<[{tableOid: number; changeVersion: number}]>(
      'SELECT tableoid::bigint AS "tableOid", change_version AS "changeVersion" FROM shop_counter WHERE shop_id = $1',
      [shopId],
    );
    const cursor = encodedCursor ? decodeCursor(encodedCursor, cursorSchema) : {tableOid, position: START_POSITION};
    if (cursor.tableOid !== tableOid || cursor.position[0] > changeVersion) {
      throw new ConflictError('CATALOGUE_RESTORED', 'cursor precedes a restore of the database');
    }
    return cursor;
  }

  private async countChanges(shopId: string, position: CataloguePosition): Promise<number> {
    const [{count}] = await this.dataSource.query<[{count: number}]>(
      'SELECT count(*) FROM title WHERE shop_id = $1 AND (change_version, id) > ($2, $3)',
      [shopId, ...position],
    );
    return count;
  }
}
