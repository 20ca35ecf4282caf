import {Inject, Injectable, Logger, type OnModuleInit} from '@nestjs/common';
import {DataSource, In, type EntityManager} from 'typeorm';
import {z} from 'zod';
import type {Actor} from '../auth/actor.js';
import {ConflictError, NotFoundError} from '../common/errors.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {OutboxService} from '../outbox/outbox.service.js';
import {PAYMENT_GATEWAY, type GatewayRefund, type PaymentGateway} from '../payment-gateway/payment-gateway.js';
import {buildRefundDraft} from '../payments/build-payment.js';
import type {Payment} from '../payments/payment.entity.js';
import {PaymentsService} from '../payments/payments.service.js';
import {OnlinePayment} from './online-payment.entity.js';
import {OnlineRefund} from './online-refund.entity.js';
import {loadWebOrder} from './web-order-queries.js';

const OUTBOX_KIND = 'gatewayRefund';
const outboxPayloadSchema = z.object({id: z.string()});
const UNSETTLED_STATUSES = ['pending', 'review'];

function createGatewayRefundId(): string {
  return `refund_${crypto.randomUUID().replaceAll('-', '')}`;
}

/** Sends refunds of online payments to the gateway, for cancelled orders and for returns. */
@Injectable()
export class OnlineRefundsService implements OnModuleInit {
  private readonly logger = new Logger(OnlineRefundsService.name);

  constructor(
    @Inject(PAYMENT_GATEWAY) private readonly gateway: PaymentGateway | null,
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly outbox: OutboxService,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  onModuleInit(): void {
    this.payments.registerOnlineRefundHandler((manager, payment) => this.enqueueRefund(manager, payment));
    this.outbox.registerHandler(OUTBOX_KIND, async payload => {
      const {id} = outboxPayloadSchema.parse(payload);
      await this.reconcileRefund(await this.dataSource.manager.findOneByOrFail(OnlineRefund, {id}));
    });
  }

  /** Records a refund of the whole of `payment`. The gateway is asked after the transaction commits. */
  async refundPayment(manager: EntityManager, payment: Payment, staffId: string | null = null): Promise<void> {
    const source = {shopId: payment.shopId, webOrderId: payment.webOrderId, staffId};
    await this.payments.recordPayments(manager, source, [buildRefundDraft(payment, payment.amount)]);
  }

  /** A refund in `review` may still be paid out, so only a `failed` one gets a new attempt. */
  retryRefund({shop}: Actor, webOrderId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await loadWebOrder(manager, {id: webOrderId, shopId: shop.id});
      const {status} = await this.lockRefund(manager, webOrderId, id);
      if (status === 'review') throw new ConflictError('REFUND_IN_REVIEW', `OnlineRefund ${id} has status review`);
      if (status !== 'failed') return;
      const attempt = {gatewayRefundId: createGatewayRefundId(), errorMessage: null};
      await manager.update(OnlineRefund, id, {...attempt, status: 'pending'});
      await this.outbox.enqueueMessage(manager, OUTBOX_KIND, {id});
    });
  }

  /** Records that a manager has paid out the refund elsewhere, such as in the card processor's dashboard. */
  settleRefundManually({shop}: Actor, webOrderId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await loadWebOrder(manager, {id: webOrderId, shopId: shop.id});
      const refund = await this.lockRefund(manager, webOrderId, id);
      if (refund.status === 'pending') throw new ConflictError('REFUND_PENDING', `OnlineRefund ${id} is pending`);
      await this.saveResult(manager, refund, {status: 'succeeded', errorMessage: null});
    });
  }

  listUnsettledRefunds(): Promise<OnlineRefund[]> {
    return this.dataSource.manager.findBy(OnlineRefund, {status: In(UNSETTLED_STATUSES)});
  }

  /** Idempotent: it serves the outbox, the webhook and the periodic job. */
  async reconcileRefund(refund: OnlineRefund): Promise<void> {
    if (!UNSETTLED_STATUSES.includes(refund.status)) return;
    const result = await this.submitRefund(refund);
    if (result.status === refund.status && result.errorMessage === refund.errorMessage) return;

    const {shopId} = await this.dataSource.transaction(async manager => {
      const {gatewayRefundId, status} = await this.lockRefund(manager, refund.webOrderId, refund.id);
      const isCurrentAttempt = gatewayRefundId === refund.gatewayRefundId && UNSETTLED_STATUSES.includes(status);
      if (isCurrentAttempt) await this.saveResult(manager, refund, result);
      return loadWebOrder(manager, {id: refund.webOrderId});
    });
    this.liveUpdates.publishChange(shopId, ['WebOrders', 'Sales', 'Returns', 'Reports']);
  }

  private async submitRefund({gatewayRefundId, onlinePaymentId, amount, status}: OnlineRefund): Promise<GatewayRefund> {
    if (!this.gateway) return {status: 'review', errorMessage: 'This server has no payment gateway.'};
    try {
      return await this.gateway.submitRefund({refundId: gatewayRefundId, paymentId: onlinePaymentId, amount});
    } catch (error) {
      this.logger.warn(`Refund ${gatewayRefundId} has an unknown outcome: ${String(error)}`);
      return {status, errorMessage: 'The payment gateway cannot be reached. Deckle keeps trying.'};
    }
  }

  private async enqueueRefund(manager: EntityManager, {id, refundedPaymentId, amount}: Payment): Promise<void> {
    if (!refundedPaymentId) throw new Error(`Payment ${id} has no refundedPaymentId`);
    const attempt = await manager.findOneByOrFail(OnlinePayment, {paymentId: refundedPaymentId});
    await manager.insert(OnlineRefund, {
      id,
      webOrderId: attempt.webOrderId,
      onlinePaymentId: attempt.id,
      gatewayRefundId: createGatewayRefundId(),
      amount: -amount,
      status: 'pending',
    });
    await this.outbox.enqueueMessage(manager, OUTBOX_KIND, {id});
  }

  private async lockRefund(manager: EntityManager, webOrderId: string, id: string): Promise<OnlineRefund> {
    const refund = await manager.findOne(OnlineRefund, {where: {id, webOrderId}, lock: {mode: 'for_no_key_update'}});
    if (!refund) throw new NotFoundError('OnlineRefund', id);
    return refund;
  }

  private async saveResult(manager: EntityManager, refund: OnlineRefund, result: GatewayRefund): Promise<void> {
    await manager.update(OnlineRefund, refund.id, result);
    if (result.status !== 'succeeded') return;
    await this.payments.settlePayment(manager, refund.id, {status: 'succeeded', processorRef: refund.gatewayRefundId});
  }
}
