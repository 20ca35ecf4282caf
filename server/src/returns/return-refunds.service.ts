import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {assertPermission, type Actor} from '../auth/actor.js';
import {BadRequestError, ConflictError} from '../common/errors.js';
import {AccountLedgerService} from '../customers/account-ledger.service.js';
import {sumBy} from '../domain/money.js';
import {
  allocateRefund,
  hasTenderChange,
  type RefundAllocation,
  type RefundSource,
} from '../domain/refund-allocation.js';
import {buildRefundDraft} from '../payments/build-payment.js';
import type {Payment} from '../payments/payment.entity.js';
import {PaymentsService} from '../payments/payments.service.js';
import {lockSale} from '../sales/sale-queries.js';
import type {Sale} from '../sales/sale.entity.js';
import {loadReturn} from './return-queries.js';
import type {RefundReturnBody, ReturnDetail} from './returns.schemas.js';

type PaymentRefundSource = RefundSource & {payment: Payment};

interface RefundRequest {
  sale: Sale;
  returnId: string;
  allocations: RefundAllocation<PaymentRefundSource>[];
  body: RefundReturnBody & {at?: Date};
}

/** Pays returns out. A card refund is recorded as pending, and the till or the gateway settles it afterwards. */
@Injectable()
export class ReturnRefundsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly ledger: AccountLedgerService,
  ) {}

  async listRefundSources(manager: EntityManager, saleId: string): Promise<PaymentRefundSource[]> {
    const refundablePayments = await this.payments.listRefundablePayments(manager, saleId);
    return refundablePayments.map(({payment, refundableAmount}) => ({
      payment,
      refundableAmount,
      paymentId: payment.id,
      tender: payment.tender,
      isOnline: payment.isOnline,
    }));
  }

  /** Refunds what a failed card refund has left due. */
  refundReturn(actor: Actor, id: string, body: RefundReturnBody): Promise<ReturnDetail> {
    const shopId = actor.shop.id;
    return this.dataSource.transaction(async manager => {
      const sale = await lockSale(manager, shopId, (await loadReturn(manager, shopId, id)).saleId);
      const saleReturn = await loadReturn(manager, shopId, id);
      if (saleReturn.payments.some(payment => payment.clientId === body.clientId)) return saleReturn;
      if (saleReturn.amountDue === 0) throw new ConflictError('REFUND_NOT_DUE', `Return ${id} has amountDue 0`);

      const sources = await this.listRefundSources(manager, sale.id);
      const allocations = allocateRefund(sources, saleReturn.amountDue, body.refundMethod);
      // A failed refund to a card counts as an unavailable reader.
      if (hasTenderChange(allocations, true)) assertPermission(actor, 'returns:approve');
      await this.recordRefunds(manager, actor, {sale, returnId: id, allocations, body});
      return loadReturn(manager, shopId, id);
    });
  }

  /** The sale must be locked. It locks the customer if there is account credit. */
  async recordRefunds(manager: EntityManager, actor: Actor, request: RefundRequest): Promise<void> {
    const {returnId, allocations, body} = request;
    if (allocations.length === 0) return;

    await this.creditAccount(manager, actor, request);
    await this.payments.recordPayments(
      manager,
      {shopId: actor.shop.id, staffId: actor.staff.id, tillId: body.tillId, at: body.at, returnId},
      allocations.map(({source, amount, tender}, allocationIndex) => ({
        ...buildRefundDraft(source.payment, amount, tender),
        clientId: allocationIndex === 0 ? body.clientId : undefined,
      })),
    );
  }

  private async creditAccount(manager: EntityManager, {shop, staff}: Actor, request: RefundRequest): Promise<void> {
    const {sale, allocations, body} = request;
    const credit = sumBy(allocations, ({tender, amount}) => (tender === 'account' ? amount : 0));
    if (credit === 0) return;
    const customerId = sale.customerId ?? body.customerId;
    if (!customerId) {
      const message = `customerId is required for account credit, because Sale ${sale.id} has no customer`;
      throw new BadRequestError('REFUND_CUSTOMER_REQUIRED', message, {field: 'customerId'});
    }
    const customer = await this.ledger.lockCustomer(manager, shop.id, customerId);
    await this.ledger.postEntry(manager, customer, {
      kind: 'return',
      amount: -credit,
      staffId: staff.id,
      saleId: sale.id,
      at: body.at,
    });
  }
}
