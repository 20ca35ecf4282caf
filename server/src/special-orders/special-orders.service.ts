import {Injectable} from '@nestjs/common';
import {Any, DataSource} from 'typeorm';
import {ConflictError, NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {buildContainsCondition} from '../common/list-filters.js';
import {loadPage, type Page} from '../common/pagination.js';
import {assertRecordsExist, loadRecord} from '../common/shop-records.js';
import {Customer} from '../customers/customer.entity.js';
import {OPEN_SPECIAL_ORDER_STATUSES, type SpecialOrderSource} from '../domain/ordering.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {Title} from '../titles/title.entity.js';
import {SpecialOrder} from './special-order.entity.js';
import type {ListSpecialOrdersQuery} from './special-orders.schemas.js';

export interface SpecialOrderRequest {
  clientId: string;
  shopId: string;
  titleId: string;
  qty: number;
  name: string;
  email?: string;
  phone?: string;
  note?: string;
  customerId?: string;
  source: SpecialOrderSource;
}

@Injectable()
export class SpecialOrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  /** Records a request, once per `clientId`, and publishes it to the shop's devices. */
  async createSpecialOrder(request: SpecialOrderRequest): Promise<SpecialOrder> {
    const order = await createIdempotently(
      () => this.insertSpecialOrder(request),
      () => this.findSpecialOrder(request.shopId, request.clientId),
    );
    this.liveUpdates.publishChange(request.shopId, ['SpecialOrders']);
    return order;
  }

  listSpecialOrders(shopId: string, {status, q, ...pageQuery}: ListSpecialOrdersQuery): Promise<Page<SpecialOrder>> {
    const builder = this.dataSource
      .createQueryBuilder(SpecialOrder, 'request')
      .innerJoinAndSelect('request.title', 'title')
      .where({shopId, status: status === 'open' ? Any(OPEN_SPECIAL_ORDER_STATUSES) : status});
    if (q) builder.andWhere(buildContainsCondition('request.name', 'request.phone', 'title.title', 'title.isbn'), {q});
    return loadPage(builder, pageQuery, {keys: ['createdAt', 'id'], direction: 'DESC'});
  }

  async countOpenOrders(shopId: string): Promise<{openCount: number}> {
    return {
      openCount: await this.dataSource.manager.countBy(SpecialOrder, {
        shopId,
        status: Any(OPEN_SPECIAL_ORDER_STATUSES),
      }),
    };
  }

  async getSpecialOrder(shopId: string, id: string): Promise<SpecialOrder> {
    const order = await this.findSpecialOrder(shopId, id);
    if (!order) throw new NotFoundError('SpecialOrder', id);
    return order;
  }

  private findSpecialOrder(shopId: string, id: string): Promise<SpecialOrder | null> {
    return this.dataSource.manager.findOne(SpecialOrder, {where: {id, shopId}, relations: {title: true}});
  }

  private async insertSpecialOrder({clientId: id, ...fields}: SpecialOrderRequest): Promise<SpecialOrder> {
    const {manager} = this.dataSource;
    const {shopId, titleId, customerId} = fields;
    const title = await loadRecord(manager, Title, shopId, titleId);
    if (!title.trackStock) throw new ConflictError('TITLE_UNTRACKED', `Title ${titleId} has trackStock false`);
    if (customerId) await assertRecordsExist(manager, Customer, shopId, [customerId]);
    await manager.insert(SpecialOrder, {id, ...fields});
    return this.getSpecialOrder(shopId, id);
  }
}
