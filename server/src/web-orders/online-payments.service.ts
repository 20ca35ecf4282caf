import {Inject, Injectable, Logger} from '@nestjs/common';
import moment from 'moment';
import {DataSource, IsNull, LessThanOrEqual, type EntityManager} from 'typeorm';
import {ServiceUnavailableError} from '../common/errors.js';
import {isActionAllowed, NEW_ORDER_EXPIRY_MINUTES} from '../domain/web-orders.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {
  PAYMENT_GATEWAY,
  type GatewayPayment,
  type GatewayPaymentStatus,
  type PaymentGateway,
} from '../payment-gateway/payment-gateway.js';
import {PaymentsService} from '../payments/payments.service.js';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {getOrderPath} from '../website/website-paths.js';
import {OnlinePayment} from './online-payment.entity.js';
import {OnlineRefundsService} from './online-refunds.service.js';
import {WebOrderMailService} from './web-order-mail.service.js';
import {describeSurplusPayment} from './web-order-messages.js';
import {lockWebOrder} from './web-order-queries.js';
import {assertInStock} from './web-order-stock.js';
import {assertActionAllowed, WebOrderTransitionsService} from './web-order-transitions.service.js';
import {WebOrder} from './web-order.entity.js';

/** A card processor may still complete a payment that the gateway has cancelled. */
const LATE_SUCCESS_WINDOW_HOURS = 24;

function getNextCheckAt(status: GatewayPaymentStatus, createdAt: Date): Date | null {
  const ageHours = moment().diff(createdAt, 'hours');
  if (status === 'succeeded' || (status === 'failed' && ageHours >= LATE_SUCCESS_WINDOW_HOURS)) return null;
  const delaySeconds = status !== 'failed' && ageHours < 2 ? 30 : 1800;
  return moment().add(delaySeconds, 'seconds').toDate();
}

@Injectable()
export class OnlinePaymentsService {
  private readonly logger = new Logger(OnlinePaymentsService.name);

