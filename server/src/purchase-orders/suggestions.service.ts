import {Injectable} from '@nestjs/common';
import moment from 'moment';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {assertRecordsExist} from '../common/shop-records.js';
import {LIMITS} from '../domain/limits.js';
import {MAX_DOCUMENT_LINE_COUNT, RECENT_SALES_DAYS} from '../domain/ordering.js';
import {Title} from '../titles/title.entity.js';
import type {LookUpTitlesBody, OpenOrderLines, SuggestionsQuery, TitleDemandList} from './purchase-orders.schemas.js';

const IS_OPEN_LINE = "po.status IN ('draft', 'sent', 'partReceived') AND line.qty_ordered > line.qty_received";

/** The copies that lift available stock above the reorder level. Negative stock is a counting error, not demand. */
const REORDER_QTY = 'greatest(reorder_level + 1 - greatest(on_hand - reserved, 0), 0)';

/**
 * Each source selects `(title_id, qty)`: the titles to list and the copies that the shelf needs.
 * $1 is the shop's id and $5 the source's own argument.
 */
const DEMAND_SOURCES = {
  reorderLevel: `SELECT id, ${REORDER_QTY} FROM title
    WHERE shop_id = $1 AND track_stock AND NOT archived AND on_hand - reserved <= reorder_level`,
  // With a join in place of the array, the planner scans every sale line.
  sales: `SELECT id, CASE WHEN reorder_level IS NULL THEN 0 ELSE sold.qty END FROM title JOIN (
      SELECT title_id, sum(qty - returned_qty) AS qty FROM sale_line
      WHERE sale_id = ANY(ARRAY(SELECT id FROM sale WHERE shop_id = $1 AND status = 'paid' AND created_at > $5))
      GROUP BY 1
    ) sold ON sold.title_id = id
    WHERE sold.qty > 0 AND track_stock AND NOT archived`,
  titleIds: `SELECT id, ${REORDER_QTY} FROM title WHERE shop_id = $1 AND id = ANY($5)`,
};

interface DemandQuery {
  shopId: string;
  source: keyof typeof DEMAND_SOURCES;
  sourceArguments: unknown[];
  excludedOrderId?: string;
  preferredSupplierId?: string;
}

function getRecentSalesStart(): Date {
  return moment().subtract(RECENT_SALES_DAYS, 'days').toDate();
}

@Injectable()
export class SuggestionsService {
  constructor(private readonly dataSource: DataSource) {}

  async listSuggestions(
    {shop}: Actor,
    {basis, supplierId, scope, excludedOrderId}: SuggestionsQuery,
  ): Promise<TitleDemandList> {
    return this.loadDemand({
      shopId: shop.id,
      source: basis,
      sourceArguments: basis === 'sales' ? [await this.getLastOrderTime(shop.id, supplierId)] : [],
      excludedOrderId,
      preferredSupplierId: scope === 'supplier' ? supplierId : undefined,
    });
  }

  lookUpTitles({shop}: Actor, {titleIds, excludedOrderId}: LookUpTitlesBody): Promise<TitleDemandList> {
    return this.loadDemand({shopId: shop.id, source: 'titleIds', sourceArguments: [titleIds], excludedOrderId});
  }

  async listOpenLines({shop}: Actor, titleId: string): Promise<OpenOrderLines> {
    await assertRecordsExist(this.dataSource.manager, Title, shop.id, [titleId]);
    const items = await this.dataSource.query<OpenOrderLines['items']>(
      `SELECT po.id AS "purchaseOrderId", po.number, po.status, po.due_date AS "dueDate",
              supplier.name AS "supplierName", line.qty_ordered - line.qty_received AS "qtyOutstanding"
       FROM purchase_order_line line
       JOIN purchase_order po ON po.id = line.purchase_order_id JOIN supplier ON supplier.id = po.supplier_id
       WHERE line.title_id = $1 AND ${IS_OPEN_LINE}
       ORDER BY po.due_date, po.number`,
      [titleId],
    );
    return {items};
  }

  /** Falls back to the start of the recent-sales period when no order has been sent. */
  private async getLastOrderTime(shopId: string, supplierId: string | undefined): Promise<Date> {
    const [{sentAt}] = await this.dataSource.query<[{sentAt: Date | null}]>(
      `SELECT max(sent_at) AS "sentAt" FROM purchase_order
       WHERE shop_id = $1 AND supplier_id = coalesce($2, supplier_id) AND status <> 'cancelled'`,
      [shopId, supplierId],
    );
    return sentAt ?? getRecentSalesStart();
  }

  /**
   * Returns at most one order's worth of titles: special orders first, then the others that need copies. Drafts count as
   * incoming, so after that order is saved the same query returns the rest.
   */
  private async loadDemand({
    shopId,
    source,
    sourceArguments,
    excludedOrderId,
    preferredSupplierId,
  }: DemandQuery): Promise<TitleDemandList> {
    const rows = await this.dataSource.query<(TitleDemandList['items'][number] & {matchCount: number})[]>(
      `WITH shelf (title_id, qty) AS (${DEMAND_SOURCES[source]}),
       requested AS (
         SELECT title_id, sum(qty - reserved_qty) AS qty FROM special_order
         WHERE shop_id = $1 AND status = 'waiting' GROUP BY 1
       ), incoming AS (
         SELECT line.title_id, sum(line.qty_ordered - line.qty_received) AS qty,
                sum(line.qty_ordered) FILTER (WHERE po.status = 'draft') AS draft_qty
         FROM purchase_order po JOIN purchase_order_line line ON line.purchase_order_id = po.id
         WHERE po.shop_id = $1 AND po.id IS DISTINCT FROM $2 AND ${IS_OPEN_LINE} GROUP BY 1
       ), demand AS (
         SELECT title_id, coalesce(requested.qty, 0) AS "specialOrderQty", coalesce(draft_qty, 0) AS "draftQty",
                coalesce(incoming.qty, 0) - coalesce(draft_qty, 0) AS "onOrderQty",
                coalesce(shelf.qty, 0) + coalesce(requested.qty, 0) - coalesce(incoming.qty, 0) AS shortfall
         FROM shelf ${source === 'titleIds' ? 'LEFT' : 'FULL'} JOIN requested USING (title_id)
         LEFT JOIN incoming USING (title_id)
       ), listed AS (
         SELECT title.id, isbn, barcode, title.title, author, location, cover_id AS "coverId", price_minor AS "priceMinor",
                cost_minor AS "costMinor", supplier_id AS "supplierId", on_hand AS "onHand", reserved,
                reorder_level AS "reorderLevel", "specialOrderQty", "draftQty", "onOrderQty",
                least(greatest(shortfall, 0), ${LIMITS.qty}) AS "suggestedQty", count(*) OVER () AS "matchCount"
         FROM demand JOIN title ON title.id = demand.title_id
         WHERE $3::uuid IS NULL OR supplier_id = $3
         ORDER BY shortfall <= 0, "specialOrderQty" = 0, sort_title, title.id LIMIT ${MAX_DOCUMENT_LINE_COUNT}
       )
       SELECT listed.*, (
         SELECT greatest(-sum(qty), 0) FROM stock_movement
         WHERE title_id = listed.id AND at > $4 AND reason IN ('sale', 'void', 'return')
       ) AS "recentlySoldQty"
       FROM listed`,
      [shopId, excludedOrderId, preferredSupplierId, getRecentSalesStart(), ...sourceArguments],
    );
    return {items: rows, remainingCount: (rows[0]?.matchCount ?? 0) - rows.length};
  }
}
