import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {assertPermission, type Actor} from '../auth/actor.js';
import {ConflictError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {assertRecordsExist, loadRecord} from '../common/shop-records.js';
import {isConstraintViolation} from '../database/database-errors.js';
import type {Permission} from '../domain/permissions.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {StockService} from '../stock/stock.service.js';
import {Supplier} from '../suppliers/supplier.entity.js';
import {buildSearchColumns, insertSearchWords} from './title-indexing.js';
import {Title} from './title.entity.js';
import type {CreateTitleBody, UpdateTitleBody} from './titles.schemas.js';

/** Fields whose change needs more than `titles:write`. */
const RESTRICTED_FIELDS: [keyof UpdateTitleBody, Permission][] = [
  ['priceMinor', 'prices:write'],
  ['costMinor', 'prices:write'],
  ['taxRatePct', 'prices:write'],
  ['openPrice', 'prices:write'],
  ['onWeb', 'website:write'],
  ['archived', 'titles:archive'],
];

function rethrowDuplicateCode(error: unknown): never {
  if (isConstraintViolation(error, 'title_isbn_key')) {
    throw new ConflictError('DUPLICATE_ISBN', 'isbn belongs to another title', {field: 'isbn'});
  }
  if (isConstraintViolation(error, 'title_barcode_key')) {
    throw new ConflictError('DUPLICATE_BARCODE', 'barcode belongs to another title', {field: 'barcode'});
  }
  throw error;
}

@Injectable()
export class TitlesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
  ) {}

  getTitle({shop}: Actor, id: string): Promise<Title> {
    return loadRecord(this.dataSource.manager, Title, shop.id, id);
  }

  /** `clientId`, when given, becomes the title's id, so that a repeated request creates nothing. */
  createTitle(actor: Actor, {clientId = crypto.randomUUID(), ...body}: CreateTitleBody): Promise<Title> {
    if (body.onWeb) assertPermission(actor, 'website:write');
    return createIdempotently(
      () =>
        this.dataSource
          .transaction(manager => this.insertTitle(manager, actor, clientId, body))
          .catch(rethrowDuplicateCode),
      () => this.dataSource.manager.findOneBy(Title, {id: clientId, shopId: actor.shop.id}),
    );
  }

  updateTitle(actor: Actor, id: string, body: UpdateTitleBody): Promise<Title> {
    const shopId = actor.shop.id;
    return this.dataSource
      .transaction(async manager => {
        const title = await this.stock.lockTitle(manager, shopId, id);
        this.assertChangeAllowed(actor, title, body);
        if (body.supplierId) await assertRecordsExist(manager, Supplier, shopId, [body.supplierId]);

        const searchColumns = buildSearchColumns({...title, ...body});
        const changeVersion = await incrementCounter(manager, shopId, 'changeVersion');
        await manager.update(Title, id, {...body, ...searchColumns, changeVersion, updatedAt: new Date()});
        await insertSearchWords(manager, shopId, [searchColumns]);
        return manager.findOneByOrFail(Title, {id});
      })
      .catch(rethrowDuplicateCode);
  }

  private async insertTitle(
    manager: EntityManager,
    {shop, staff}: Actor,
    id: string,
    body: CreateTitleBody,
  ): Promise<Title> {
    const {onHand = 0, ...fields} = body;
    if (body.supplierId) await assertRecordsExist(manager, Supplier, shop.id, [body.supplierId]);

    const searchColumns = buildSearchColumns({author: '', isbn: null, barcode: null, ...fields});
    const changeVersion = await incrementCounter(manager, shop.id, 'changeVersion');
    await manager.insert(Title, {id, shopId: shop.id, ...fields, ...searchColumns, changeVersion});
    await insertSearchWords(manager, shop.id, [searchColumns]);
    await this.stock.recordMovements(manager, {shopId: shop.id, staffId: staff.id, reason: 'opening'}, [
      {titleId: id, qty: onHand},
    ]);
    return manager.findOneByOrFail(Title, {id});
  }

  private assertChangeAllowed(actor: Actor, title: Title, body: UpdateTitleBody): void {
    for (const [field, permission] of RESTRICTED_FIELDS) {
      if (body[field] !== undefined && body[field] !== title[field]) assertPermission(actor, permission);
    }
    if (title.trackStock && body.trackStock === false && (title.onHand !== 0 || title.reserved !== 0)) {
      const message = `trackStock cannot be false with onHand ${title.onHand} and reserved ${title.reserved}`;
      throw new ConflictError('TITLE_HAS_STOCK', message, {field: 'trackStock'});
    }
  }
}
