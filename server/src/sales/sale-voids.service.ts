import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError} from '../common/errors.js';
import {countDaysSince} from '../common/local-dates.js';
import {calculateRefundDue, findVoidObstacle} from '../domain/sales.js';
import {buildRefundDraft, type PaymentDraft} from '../payments/build-payment.js';
import {PaymentsService, type RefundablePayment} from '../payments/payments.service.js';
import {ApprovalsService} from '../staff/approvals.service.js';
import {ReservationsService} from './reservations.service.js';
import {SalePostingService} from './sale-posting.service.js';
import {lockSale, type SaleDetail} from './sale-queries.js';
import {assertNoPendingPayment, assertOpen} from './sale-rules.js';
import {Sale} from './sale.entity.js';
import type {AbandonSaleBody, RefundSaleBody, VoidSaleBody} from './sales.schemas.js';

type RefundOptions = Partial<RefundSaleBody>;

function assertVoidable(sale: Sale, timeZone: string): void {
  if (sale.status !== 'paid') throw new ConflictError('SALE_NOT_PAID', `Sale ${sale.id} has status ${sale.status}`);
  const obstacle = findVoidObstacle(sale, countDaysSince(sale.createdAt, timeZone) === 0);
  if (obstacle) throw new ConflictError(obstacle, `Sale ${sale.id} cannot be voided: ${obstacle}`);
}

/** Spreads `amount` over the payments, latest first. The first refund carries the request's `clientId`. */
function buildRefundDrafts(refundables: RefundablePayment[], amount: number, options: RefundOptions): PaymentDraft[] {
  const drafts: PaymentDraft[] = [];
  let remainingAmount = amount;
  for (const {payment, refundableAmount} of refundables.toReversed()) {
    const refundAmount = Math.min(refundableAmount, remainingAmount);
    if (refundAmount <= 0) continue;
    const tender = payment.tender === 'card' ? options.cardRefundTender : payment.tender;
    const clientId = drafts.length === 0 ? options.clientId : undefined;
    drafts.push({...buildRefundDraft(payment, refundAmount, tender), clientId});
    remainingAmount -= refundAmount;
  }
  return drafts;
}

/** Reverses sales. A card refund is left pending for the till's reader, and counts in `refundDue` until it succeeds. */
@Injectable()
export class SaleVoidsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly approvals: ApprovalsService,
    private readonly payments: PaymentsService,
    private readonly posting: SalePostingService,
    private readonly reservations: ReservationsService,
  ) {}

  abandonSale(actor: Actor, id: string, {tillId}: AbandonSaleBody): Promise<SaleDetail> {
    return this.dataSource.transaction(async manager => {
      const sale = await lockSale(manager, actor.shop.id, id);
      if (sale.status === 'voided') return sale;
      assertOpen(sale);
      await this.markVoided(manager, sale, {voidedBy: actor.staff.id});
      await this.recordRefunds(manager, actor, sale, {tillId});
      return sale;
    });
  }

  async voidSale(actor: Actor, id: string, {approval, reason, tillId}: VoidSaleBody): Promise<SaleDetail> {
    const approver = await this.approvals.resolveApprover(actor, approval, 'sales:void');
    return this.dataSource.transaction(async manager => {
      const sale = await lockSale(manager, actor.shop.id, id);
      if (sale.status === 'voided') return sale;
      assertVoidable(sale, actor.shop.timeZone);
      await this.reservations.lockReservation(manager, sale);
      await this.markVoided(manager, sale, {voidedBy: actor.staff.id, voidApprovedBy: approver.id, voidReason: reason});
      await this.recordRefunds(manager, actor, sale, {tillId});
      await this.posting.restoreStock(manager, sale, actor.staff.id);
      await this.reservations.reopenReservation(manager, sale);
      return sale;
    });
  }

  refundSale(actor: Actor, id: string, body: RefundSaleBody): Promise<SaleDetail> {
    return this.dataSource.transaction(async manager => {
      const sale = await lockSale(manager, actor.shop.id, id);
      if (sale.payments.some(payment => payment.clientId === body.clientId)) return sale;
      assertNoPendingPayment(sale);
      if (sale.refundDue === 0) throw new ConflictError('NO_REFUND_DUE', `Sale ${id} has refundDue 0`);
      const hasFailedCardRefund = sale.payments.some(payment => payment.amount < 0 && payment.status === 'failed');
      if (body.cardRefundTender !== 'card' && !hasFailedCardRefund) {
        const message = `cardRefundTender ${body.cardRefundTender} requires a failed card refund on Sale ${id}`;
        throw new ConflictError('CARD_REFUND_REQUIRED', message);
      }
      await this.recordRefunds(manager, actor, sale, body);
      return sale;
    });
  }

  private async markVoided(
    manager: EntityManager,
    sale: Sale,
    fields: Partial<Pick<Sale, 'voidedBy' | 'voidApprovedBy' | 'voidReason'>>,
  ): Promise<void> {
    assertNoPendingPayment(sale);
    const changes = {...fields, status: 'voided', voidedAt: new Date()} as const;
    await manager.update(Sale, sale.id, changes);
    Object.assign(sale, changes);
  }

  private async recordRefunds(manager: EntityManager, {staff}: Actor, sale: Sale, options: RefundOptions) {
    const {id: saleId, shopId} = sale;
    const customer = await this.posting.lockCustomer(manager, shopId, sale.customerId);
    const refundables = await this.payments.listRefundablePayments(manager, saleId);
    const refunds = await this.payments.recordPayments(
      manager,
      {shopId, saleId, staffId: staff.id, tillId: options.tillId},
      buildRefundDrafts(refundables, calculateRefundDue(sale), options),
    );
    await this.posting.postAccountEntries(manager, sale, customer, refunds);
    sale.payments.push(...refunds);
    sale.refundDue = calculateRefundDue(sale);
    await manager.update(Sale, saleId, {refundDue: sale.refundDue});
  }
}
