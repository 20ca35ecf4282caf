import {Injectable, Logger} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import moment from 'moment';
import {DataSource, LessThanOrEqual, type FindOptionsWhere} from 'typeorm';
import {NEW_ORDER_EXPIRY_MINUTES, type CancelReason} from '../domain/web-orders.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {OnlinePaymentsService} from './online-payments.service.js';
import {OnlineRefundsService} from './online-refunds.service.js';
import {lockWebOrder} from './web-order-queries.js';
import {WebOrderTransitionsService} from './web-order-transitions.service.js';
import {WebOrder} from './web-order.entity.js';

/** Every step checks its condition again under the order's lock, so several instances can run these together. */
@Injectable()
export class WebOrderJobsService {
  private readonly logger = new Logger(WebOrderJobsService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly transitions: WebOrderTransitionsService,
    private readonly payments: OnlinePaymentsService,
    private readonly refunds: OnlineRefundsService,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  @Cron(CronExpression.EVERY_MINUTE, {waitForCompletion: true})
  async expireNewOrders(): Promise<void> {
    const createdAt = LessThanOrEqual(moment().subtract(NEW_ORDER_EXPIRY_MINUTES, 'minutes').toDate());
    await this.processEach(await this.findOrders({status: 'new', createdAt}), async order => {
      // The first reconciliation finds a payment made at the last moment. The second closes the payment page.
      await this.payments.reconcileOrder(order.id);
      await this.cancelUnlessChanged(order, 'expired');
      await this.payments.reconcileOrder(order.id);
    });
  }

  @Cron(CronExpression.EVERY_10_MINUTES, {waitForCompletion: true})
  async releaseUncollectedOrders(): Promise<void> {
    const orders = await this.findOrders({status: 'ready', collectBy: LessThanOrEqual(new Date())});
    await this.processEach(orders, order => this.cancelUnlessChanged(order, 'notCollected'));
  }

  @Cron(CronExpression.EVERY_MINUTE, {waitForCompletion: true})
  async pollGateway(): Promise<void> {
    await this.processEach(await this.payments.listDueAttempts(), attempt => this.payments.reconcilePayment(attempt));
    await this.processEach(await this.refunds.listUnsettledRefunds(), refund => this.refunds.reconcileRefund(refund));
  }

  private findOrders(where: FindOptionsWhere<WebOrder>): Promise<WebOrder[]> {
    return this.dataSource.manager.findBy(WebOrder, where);
  }

  private async cancelUnlessChanged({id, shopId, status}: WebOrder, reason: CancelReason): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const order = await lockWebOrder(manager, {id});
      if (order.status === status) await this.transitions.cancelOrder(manager, order, {reason});
    });
    this.liveUpdates.publishChange(shopId, ['WebOrders', 'Titles']);
  }

  /** A row that fails is retried by the next run, and does not hold up the others. */
  private async processEach<Row extends {id: string}>(rows: Row[], processRow: (row: Row) => Promise<void>) {
    for (const row of rows) {
      await processRow(row).catch((error: unknown) => {
        this.logger.warn(`Processing ${row.constructor.name} ${row.id} failed: ${String(error)}`);
      });
    }
  }
}
