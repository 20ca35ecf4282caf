import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {DataSource, IsNull, LessThan, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError, NotFoundError} from '../common/errors.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {assertRecordsExist} from '../common/shop-records.js';
import {Customer, ERASED_NAME} from '../customers/customer.entity.js';
import {CustomersService} from '../customers/customers.service.js';
import {Title} from '../titles/title.entity.js';
import {ParkedBasket} from './parked-basket.entity.js';
import type {ParkBasketBody} from './parked-baskets.schemas.js';

const RESUMED_RETENTION_MS = 7 * 24 * 3_600_000;

/** A basket's label defaults to its customer's name. */
async function eraseLabels(manager: EntityManager, {id, shopId}: Customer): Promise<void> {
  await manager.update(ParkedBasket, {shopId, customerId: id}, {label: ERASED_NAME});
}

@Injectable()
export class ParkedBasketsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly customers: CustomersService,
  ) {}

  onModuleInit(): void {
    this.customers.registerErasureHandler(eraseLabels);
  }

  listParkedBaskets({shop}: Actor, query: PageQuery): Promise<Page<ParkedBasket>> {
    const builder = this.selectBaskets(shop.id).andWhere({resumedAt: IsNull()});
    return loadPage(builder, query, {keys: ['parkedAt', 'id'], direction: 'DESC'});
  }

  async parkBasket({shop}: Actor, body: ParkBasketBody): Promise<ParkedBasket> {
    await this.assertReferencesExist(shop.id, body);
    const {clientId: id, parkedAt = new Date(), ...fields} = body;
    await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(ParkedBasket)
      .values({...fields, id, shopId: shop.id, parkedAt})
      .orIgnore()
      .execute();
    return this.getBasket(shop.id, id);
  }

  /** Hands the basket to the first till that asks. */
  async resumeBasket({shop}: Actor, id: string): Promise<ParkedBasket> {
    const basket = await this.getBasket(shop.id, id);
    const {manager} = this.dataSource;
    const {affected} = await manager.update(ParkedBasket, {id, resumedAt: IsNull()}, {resumedAt: new Date()});
    if (affected === 0) throw new ConflictError('BASKET_ALREADY_RESUMED', `ParkedBasket ${id} has been resumed`);
    return basket;
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async deleteResumedBaskets(): Promise<void> {
    const cutoff = new Date(Date.now() - RESUMED_RETENTION_MS);
    await this.dataSource.manager.delete(ParkedBasket, {resumedAt: LessThan(cutoff)});
  }

  private selectBaskets(shopId: string) {
    return this.dataSource
      .createQueryBuilder(ParkedBasket, 'basket')
      .leftJoinAndSelect('basket.customer', 'customer', 'customer.erasedAt IS NULL')
      .where({shopId});
  }

  private async getBasket(shopId: string, id: string): Promise<ParkedBasket> {
    const basket = await this.selectBaskets(shopId).andWhere({id}).getOne();
    if (!basket) throw new NotFoundError('ParkedBasket', id);
    return basket;
  }

  private async assertReferencesExist(shopId: string, {lines, customerId}: ParkBasketBody): Promise<void> {
    const {manager} = this.dataSource;
    const titleIds = lines.map(line => line.titleId);
    await assertRecordsExist(manager, Title, shopId, titleIds);
    if (customerId) await assertRecordsExist(manager, Customer, shopId, [customerId]);
  }
}
