import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, MoreThan, Not, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError, NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {ACCOUNT_PAYMENT_METHODS} from '../domain/accounts.js';
import {buildRefundDraft, type PaymentDraft} from '../payments/build-payment.js';
import {Payment} from '../payments/payment.entity.js';
import {PaymentsService} from '../payments/payments.service.js';
import {AccountLedgerService} from './account-ledger.service.js';
import type {
  PayOutCreditBody,
  RecordAccountPaymentBody,
  ReverseAccountPaymentBody,
} from './account-payments.schemas.js';
import type {Customer} from './customer.entity.js';

/** Payments into and out of an account. A card payment starts as pending, and changes the balance when it succeeds. */
@Injectable()
export class AccountPaymentsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly ledger: AccountLedgerService,
    private readonly payments: PaymentsService,
  ) {}

  onModuleInit(): void {
    this.payments.registerSettlementHandler('customerId', (manager, payment) => this.postPayment(manager, payment));
  }

  recordPayment(actor: Actor, customerId: string, body: RecordAccountPaymentBody, at?: Date): Promise<Payment> {
    const {tender, amount, reference} = body;
    return this.createPayment(actor, customerId, {...body, at}, () => ({tender, amount, reference}));
  }

  /** Pays the customer part or all of their credit balance. */
  payOutCredit(actor: Actor, customerId: string, body: PayOutCreditBody): Promise<Payment> {
    const {tender, amount, reference} = body;
    return this.createPayment(actor, customerId, body, (_manager, {balanceMinor}) => {
      const creditMinor = Math.max(-balanceMinor, 0);
      if (amount > creditMinor) {
        const message = `amount ${amount} exceeds creditMinor ${creditMinor}`;
        throw new ConflictError('PAYOUT_EXCEEDS_CREDIT', message, {field: 'amount', creditMinor});
      }
      return {tender, amount: -amount, reference};
    });
  }

  /** Gives a whole payment back in its own tender. */
  reversePayment(
    actor: Actor,
    customerId: string,
    paymentId: string,
    body: ReverseAccountPaymentBody,
  ): Promise<Payment> {
    return this.createPayment(actor, customerId, body, async manager => {
      const where = {id: paymentId, customerId, status: 'succeeded', amount: MoreThan(0)} as const;
      const payment = await manager.findOneBy(Payment, where);
      if (!payment) throw new NotFoundError('Payment', paymentId);
      if (await manager.existsBy(Payment, {refundedPaymentId: paymentId, status: Not('failed')})) {
        throw new ConflictError('PAYMENT_ALREADY_REVERSED', `Payment ${paymentId} has a pending or succeeded refund`);
      }
      return buildRefundDraft(payment, payment.amount);
    });
  }

  /** `buildDraft` runs while the customer is locked. */
  private createPayment(
    {shop, staff}: Actor,
    customerId: string,
    {clientId, tillId, at}: {clientId: string; tillId?: string; at?: Date},
    buildDraft: (manager: EntityManager, customer: Customer) => PaymentDraft | Promise<PaymentDraft>,
  ): Promise<Payment> {
    const insertPayment = async (manager: EntityManager) => {
      const customer = await this.ledger.lockCustomer(manager, shop.id, customerId);
      const draft = {...(await buildDraft(manager, customer)), clientId};
      // Checked now, because a card is charged before its entry is posted.
      this.ledger.assertBalanceInRange(customer, -draft.amount);
      const source = {shopId: shop.id, staffId: staff.id, customerId, tillId, at};
      await this.payments.recordPayments(manager, source, [draft]);
      const payment = await manager.findOneByOrFail(Payment, {shopId: shop.id, clientId});
      await this.postPayment(manager, payment);
      return payment;
    };
    return createIdempotently(
      () => this.dataSource.transaction(insertPayment),
      () => this.dataSource.manager.findOneBy(Payment, {shopId: shop.id, customerId, clientId}),
    );
  }

  private async postPayment(manager: EntityManager, payment: Payment): Promise<void> {
    const {id, shopId, customerId, status, tender, amount, reference, staffId, at} = payment;
    if (status !== 'succeeded' || customerId === null) return;
    const customer = await this.ledger.lockCustomer(manager, shopId, customerId);
    const method = ACCOUNT_PAYMENT_METHODS.find(candidate => candidate === tender);
    const isPayout = amount < 0 && payment.refundedPaymentId === null;
    await this.ledger.postEntry(manager, customer, {
      id,
      kind: isPayout ? 'payout' : 'payment',
      amount: -amount,
      method,
      reference,
      staffId,
      at,
    });
  }
}