  constructor(
    @Inject(PAYMENT_GATEWAY) private readonly gateway: PaymentGateway | null,
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly transitions: WebOrderTransitionsService,
    private readonly refunds: OnlineRefundsService,
    private readonly mail: WebOrderMailService,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  /** Returns the gateway's payment page for `order`, or null if the gateway cannot provide it now. */
  async startPayment(order: WebOrder): Promise<string | null> {
    const gateway = this.getGateway();
    const {id, currency} = await this.dataSource.transaction(manager => this.prepareAttempt(manager, order.id));
    try {
      const {pageUrl} = await gateway.createPayment({
        paymentId: id,
        amount: order.total,
        currency,
        orderNumber: order.number,
        sellerName: order.shop.name,
        returnUrl: this.settings.PUBLIC_URL + getOrderPath(order),
        expirySeconds: NEW_ORDER_EXPIRY_MINUTES * 60 - moment().diff(order.createdAt, 'seconds'),
      });
      return pageUrl;
    } catch (error) {
      this.logger.warn(`Payment ${id} could not be created: ${String(error)}`);
      return null;
    }
  }

  async findLatestAttempt(webOrderId: string, manager = this.dataSource.manager): Promise<OnlinePayment | null> {
    return manager.findOne(OnlinePayment, {where: {webOrderId}, order: {attemptNo: 'DESC'}});
  }

  listDueAttempts(): Promise<OnlinePayment[]> {
    const where = {nextCheckAt: LessThanOrEqual(new Date())};
    return this.dataSource.manager.find(OnlinePayment, {where, order: {nextCheckAt: 'ASC'}, take: 200});
  }

  /** Reconciles the attempts of an order that have brought no money yet. A gateway failure is left to the job. */
  async reconcileOrder(webOrderId: string): Promise<void> {
    const attempts = await this.dataSource.manager.findBy(OnlinePayment, {webOrderId, paymentId: IsNull()});
    await Promise.all(
      attempts.map(attempt =>
        this.reconcilePayment(attempt).catch((error: unknown) => {
          this.logger.warn(`Payment ${attempt.id} could not be reconciled: ${String(error)}`);
        }),
      ),
    );
  }

  /** Applies the gateway's current state of `attempt`. Idempotent: it serves the webhook, return page and job. */
  async reconcilePayment({id, webOrderId}: OnlinePayment): Promise<void> {
    const gateway = this.getGateway();
    const {shopId, status: orderStatus} = await this.dataSource.manager.findOneByOrFail(WebOrder, {id: webOrderId});
    let state = await gateway.findPayment(id);
    if (state?.status === 'unpaid' && orderStatus !== 'new') state = await gateway.cancelPayment(id);

    const hasChanged = await this.dataSource.transaction(async manager => {
      const order = await lockWebOrder(manager, {id: webOrderId});
      return this.applyState(manager, order, await manager.findOneByOrFail(OnlinePayment, {id}), state);
    });
    if (hasChanged) this.liveUpdates.publishChange(shopId, ['WebOrders', 'Titles', 'Reports']);
  }

  private getGateway(): PaymentGateway {
    if (!this.gateway) throw new ServiceUnavailableError('GATEWAY_UNAVAILABLE', 'PAYMENT_GATEWAY_URL is not set');
    return this.gateway;
  }

  /** Reuses the open attempt, so that two tabs share one payment. A failed attempt cannot be paid again. */
  private async prepareAttempt(manager: EntityManager, webOrderId: string): Promise<OnlinePayment> {
    const order = await lockWebOrder(manager, {id: webOrderId});
    assertActionAllowed(order, 'payOnline');
    assertInStock(order.lines, await this.transitions.lockTitles(manager, order));
    const latestAttempt = await this.findLatestAttempt(webOrderId, manager);
    if (latestAttempt && latestAttempt.status !== 'failed') return latestAttempt;

    const attemptNo = (latestAttempt?.attemptNo ?? 0) + 1;
    const attempt = manager.create(OnlinePayment, {
      id: `order_${webOrderId.replaceAll('-', '')}_${attemptNo}`,
      webOrderId,
      attemptNo,
      currency: order.shop.currency,
      status: 'unpaid',
      nextCheckAt: getNextCheckAt('unpaid', new Date()),
    });
    await manager.insert(OnlinePayment, attempt);
    return attempt;
  }

  /** Returns whether the attempt's status changed. `state` is null if the gateway never created the payment. */
  private async applyState(
    manager: EntityManager,
    order: WebOrder,
    attempt: OnlinePayment,
    state: GatewayPayment | null,
  ): Promise<boolean> {
    const isMismatch =
      state?.status === 'succeeded' && (state.amountReceived !== order.total || state.currency !== attempt.currency);
    const status = isMismatch ? 'review' : (state?.status ?? (order.status === 'new' ? 'unpaid' : 'failed'));
    // `state` was read before the order was locked, so it can be older than a success that is already recorded.
    if (attempt.paymentId && status !== 'succeeded' && status !== 'review') return false;

    await manager.update(OnlinePayment, attempt.id, {status, nextCheckAt: getNextCheckAt(status, attempt.createdAt)});
    if (status === attempt.status) return false;
    if (status === 'review') {
      await manager.update(WebOrder, order.id, {paymentWarning: isMismatch ? 'amount_mismatch' : state?.rawStatus});
    }
    if (status === 'succeeded' && !attempt.paymentId) await this.recordSuccess(manager, order, attempt);
    return true;
  }

  private async recordSuccess(manager: EntityManager, order: WebOrder, attempt: OnlinePayment): Promise<void> {
    const [payment] = await this.payments.recordPayments(
      manager,
      {shopId: order.shopId, webOrderId: order.id, staffId: null},
      [{tender: 'card', isOnline: true, status: 'succeeded', amount: order.total, processorRef: attempt.id}],
    );
    if (!payment) throw new Error(`recordPayments returned no Payment for ${attempt.id}`);
    await manager.update(OnlinePayment, attempt.id, {paymentId: payment.id});

    if (isActionAllowed(order, 'payOnline')) {
      await manager.update(WebOrder, order.id, {paymentRef: attempt.id});
      await this.transitions.acceptOrder(manager, {...order, paymentRef: attempt.id}, 'payOnline');
    } else {
      await this.refunds.refundPayment(manager, payment);
      await this.mail.enqueueMessage(manager, order, describeSurplusPayment(order));
    }
  }
}
