import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {assertStatus} from '../common/document-status.js';
import {NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {buildContainsCondition} from '../common/list-filters.js';
import {loadPage, type Page} from '../common/pagination.js';
import {loadRecord, lockRecord} from '../common/shop-records.js';
import {SUPPLIER_RETURN_ACTIONS} from '../domain/ordering.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {assertAvailableStock} from '../stock/available-stock.js';
import {StockService} from '../stock/stock.service.js';
import {resolveUnitCosts} from '../suppliers/document-lines.js';
import {Supplier} from '../suppliers/supplier.entity.js';
import {SupplierReturnLine} from './supplier-return-line.entity.js';
import {SupplierReturn} from './supplier-return.entity.js';
import type {
  CreateSupplierReturnBody,
  ListSupplierReturnsQuery,
  ShipSupplierReturnBody,
  SupplierCreditBody,
  SupplierReturnDraft,
} from './supplier-returns.schemas.js';

function selectSummaries(manager: EntityManager, shopId: string) {
  return manager
    .createQueryBuilder(SupplierReturn, 'document')
    .addSelect(['document.qty', 'document.expectedCredit'])
    .innerJoinAndSelect('document.supplier', 'supplier')
    .where({shopId});
}

async function buildLines(
  manager: EntityManager,
  shopId: string,
  supplierReturnId: string,
  draft: SupplierReturnDraft,
) {
  const lines = await resolveUnitCosts(
    manager,
    await loadRecord(manager, Supplier, shopId, draft.supplierId),
    draft.lines,
  );
  return lines.map(line => ({...line, supplierReturnId}));
}

@Injectable()
export class SupplierReturnsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
  ) {}

  listReturns({shop}: Actor, {status, q, ...pageQuery}: ListSupplierReturnsQuery): Promise<Page<SupplierReturn>> {
    const builder = selectSummaries(this.dataSource.manager, shop.id);
    if (status) builder.andWhere({status});
    if (q)
      builder.andWhere(
        buildContainsCondition("'return'", 'document.number', 'supplier.name', 'document.authorisationRef'),
        {q},
      );
    return loadPage(builder, pageQuery, {keys: ['number'], direction: 'DESC'});
  }

  async getReturn({shop}: Actor, id: string): Promise<SupplierReturn> {
    const supplierReturn = await this.findReturn(shop.id, id);
    if (!supplierReturn) throw new NotFoundError('SupplierReturn', id);
    return supplierReturn;
  }

  createReturn(actor: Actor, {clientId: id, ...draft}: CreateSupplierReturnBody): Promise<SupplierReturn> {
    const shopId = actor.shop.id;
    const {supplierId, authorisationRef} = draft;
    return createIdempotently(
      async () => {
        await this.dataSource.transaction(async manager => {
          const lines = await buildLines(manager, shopId, id, draft);
          const number = await incrementCounter(manager, shopId, 'supplierReturnNo');
          await manager.insert(SupplierReturn, {id, shopId, supplierId, authorisationRef, number, status: 'draft'});
          await manager.insert(SupplierReturnLine, lines);
        });
        return this.getReturn(actor, id);
      },
      () => this.findReturn(shopId, id),
    );
  }

  replaceDraft(actor: Actor, id: string, draft: SupplierReturnDraft): Promise<SupplierReturn> {
    return this.changeReturn(actor, id, async (manager, supplierReturn) => {
      assertStatus(supplierReturn, SUPPLIER_RETURN_ACTIONS.edit);
      const lines = await buildLines(manager, actor.shop.id, id, draft);
      await manager.delete(SupplierReturnLine, {supplierReturnId: id});
      await manager.insert(SupplierReturnLine, lines);
      await manager.update(SupplierReturn, id, {
        supplierId: draft.supplierId,
        authorisationRef: draft.authorisationRef,
      });
    });
  }

  /** Takes the copies out of stock. A return ships once, so a repeat changes nothing. */
  shipReturn(actor: Actor, id: string, {authorisationRef}: ShipSupplierReturnBody): Promise<SupplierReturn> {
    return this.changeReturn(actor, id, async (manager, supplierReturn) => {
      if (supplierReturn.shippedAt) return;
      assertStatus(supplierReturn, SUPPLIER_RETURN_ACTIONS.ship);
      const {shopId, number} = supplierReturn;
      const lines = await manager.findBy(SupplierReturnLine, {supplierReturnId: id});
      const titles = await this.stock.lockTitles(
        manager,
        shopId,
        lines.map(line => line.titleId),
      );
      for (const {titleId, qty} of lines) assertAvailableStock(titles.getTitle(titleId), qty);

      await manager.update(SupplierReturn, id, {status: 'shipped', shippedAt: new Date(), authorisationRef});
      await this.stock.recordMovements(
        manager,
        {shopId, staffId: actor.staff.id, reason: 'supplierReturn', refId: id, refNumber: number},
        lines.map(({titleId, qty}) => ({titleId, qty: -qty})),
      );
    });
  }

  recordCredit(
    actor: Actor,
    id: string,
    {receivedCredit, creditRef, isFinal}: SupplierCreditBody,
  ): Promise<SupplierReturn> {
    return this.changeReturn(actor, id, async (manager, supplierReturn) => {
      assertStatus(supplierReturn, SUPPLIER_RETURN_ACTIONS.credit);
      const {expectedCredit} = await selectSummaries(manager, actor.shop.id).andWhere({id}).getOneOrFail();
      const status = isFinal || receivedCredit >= expectedCredit ? 'credited' : 'shipped';
      await manager.update(SupplierReturn, id, {status, receivedCredit, creditRef});
    });
  }

  cancelReturn(actor: Actor, id: string): Promise<SupplierReturn> {
    return this.changeReturn(actor, id, async (manager, supplierReturn) => {
      assertStatus(supplierReturn, [...SUPPLIER_RETURN_ACTIONS.cancel, 'cancelled']);
      await manager.update(SupplierReturn, id, {status: 'cancelled'});
    });
  }

  private async changeReturn(
    actor: Actor,
    id: string,
    applyChange: (manager: EntityManager, lockedReturn: SupplierReturn) => Promise<void>,
  ): Promise<SupplierReturn> {
    await this.dataSource.transaction(async manager =>
      applyChange(manager, await lockRecord(manager, SupplierReturn, actor.shop.id, id)),
    );
    return this.getReturn(actor, id);
  }

  private async findReturn(shopId: string, id: string): Promise<SupplierReturn | null> {
    const {manager} = this.dataSource;
    const supplierReturn = await selectSummaries(manager, shopId).andWhere({id}).getOne();
    if (!supplierReturn) return null;
    supplierReturn.lines = await manager.find(SupplierReturnLine, {
      where: {supplierReturnId: id},
      relations: {title: true},
      order: {title: {sortTitle: 'ASC', id: 'ASC'}},
    });
    return supplierReturn;
  }
}
