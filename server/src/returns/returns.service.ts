import {Injectable} from '@nestjs/common';
import {Any, DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ForbiddenError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {countDaysSince} from '../common/local-dates.js';
import {loadPage, type Page} from '../common/pagination.js';
import {sumBy} from '../domain/money.js';
import {hasPermission} from '../domain/permissions.js';
import {allocateRefund, hasTenderChange} from '../domain/refund-allocation.js';
import {getApprovalReasons} from '../domain/returns.js';
import {SaleLine} from '../sales/sale-line.entity.js';
import {lockSale} from '../sales/sale-queries.js';
import type {Sale} from '../sales/sale.entity.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {ApprovalsService} from '../staff/approvals.service.js';
import type {Staff} from '../staff/staff.entity.js';
import {StockService} from '../stock/stock.service.js';
import {ReturnLine} from './return-line.entity.js';
import {findReturns, loadReturn} from './return-queries.js';
import {ReturnRefundsService} from './return-refunds.service.js';
import {buildReturnLines} from './return-rules.js';
import {Return} from './return.entity.js';
import type {CreateReturnBody, ListReturnsQuery, ReturnDetail} from './returns.schemas.js';

/** Only a pending or failed refund leaves money due, and an index lists those few. */
const UNFINISHED_CONDITION = `saleReturn.id IN (
  SELECT unsettled.return_id FROM payment unsettled JOIN return ON return.id = unsettled.return_id
  WHERE unsettled.return_id IS NOT NULL AND unsettled.status <> 'succeeded' AND return.total + (
    SELECT coalesce(sum(amount), 0) FROM payment WHERE return_id = unsettled.return_id AND status = 'succeeded'
  ) > 0
)`;

@Injectable()
export class ReturnsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly approvals: ApprovalsService,
    private readonly refunds: ReturnRefundsService,
    private readonly stock: StockService,
  ) {}

  async listReturns({shop}: Actor, {filter, ...pageQuery}: ListReturnsQuery): Promise<Page<ReturnDetail>> {
    const {manager} = this.dataSource;
    const builder = manager.createQueryBuilder(Return, 'saleReturn').where({shopId: shop.id});
    if (filter === 'unfinished') builder.andWhere(UNFINISHED_CONDITION);
    const {items, nextCursor} = await loadPage(builder, pageQuery, {keys: ['number'], direction: 'DESC'});
    return {items: await findReturns(manager, {id: Any(items.map(({id}) => id))}), nextCursor};
  }

  getReturn({shop}: Actor, id: string): Promise<ReturnDetail> {
    return loadReturn(this.dataSource.manager, shop.id, id);
  }

  async createReturn(actor: Actor, body: CreateReturnBody, at = new Date()): Promise<ReturnDetail> {
    const {id} = await createIdempotently<{id: string}>(
      async () => {
        const approver = await this.findApprover(actor, body);
        return this.dataSource.transaction(manager => this.insertReturn(manager, actor, approver, {...body, at}));
      },
      () => this.dataSource.manager.findOneBy(Return, {shopId: actor.shop.id, clientId: body.clientId}),
    );
    return this.getReturn(actor, id);
  }

  /** Whether approval is needed is known only once the sale is locked. */
  private async findApprover(actor: Actor, {approval}: CreateReturnBody): Promise<Staff | null> {
    if (!approval && !hasPermission(actor.staff.role, 'returns:approve')) return null;
    return this.approvals.resolveApprover(actor, approval, 'returns:approve');
  }

  private async insertReturn(
    manager: EntityManager,
    actor: Actor,
    approver: Staff | null,
    body: CreateReturnBody & {at: Date},
  ) {
    const {shop, staff} = actor;
    const id = crypto.randomUUID();
    const sale = await lockSale(manager, shop.id, body.saleId);
    const lines = buildReturnLines(id, sale, body);
    const total = sumBy(lines, line => line.amount);
    const allocations = allocateRefund(
      await this.refunds.listRefundSources(manager, sale.id),
      total,
      body.refundMethod,
    );

    const reasons = getApprovalReasons(
      {
        saleAgeDays: countDaysSince(sale.createdAt, shop.timeZone),
        saleLines: sale.lines,
        refundTotal: total,
        isTenderChanged: hasTenderChange(allocations, body.isReaderUnavailable ?? false),
      },
      shop,
    );
    if (reasons.length > 0 && !approver) {
      throw new ForbiddenError('APPROVAL_REQUIRED', `approval is required for ${reasons.join(', ')}`, {reasons});
    }

    await this.refunds.recordRefunds(manager, actor, {sale, returnId: id, allocations, body});
    await this.takeBackCopies(manager, actor, {id, sale, lines, at: body.at});
    await manager.insert(Return, {
      id,
      shopId: shop.id,
      clientId: body.clientId,
      number: await incrementCounter(manager, shop.id, 'returnNo'),
      saleId: sale.id,
      staffId: staff.id,
      approvedBy: reasons.length > 0 ? approver?.id : null,
      reason: body.reason,
      note: body.note,
      refundMethod: body.refundMethod,
      total,
      tax: sumBy(lines, line => line.tax),
      createdAt: body.at,
    });
    await manager.insert(ReturnLine, lines);
    return {id};
  }

  private async takeBackCopies(
    manager: EntityManager,
    {shop, staff}: Actor,
    {id, sale, lines, at}: {id: string; sale: Sale; lines: ReturnLine[]; at: Date},
  ): Promise<void> {
    for (const {saleLineId, qty} of lines) await manager.increment(SaleLine, {id: saleLineId}, 'returnedQty', qty);
    const changes = lines.flatMap(({saleLine: {titleId}, qty, restock}) =>
      restock && titleId ? [{titleId, qty}] : [],
    );
    await this.stock.lockTitles(
      manager,
      shop.id,
      changes.map(change => change.titleId),
    );
    await this.stock.recordMovements(
      manager,
      {shopId: shop.id, staffId: staff.id, reason: 'return', refId: id, refNumber: sale.receiptNo ?? undefined, at},
      changes,
    );
  }
}
