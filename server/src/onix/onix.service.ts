import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Shop} from '../shops/shop.entity.js';
import {
  convertProduct,
  getIsbn,
  hasPriceWithoutCurrency,
  isDeletion,
  isDigitalProduct,
  type ReferenceFields,
} from './convert-product.js';
import type {ImportOnixQuery, OnixSummary} from './onix.schemas.js';
import {readOnixRecords} from './read-onix-records.js';
import {ReferenceTitle} from './reference-title.entity.js';

const BATCH_SIZE = 500;
/** ONIX's default, a recommended price without tax, for a feed that states no type. */
const DEFAULT_PRICE_TYPE = '01';

/** Writes and empties `pending`, in which null stands for a deletion. */
async function flushBatch(
  manager: EntityManager,
  shopId: string,
  pending: Map<string, ReferenceFields | null>,
): Promise<void> {
  await manager.query('DELETE FROM reference_title WHERE shop_id = $1 AND isbn = ANY ($2)', [
    shopId,
    [...pending.keys()],
  ]);
  const rows = [...pending.values()].flatMap(fields => (fields ? [{...fields, shopId}] : []));
  if (rows.length > 0) await manager.insert(ReferenceTitle, rows);
  pending.clear();
}

@Injectable()
export class OnixService {
  constructor(private readonly dataSource: DataSource) {}

  /** One transaction, so that a malformed feed changes nothing. It locks nothing that a till uses. */
  importFeed(shop: Shop, feed: AsyncIterable<Buffer>, {defaultCurrency = ''}: ImportOnixQuery): Promise<OnixSummary> {
    return this.dataSource.transaction(async manager => {
      await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`onix:${shop.id}`]);
      const summary = {
        savedCount: 0,
        deletedCount: 0,
        digitalCount: 0,
        incompleteCount: 0,
        unpricedCount: 0,
        unknownCurrencyCount: 0,
      };
      const defaults = {shopCurrency: shop.currency, currency: defaultCurrency, priceType: DEFAULT_PRICE_TYPE};
      const pending = new Map<string, ReferenceFields | null>();

      for await (const record of readOnixRecords(feed)) {
        if (record.name === 'Header') {
          defaults.currency = record.getText('DefaultCurrencyCode') || defaults.currency;
          defaults.priceType = record.getText('DefaultPriceType', 'DefaultPriceTypeCode') || defaults.priceType;
        }
        if (record.name !== 'Product') continue;

        const isbn = getIsbn(record);
        const fields = isbn === undefined ? undefined : convertProduct(record, isbn, defaults);
        if (fields && isDeletion(record)) {
          pending.set(fields.isbn, null);
          summary.deletedCount++;
        } else if (isDigitalProduct(record)) {
          summary.digitalCount++;
        } else if (!fields?.title) {
          summary.incompleteCount++;
        } else {
          pending.set(fields.isbn, fields);
          summary.savedCount++;
          if (fields.priceMinor === null) summary.unpricedCount++;
          if (fields.priceMinor === null && !defaults.currency && hasPriceWithoutCurrency(record))
            summary.unknownCurrencyCount++;
        }
        if (pending.size >= BATCH_SIZE) await flushBatch(manager, shop.id, pending);
      }
      await flushBatch(manager, shop.id, pending);
      return summary;
    });
  }

  async countReferenceTitles(shop: Shop): Promise<{count: number}> {
    return {count: await this.dataSource.manager.countBy(ReferenceTitle, {shopId: shop.id})};
  }

  async findReferenceTitle(shop: Shop, isbn: string): Promise<{referenceTitle: ReferenceTitle | null}> {
    const referenceTitle = await this.dataSource.manager.findOneBy(ReferenceTitle, {shopId: shop.id, isbn});
    if (referenceTitle && referenceTitle.currency !== shop.currency) referenceTitle.priceMinor = null;
    return {referenceTitle};
  }
}
