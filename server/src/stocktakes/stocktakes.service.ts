import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {loadRecord, lockRecord} from '../common/shop-records.js';
import {isConstraintViolation} from '../database/database-errors.js';
import {assertCounting} from './stocktake-queries.js';
import {OPEN_LOCATION_INDEX, Stocktake} from './stocktake.entity.js';
import type {CreateStocktakeBody} from './stocktakes.schemas.js';

@Injectable()
export class StocktakesService {
  constructor(private readonly dataSource: DataSource) {}

  listStocktakes({shop}: Actor, query: PageQuery): Promise<Page<Stocktake>> {
    const builder = this.dataSource.manager.createQueryBuilder(Stocktake, 'stocktake').where({shopId: shop.id});
    return loadPage(builder, query, {keys: ['createdAt', 'id'], direction: 'DESC'});
  }

  getStocktake({shop}: Actor, id: string): Promise<Stocktake> {
    return loadRecord(this.dataSource.manager, Stocktake, shop.id, id);
  }

  createStocktake({shop}: Actor, body: CreateStocktakeBody): Promise<Stocktake> {
    return createIdempotently(
      () => this.insertStocktake(shop.id, body),
      () => this.dataSource.manager.findOneBy(Stocktake, {shopId: shop.id, clientId: body.clientId}),
    );
  }

  cancelStocktake({shop, staff}: Actor, id: string): Promise<Stocktake> {
    return this.dataSource.transaction(async manager => {
      const stocktake = await lockRecord(manager, Stocktake, shop.id, id);
      if (stocktake.status === 'cancelled') return stocktake;
      assertCounting(stocktake);
      return manager.save(Stocktake, {
        ...stocktake,
        status: 'cancelled' as const,
        closedAt: new Date(),
        closedBy: staff.id,
      });
    });
  }

  private async insertStocktake(shopId: string, body: CreateStocktakeBody): Promise<Stocktake> {
    const {manager} = this.dataSource;
    try {
      return await manager.save(
        manager.create(Stocktake, {...body, shopId, status: 'counting', createdAt: new Date()}),
      );
    } catch (error) {
      if (!isConstraintViolation(error, OPEN_LOCATION_INDEX)) throw error;
      throw new ConflictError('STOCKTAKE_ALREADY_OPEN', `location "${body.location}" has an open stocktake`);
    }
  }
}
