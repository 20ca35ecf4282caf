import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError, NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {loadPage, type Page} from '../common/pagination.js';
import {lockRecord} from '../common/shop-records.js';
import {isConstraintViolation} from '../database/database-errors.js';
import {CashMovement} from './cash-movement.entity.js';
import {loadActivity, summarizeCashUp} from './cash-up-summaries.js';
import {CashUp, ONE_OPEN_CASH_UP_INDEX} from './cash-up.entity.js';
import type {
  CashUpSummary,
  CloseCashUpBody,
  CreateCashMovementBody,
  ListCashUpsQuery,
  OpenCashUpBody,
} from './cash-ups.schemas.js';

function selectCashUps(manager: EntityManager) {
  return manager
    .createQueryBuilder(CashUp, 'cashUp')
    .innerJoinAndSelect('cashUp.openedBy', 'openedBy')
    .leftJoinAndSelect('cashUp.closedBy', 'closedBy');
}

async function loadSummary(manager: EntityManager, shopId: string, id: string): Promise<CashUpSummary> {
  const cashUp = await selectCashUps(manager).where({id, shopId}).getOne();
  if (!cashUp) throw new NotFoundError('CashUp', id);
  return summarizeCashUp(cashUp, await loadActivity(manager, [id]));
}

function assertOpen({id, closedAt}: CashUp): void {
  if (closedAt) throw new ConflictError('CASH_UP_CLOSED', `CashUp ${id} was closed at ${closedAt.toISOString()}`);
}

@Injectable()
export class CashUpsService {
  constructor(private readonly dataSource: DataSource) {}

  async listCashUps({shop}: Actor, {tillId, ...pageQuery}: ListCashUpsQuery): Promise<Page<CashUpSummary>> {
    const {manager} = this.dataSource;
    const builder = selectCashUps(manager).where({shopId: shop.id, ...(tillId && {tillId})});
    const {items, nextCursor} = await loadPage(builder, pageQuery, {keys: ['openedAt', 'id'], direction: 'DESC'});
    const activity = await loadActivity(
      manager,
      items.map(cashUp => cashUp.id),
    );
    return {items: items.map(cashUp => summarizeCashUp(cashUp, activity)), nextCursor};
  }

  getCashUp({shop}: Actor, id: string): Promise<CashUpSummary> {
    return loadSummary(this.dataSource.manager, shop.id, id);
  }

  async openCashUp(actor: Actor, body: OpenCashUpBody): Promise<CashUpSummary> {
    const {id} = await createIdempotently(
      () => this.dataSource.transaction(manager => this.insertCashUp(manager, actor, body)),
      () => this.dataSource.manager.findOneBy(CashUp, {shopId: actor.shop.id, clientId: body.clientId}),
    );
    return this.getCashUp(actor, id);
  }

  createCashMovement({shop, staff}: Actor, id: string, body: CreateCashMovementBody): Promise<CashUpSummary> {
    const {clientId, direction, amount, reason} = body;
    return this.dataSource.transaction(async manager => {
      const cashUp = await lockRecord(manager, CashUp, shop.id, id);
      if (!(await manager.existsBy(CashMovement, {cashUpId: id, clientId}))) {
        assertOpen(cashUp);
        await manager.insert(CashMovement, {
          cashUpId: id,
          clientId,
          amount: direction === 'in' ? amount : -amount,
          reason,
          staff: {id: staff.id},
          at: new Date(),
        });
      }
      return loadSummary(manager, shop.id, id);
    });
  }

  /** A repeat with the same count returns the first result. */
  closeCashUp({shop, staff}: Actor, id: string, {countedCash, note}: CloseCashUpBody): Promise<CashUpSummary> {
    return this.dataSource.transaction(async manager => {
      const cashUp = await lockRecord(manager, CashUp, shop.id, id);
      if (cashUp.countedCash !== countedCash) {
        assertOpen(cashUp);
        const {expectedCash} = await loadSummary(manager, shop.id, id);
        const closing = {closedAt: new Date(), closedBy: {id: staff.id}, expectedCashAtClose: expectedCash};
        await manager.update(CashUp, id, {...closing, countedCash, note});
      }
      return loadSummary(manager, shop.id, id);
    });
  }

  private async insertCashUp(manager: EntityManager, {shop, staff}: Actor, body: OpenCashUpBody): Promise<CashUp> {
    const previous = await manager.findOne(CashUp, {
      where: {shopId: shop.id, tillId: body.tillId},
      order: {openedAt: 'DESC'},
      lock: {mode: 'for_no_key_update'},
    });
    // A till's periods never overlap or start in the future, whatever its clock says.
    const deviceTime = Math.min(body.openedAt?.getTime() ?? Infinity, Date.now());
    const openedAt = new Date(Math.max(deviceTime, previous?.closedAt?.getTime() ?? 0));
    try {
      return await manager.save(manager.create(CashUp, {...body, shopId: shop.id, openedAt, openedBy: {id: staff.id}}));
    } catch (error) {
      if (!isConstraintViolation(error, ONE_OPEN_CASH_UP_INDEX)) throw error;
      throw new ConflictError('CASH_UP_ALREADY_OPEN', `tillId ${body.tillId} already has an open CashUp`);
    }
  }
}
