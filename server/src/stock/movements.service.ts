import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError} from '../common/errors.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {assertRecordsExist} from '../common/shop-records.js';
import {Title} from '../titles/title.entity.js';
import {StockMovement} from './stock-movement.entity.js';
import type {AdjustStockBody} from './stock.schemas.js';
import {StockService} from './stock.service.js';

@Injectable()
export class MovementsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
  ) {}

  async listMovements({shop}: Actor, titleId: string, query: PageQuery): Promise<Page<StockMovement>> {
    const {manager} = this.dataSource;
    await assertRecordsExist(manager, Title, shop.id, [titleId]);
    return loadPage(this.selectMovements(manager).where({titleId}), query, {keys: ['at', 'id'], direction: 'DESC'});
  }

  adjustStock({shop, staff}: Actor, titleId: string, {clientId, qty, reason}: AdjustStockBody): Promise<StockMovement> {
    return this.dataSource.transaction(async manager => {
      const title = await this.stock.lockTitle(manager, shop.id, titleId);
      const adjustmentQuery = this.selectMovements(manager).where({titleId, reason: 'adjust', refId: clientId});
      const existing = await adjustmentQuery.getOne();
      if (existing) return existing;
      if (!title.trackStock) throw new ConflictError('TITLE_UNTRACKED', `Title ${titleId} has trackStock false`);

      await this.stock.recordMovements(
        manager,
        {shopId: shop.id, staffId: staff.id, reason: 'adjust', refId: clientId, note: reason},
        [{titleId, qty}],
      );
      return adjustmentQuery.getOneOrFail();
    });
  }

  private selectMovements(manager: EntityManager) {
    return manager.createQueryBuilder(StockMovement, 'movement').leftJoinAndSelect('movement.staff', 'staff');
  }
}
