import {Injectable} from '@nestjs/common';
import {Any, DataSource, LessThan, MoreThan, Not, type EntityManager} from 'typeorm';
import {ClientIdInUseError, ConflictError, NotFoundError} from '../common/errors.js';
import {loadPage, type Page} from '../common/pagination.js';
import {isConstraintViolation} from '../database/database-errors.js';
import {insertRows} from '../database/insert-rows.js';
import {sumBy} from '../domain/money.js';
import {buildPayment, type PaymentDraft, type PaymentSource} from './build-payment.js';
import {CLIENT_ID_CONSTRAINT, Payment} from './payment.entity.js';
import type {SettlePaymentBody, StalePaymentsQuery} from './payments.schemas.js';

const STALE_AGE_MS = 5 * 60_000;

/** The column that links a payment to the record that it belongs to. */
type OwnerKey = 'saleId' | 'returnId' | 'webOrderId' | 'customerId';
type PaymentHandler = (manager: EntityManager, payment: Payment) => Promise<void>;

export interface RefundablePayment {
  payment: Payment;
  /** The payment's amount less its succeeded and pending refunds. */
  refundableAmount: number;
}

/** The only writer of payments. It does not write account entries: the caller posts those. */
@Injectable()
export class PaymentsService {
  private readonly settlementHandlers = new Map<OwnerKey, PaymentHandler>();
  private onlineRefundHandler: PaymentHandler | undefined;

  constructor(private readonly dataSource: DataSource) {}

  /** `handler` runs once, in the transaction that settles a payment with `ownerKey` set. It locks its own record. */
  registerSettlementHandler(ownerKey: OwnerKey, handler: PaymentHandler): void {
    this.settlementHandlers.set(ownerKey, handler);
  }

  /** `handler` runs in the transaction that records a pending refund of an online payment, and must enqueue it. */
  registerOnlineRefundHandler(handler: PaymentHandler): void {
    this.onlineRefundHandler = handler;
  }

  async recordPayments(manager: EntityManager, source: PaymentSource, drafts: PaymentDraft[]): Promise<Payment[]> {
    const payments = drafts.map(draft => buildPayment(source, draft));
    await insertRows(manager, Payment, payments).catch((error: unknown) => {
      throw isConstraintViolation(error, CLIENT_ID_CONSTRAINT) ? new ClientIdInUseError() : error;
    });
    for (const payment of payments) {
      const isOnlineRefund = payment.isOnline && payment.amount < 0 && payment.status === 'pending';
      if (isOnlineRefund) await this.onlineRefundHandler?.(manager, payment);
    }
    return payments;
  }

  /** Lists the succeeded payments of a sale, oldest first. The sale must be locked. */
  async listRefundablePayments(manager: EntityManager, saleId: string): Promise<RefundablePayment[]> {
    const payments = await manager.find(Payment, {
      where: {saleId, status: 'succeeded', amount: MoreThan(0)},
      order: {sequenceNo: 'ASC'},
    });
    const refunds = await manager.findBy(Payment, {
      refundedPaymentId: Any(payments.map(payment => payment.id)),
      status: Not('failed'),
    });
    return payments.map(payment => ({
      payment,
      refundableAmount:
        payment.amount + sumBy(refunds, refund => (refund.refundedPaymentId === payment.id ? refund.amount : 0)),
    }));
  }

  /** Lets a till find a payment that it does not know of, because the response that recorded it was lost. */
  listStalePayments(shopId: string, query: StalePaymentsQuery): Promise<Page<Payment>> {
    const builder = this.dataSource.manager.createQueryBuilder(Payment, 'payment').where({
      shopId,
      tillId: query.tillId,
      status: 'pending',
      isOnline: false,
      at: LessThan(new Date(Date.now() - STALE_AGE_MS)),
    });
    return loadPage(builder, query, {keys: ['at', 'id'], direction: 'ASC'});
  }

  /** Stores the outcome that a till reports. Only the gateway settles an online payment. */
  settleReaderPayment(shopId: string, id: string, outcome: SettlePaymentBody): Promise<Payment> {
    return this.dataSource.transaction(async manager => {
      if (!(await manager.existsBy(Payment, {id, shopId, isOnline: false}))) throw new NotFoundError('Payment', id);
      return this.settlePayment(manager, id, outcome);
    });
  }

  /** Settles a pending payment and runs its owner's handler. Repeating an outcome changes nothing. */
  async settlePayment(manager: EntityManager, id: string, outcome: SettlePaymentBody): Promise<Payment> {
    const stored = await manager.findOneOrFail(Payment, {where: {id}, lock: {mode: 'for_no_key_update'}});
    if (stored.status === outcome.status) return stored;
    if (stored.status !== 'pending') {
      throw new ConflictError('PAYMENT_SETTLED', `Payment ${id} has status ${stored.status}, not ${outcome.status}`);
    }

    const changes = {
      status: outcome.status,
      processorRef: outcome.processorRef ?? stored.processorRef,
      cardName: outcome.cardName ?? stored.cardName,
      cardLastFour: outcome.cardLastFour ?? stored.cardLastFour,
      message: outcome.message ?? '',
    };
    await manager.update(Payment, id, changes);
    const payment = Object.assign(stored, changes);
    for (const [ownerKey, handler] of this.settlementHandlers) {
      if (payment[ownerKey] !== null) await handler(manager, payment);
    }
    return payment;
  }

  /** Links the payment that paid for a web order to its sale. It keeps its time, so it counts on the day paid. */
  async linkWebOrderPayment(
    manager: EntityManager,
    webOrderId: string,
    processorRef: string,
    saleId: string,
  ): Promise<void> {
    await manager.update(Payment, {webOrderId, processorRef, amount: MoreThan(0)}, {saleId});
  }
}
