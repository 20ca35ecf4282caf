import {Injectable} from '@nestjs/common';
import {Any, DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {buildContainsCondition, buildFilterCounts} from '../common/list-filters.js';
import {loadPage} from '../common/pagination.js';
import {sumBy} from '../domain/money.js';
import {Title} from '../titles/title.entity.js';
import {OnlineRefund} from './online-refund.entity.js';
import {WebOrderLine} from './web-order-line.entity.js';
import {loadWebOrder} from './web-order-queries.js';
import {WebOrder} from './web-order.entity.js';
import type {ListWebOrdersQuery, WebOrderFilter} from './web-orders.schemas.js';

const FILTER_CONDITIONS: Record<WebOrderFilter, string> = {
  all: 'true',
  open: "status IN ('paid', 'picking', 'ready')",
  new: "status = 'new'",
  paid: "status = 'paid'",
  picking: "status = 'picking'",
  ready: "status = 'ready'",
  completed: "status IN ('shipped', 'collected')",
  cancelled: "status = 'cancelled'",
  attention: `(payment_warning IS NOT NULL OR id IN (
    SELECT web_order_id FROM online_refund
    WHERE status <> 'succeeded' AND (status <> 'pending' OR error_message IS NOT NULL)
  ))`,
};

/** Work to do is listed oldest first, and history newest first. */
const OLDEST_FIRST_FILTERS: WebOrderFilter[] = ['open', 'paid', 'picking', 'ready'];

/** What staff read of web orders. */
@Injectable()
export class WebOrderQueueService {
  constructor(private readonly dataSource: DataSource) {}

  async listOrders({shop}: Actor, {filter, q, ...pageQuery}: ListWebOrdersQuery) {
    const builder = this.dataSource
      .createQueryBuilder(WebOrder, 'webOrder')
      .where({shopId: shop.id})
      .andWhere(FILTER_CONDITIONS[filter]);
    if (q) {
      const shopperCondition = buildContainsCondition('shopper_name', 'shopper_email');
      builder.andWhere(`(number::text = ltrim(:q, '#') OR ${shopperCondition})`, {q});
    }
    const direction = OLDEST_FIRST_FILTERS.includes(filter) ? 'ASC' : 'DESC';
    const {items: orders, nextCursor} = await loadPage(builder, pageQuery, {keys: ['number'], direction});

    const ids = orders.map(order => order.id);
    const [allLines, attentionIds] = await Promise.all([
      this.dataSource.manager.find(WebOrderLine, {where: {webOrderId: Any(ids)}, order: {title: 'ASC'}}),
      this.findAttentionIds(ids),
    ]);
    const items = orders.map(order => {
      const lines = allLines.filter(line => line.webOrderId === order.id);
      return {
        ...order,
        titles: lines.map(line => line.title),
        itemCount: sumBy(lines, line => line.qty),
        needsAttention: attentionIds.includes(order.id),
      };
    });
    return {items, nextCursor};
  }

  async countOrders({shop}: Actor): Promise<Record<WebOrderFilter, number>> {
    const [counts] = await this.dataSource.query<[Record<WebOrderFilter, number>]>(
      `SELECT ${buildFilterCounts(FILTER_CONDITIONS)} FROM web_order WHERE shop_id = $1`,
      [shop.id],
    );
    return counts;
  }

  /** Lines are in order of shelf location, for one walk round the shop. */
  async getOrder({shop}: Actor, id: string) {
    const {manager} = this.dataSource;
    const order = await loadWebOrder(manager, {id, shopId: shop.id});
    const [titles, refunds, attentionIds] = await Promise.all([
      manager.find(Title, {
        where: {id: Any(order.lines.map(line => line.titleId))},
        order: {location: 'ASC', sortTitle: 'ASC'},
      }),
      manager.find(OnlineRefund, {where: {webOrderId: id}, order: {createdAt: 'ASC'}}),
      this.findAttentionIds([id]),
    ]);
    const lines = titles.map(title => ({...title, ...order.lines.find(line => line.titleId === title.id)}));
    const itemCount = sumBy(order.lines, line => line.qty);
    return {...order, lines, refunds, itemCount, needsAttention: attentionIds.length > 0};
  }

  private async findAttentionIds(ids: string[]): Promise<string[]> {
    const rows = await this.dataSource.query<{id: string}[]>(
      `SELECT id FROM web_order WHERE id = ANY($1) AND ${FILTER_CONDITIONS.attention}`,
      [ids],
    );
    return rows.map(row => row.id);
  }
}
