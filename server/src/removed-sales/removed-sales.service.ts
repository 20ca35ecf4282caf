import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {RemovedSale} from './removed-sale.entity.js';
import type {RecordRemovedSaleBody} from './removed-sales.schemas.js';

@Injectable()
export class RemovedSalesService {
  constructor(private readonly dataSource: DataSource) {}

  listRemovedSales({shop}: Actor, query: PageQuery): Promise<Page<RemovedSale>> {
    const builder = this.dataSource
      .createQueryBuilder(RemovedSale, 'removedSale')
      .innerJoinAndSelect('removedSale.removedBy', 'removedBy')
      .where({shopId: shop.id});
    return loadPage(builder, query, {keys: ['removedAt', 'id'], direction: 'DESC'});
  }

  /** A repeated `clientId` keeps the first record. */
  async recordRemovedSale({shop, staff}: Actor, body: RecordRemovedSaleBody): Promise<void> {
    await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(RemovedSale)
      .values({...body, id: crypto.randomUUID(), shopId: shop.id, removedBy: {id: staff.id}})
      .orIgnore()
      .execute();
  }
}
