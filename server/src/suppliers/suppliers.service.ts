import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {loadPage, type Page} from '../common/pagination.js';
import {Supplier} from './supplier.entity.js';
import type {CreateSupplierBody, TextSearchQuery, UpdateSupplierBody} from './suppliers.schemas.js';

export async function loadSupplier(manager: EntityManager, shopId: string, id: string): Promise<Supplier> {
  const supplier = await manager.findOneBy(Supplier, {id, shopId});
  if (!supplier) throw new NotFoundError('Supplier', id);
  return supplier;
}

/** Returns the SQL condition that one of `expressions` contains the parameter `q`, ignoring case. */
export function buildContainsCondition(...expressions: string[]): string {
  return `strpos(lower(concat_ws(' ', ${expressions.join(', ')})), lower(:q)) > 0`;
}

@Injectable()
export class SuppliersService {
  constructor(private readonly dataSource: DataSource) {}

  listSuppliers({shop}: Actor, query: TextSearchQuery): Promise<Page<Supplier>> {
    const builder = this.dataSource
      .createQueryBuilder(Supplier, 'supplier')
      .where({shopId: shop.id})
      .andWhere(buildContainsCondition('supplier.name', 'supplier.accountRef'), {q: query.q});
    return loadPage(builder, query, {keys: ['name', 'id'], direction: 'ASC'});
  }

  getSupplier({shop}: Actor, id: string): Promise<Supplier> {
    return loadSupplier(this.dataSource.manager, shop.id, id);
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
