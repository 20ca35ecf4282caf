import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {createIdempotently} from '../common/idempotency.js';
import {buildContainsCondition} from '../common/list-filters.js';
import {loadPage, type Page} from '../common/pagination.js';
import {loadRecord} from '../common/shop-records.js';
import {Supplier} from './supplier.entity.js';
import type {CreateSupplierBody, ListSuppliersQuery, UpdateSupplierBody} from './suppliers.schemas.js';

@Injectable()
export class SuppliersService {
  constructor(private readonly dataSource: DataSource) {}

  listSuppliers({shop}: Actor, {q, filter, ...pageQuery}: ListSuppliersQuery): Promise<Page<Supplier>> {
    const builder = this.dataSource.createQueryBuilder(Supplier, 'supplier').where({shopId: shop.id});
    if (filter !== 'all') builder.andWhere({archived: filter === 'archived'});
    if (q) builder.andWhere(buildContainsCondition('supplier.name', 'supplier.accountRef'), {q});
    return loadPage(builder, pageQuery, {keys: ['name', 'id'], direction: 'ASC'});
  }

  getSupplier({shop}: Actor, id: string): Promise<Supplier> {
    return loadRecord(this.dataSource.manager, Supplier, shop.id, id);
  }

  createSupplier(actor: Actor, {clientId: id = crypto.randomUUID(), ...fields}: CreateSupplierBody): Promise<Supplier> {
    const {manager} = this.dataSource;
    return createIdempotently(
      async () => {
        await manager.insert(Supplier, {id, shopId: actor.shop.id, ...fields});
        return this.getSupplier(actor, id);
      },
      () => manager.findOneBy(Supplier, {id, shopId: actor.shop.id}),
    );
  }

  async updateSupplier(actor: Actor, id: string, body: UpdateSupplierBody): Promise<Supplier> {
    const supplier = await this.getSupplier(actor, id);
    return this.dataSource.manager.save(Object.assign(supplier, body));
  }
}
