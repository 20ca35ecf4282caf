import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {Session} from '../auth/session.entity.js';
import {ConflictError} from '../common/errors.js';
import {convertMajorToMinor} from '../domain/money.js';
import {tokenizeText} from '../domain/search.js';
import {Payment} from '../payments/payment.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {ShopCounter} from './shop-counter.entity.js';
import {Shop} from './shop.entity.js';
import type {CreateShopBody, UpdateShopBody} from './shops.schemas.js';

const DEFAULT_RETURNS_DAYS = 30;
const DEFAULT_REFUND_LIMIT_MAJOR = 50;
const MAX_SLUG_LENGTH = 60;

function createSlug(name: string): string {
  const asciiWords = tokenizeText(name).filter(word => /^[a-z0-9]+$/.test(word));
  return asciiWords.join('-').slice(0, MAX_SLUG_LENGTH) || 'shop';
}

/** Inserts a shop with its counters and its owner. */
export async function insertShop(manager: EntityManager, body: CreateShopBody, ownerEmail: string): Promise<Actor> {
  const {ownerName, ...fields} = body;
  const shop = await manager.save(
    manager.create(Shop, {
      slug: createSlug(body.name),
      returnsDays: DEFAULT_RETURNS_DAYS,
      managerRefundLimit: convertMajorToMinor(DEFAULT_REFUND_LIMIT_MAJOR, body.currency),
      timeZone: 'UTC',
      ...fields,
    }),
  );
  await manager.insert(ShopCounter, {shopId: shop.id});
  const name = ownerName || ownerEmail.split('@')[0];
  const staff = await manager.save(manager.create(Staff, {shopId: shop.id, email: ownerEmail, name, role: 'owner'}));
  return {shop, staff};
}

@Injectable()
export class ShopsService {
  constructor(private readonly dataSource: DataSource) {}

  createFirstShop(session: Session, body: CreateShopBody): Promise<Shop> {
    return this.dataSource.transaction(async manager => {
      await manager.query('LOCK TABLE shop IN SHARE ROW EXCLUSIVE MODE');
      if (await manager.exists(Shop)) throw new ConflictError('SHOP_EXISTS', 'A shop already exists on this server');

      const {shop, staff} = await insertShop(manager, body, session.email);
      await manager.update(Session, {email: session.email}, {staffId: staff.id});
      return shop;
    });
  }

  updateShop({shop}: Actor, body: UpdateShopBody): Promise<Shop> {
    return this.dataSource.transaction(async manager => {
      if (body.currency && body.currency !== shop.currency) await this.assertCurrencyEditable(manager, shop);
      await manager.save(Shop, {id: shop.id, ...body});
      return manager.findOneByOrFail(Shop, {id: shop.id});
    });
  }

  private async assertCurrencyEditable(manager: EntityManager, shop: Shop): Promise<void> {
    const {receiptNo, webOrderNo} = await manager.findOneByOrFail(ShopCounter, {shopId: shop.id});
    // Money can be taken before any receipt: online, on account or for part of a sale.
    if (receiptNo > 0 || webOrderNo > 0 || (await manager.existsBy(Payment, {shopId: shop.id}))) {
      throw new ConflictError(
        'CURRENCY_LOCKED',
        `currency ${shop.currency} is fixed after the first sale, web order or payment`,
        {
          field: 'currency',
        },
      );
    }
  }
}
