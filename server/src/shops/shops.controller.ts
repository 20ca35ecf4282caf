import {Body, Controller, Get, Patch, Post} from '@nestjs/common';
import {CurrentActor, CurrentSession, type Actor} from '../auth/actor.js';
import {Session} from '../auth/session.entity.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {
  createShopSchema,
  shopSchema,
  updateShopSchema,
  type CreateShopBody,
  type UpdateShopBody,
} from './shops.schemas.js';
import {ShopsService} from './shops.service.js';

@Controller('shop')
export class ShopsController {
  constructor(private readonly shops: ShopsService) {}

  @Get()
  @Endpoint({summary: 'Get the shop', access: 'shop:read', response: shopSchema, tags: ['Shop']})
  getShop(@CurrentActor() actor: Actor) {
    return actor.shop;
  }

  @Post()
  @Endpoint({
    summary: 'Create the first shop and become its owner',
    access: 'session',
    response: shopSchema,
    tags: ['Shop'],
    status: 201,
  })
  createShop(@CurrentSession() session: Session, @Body({schema: createShopSchema}) body: CreateShopBody) {
    return this.shops.createFirstShop(session, body);
  }

  @Patch()
  @Endpoint({summary: 'Change the shop settings', access: 'shop:write', response: shopSchema, tags: ['Shop']})
  updateShop(@CurrentActor() actor: Actor, @Body({schema: updateShopSchema}) body: UpdateShopBody) {
    return this.shops.updateShop(actor, body);
  }
}
