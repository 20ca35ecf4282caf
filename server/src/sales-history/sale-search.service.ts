import {Injectable} from '@nestjs/common';
import {And, Between, DataSource, LessThan, MoreThanOrEqual, Not, type SelectQueryBuilder} from 'typeorm';
import {getDayStart, getNextDayStart} from '../common/local-dates.js';
import {encodeCursor, loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {Customer} from '../customers/customer.entity.js';
import {getLookupCodes} from '../domain/barcodes.js';
import {parseReceiptCode, type ReceiptReference} from '../domain/receipt-search.js';
import {getSearchTerms} from '../domain/search.js';
import {SaleLine} from '../sales/sale-line.entity.js';
import {Sale} from '../sales/sale.entity.js';
import type {Shop} from '../shops/shop.entity.js';
import {buildTextQuery, SEARCH_VECTOR} from '../titles/title-search.service.js';
import {Title} from '../titles/title.entity.js';
import type {ListSalesQuery} from './sales-history.schemas.js';

/** With more matching lines than this, scanning the newest sales fills a page sooner than listing every match. */
const MAX_LISTED_LINE_COUNT = 5000;
const TITLE_CONDITION = `title.shop_id = :shopId AND (${SEARCH_VECTOR} @@ CAST(:textQuery AS tsquery)
  OR title.isbn = ANY(:codes) OR title.barcode = ANY(:codes))`;

const FILTER_CONDITIONS: Record<ListSalesQuery['filter'], string> = {
  all: 'sale.receipt_no IS NOT NULL',
  unfinished: `(sale.status = 'open' OR sale.refund_due > 0)
    AND EXISTS (SELECT FROM payment WHERE sale_id = sale.id AND payment.status <> 'failed')`,
};

type SaleQuery = SelectQueryBuilder<Sale>;

function loadSalePage(builder: SaleQuery, pageQuery: PageQuery): Promise<Page<Sale>> {
  return loadPage(builder, pageQuery, {keys: ['createdAt', 'id'], direction: 'DESC'});
}

/** Merges pages that were loaded with one cursor. An OR of their conditions could use neither's index. */
function mergePages(pages: Page<Sale>[], limit: number): Page<Sale> {
  const salesById = new Map(pages.flatMap(page => page.items).map(sale => [sale.id, sale]));
  const items = [...salesById.values()]
    .sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime() || (right.id < left.id ? -1 : 1))
    .slice(0, limit);
  const lastItem = items.at(-1);
  const hasMore = lastItem && (salesById.size > limit || pages.some(page => page.nextCursor));
  return {items, nextCursor: hasMore ? encodeCursor([lastItem.createdAt, lastItem.id]) : null};
}

function filterByReference(builder: SaleQuery, reference: ReceiptReference): SaleQuery {
  if ('receiptNo' in reference) return builder.andWhere(reference);
  const prefix = reference.clientIdPrefix;
  return builder.andWhere({clientId: Between(prefix.padEnd(32, '0'), prefix.padEnd(32, 'f'))});
}

@Injectable()
export class SaleSearchService {
  constructor(private readonly dataSource: DataSource) {}

  /** Finds sales, newest first. A bare number's receipt precedes the titles that contain it. */
  async findSales(shop: Shop, {q = '', filter, date, customerId, ...pageQuery}: ListSalesQuery): Promise<Page<Sale>> {
    const builder = this.dataSource
      .createQueryBuilder(Sale, 'sale')
      .where({shopId: shop.id, ...(customerId && {customerId})})
      .andWhere(FILTER_CONDITIONS[filter]);
    const reference = parseReceiptCode(q);
    if (reference) return loadSalePage(filterByReference(builder, reference), pageQuery);

    const numberedSale = /^\d{1,9}$/.test(q)
      ? await filterByReference(builder.clone(), {receiptNo: Number(q)}).getOne()
      : null;
    if (numberedSale) builder.andWhere({id: Not(numberedSale.id)});
    if (date) {
      const [start, end] = [getDayStart(date, shop.timeZone), getNextDayStart(date, shop.timeZone)];
      builder.andWhere({createdAt: And(MoreThanOrEqual(start), LessThan(end))});
    }
    if (q === '') return loadSalePage(builder, pageQuery);

    const page = await this.searchWords(builder, shop.id, q, pageQuery);
    return numberedSale && !pageQuery.cursor ? {...page, items: [numberedSale, ...page.items]} : page;
  }

  private async searchWords(builder: SaleQuery, shopId: string, q: string, pageQuery: PageQuery): Promise<Page<Sale>> {
    const terms = getSearchTerms(q);
    if (terms.length === 0) return {items: [], nextCursor: null};
    // As a prefix, a receipt number such as 97 would match every ISBN.
    const textQuery = /^\d{1,9}$/.test(q) ? `'${q}'` : buildTextQuery(terms.map(term => [term]));
    const parameters = {shopId, textQuery, codes: getLookupCodes(q)};

    const [saleIds, customerIds] = await Promise.all([this.findSaleIds(parameters), this.findCustomerIds(parameters)]);
    const lineCondition =
      saleIds.length > MAX_LISTED_LINE_COUNT
        ? `EXISTS (SELECT FROM sale_line line JOIN title ON title.id = line.title_id
                   WHERE line.sale_id = sale.id AND ${TITLE_CONDITION})`
        : 'sale.id = ANY(:saleIds)';
    const conditions = [
      saleIds.length > 0 && lineCondition,
      customerIds.length > 0 && 'sale.customer_id = ANY(:customerIds)',
    ].filter(condition => condition !== false);
    const pages = conditions.map(condition =>
      loadSalePage(builder.clone().andWhere(condition, {...parameters, saleIds, customerIds}), pageQuery),
    );
    return mergePages(await Promise.all(pages), pageQuery.limit);
  }

  private async findSaleIds(parameters: object): Promise<string[]> {
    const rows = await this.dataSource
      .createQueryBuilder(SaleLine, 'line')
      .select('line.saleId', 'id')
      .innerJoin(Title, 'title', 'title.id = line.title_id')
      .where(TITLE_CONDITION, parameters)
      .limit(MAX_LISTED_LINE_COUNT + 1)
      .getRawMany<{id: string}>();
    return rows.map(row => row.id);
  }

  private async findCustomerIds(parameters: object): Promise<string[]> {
    const rows = await this.dataSource
      .createQueryBuilder(Customer, 'customer')
      .select('id')
      .where(`shop_id = :shopId AND ${SEARCH_VECTOR} @@ CAST(:textQuery AS tsquery)`, parameters)
      .getRawMany<{id: string}>();
    return rows.map(row => row.id);
  }
}
