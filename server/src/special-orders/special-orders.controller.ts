import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import type {ResourceTag} from '../domain/live-updates.js';
import {SpecialOrderStockService} from './special-order-stock.service.js';
import {
  createSpecialOrderSchema,
  listSpecialOrdersSchema,
  specialOrderCountSchema,
  specialOrderPageSchema,
  specialOrderSchema,
  type CreateSpecialOrderBody,
  type ListSpecialOrdersQuery,
} from './special-orders.schemas.js';
import {SpecialOrdersService} from './special-orders.service.js';

const TAGS: ResourceTag[] = ['SpecialOrders'];
const ORDER_ENDPOINT = {access: 'ordering:write', response: specialOrderSchema, tags: TAGS} as const;

@Controller('special-orders')
export class SpecialOrdersController {
  constructor(
    private readonly orders: SpecialOrdersService,
    private readonly orderStock: SpecialOrderStockService,
  ) {}

  @Get()
  @Endpoint({...ORDER_ENDPOINT, summary: 'List special orders, newest first', response: specialOrderPageSchema})
  listSpecialOrders(
    @CurrentActor() actor: Actor,
    @Query({schema: listSpecialOrdersSchema}) query: ListSpecialOrdersQuery,
  ) {
    return this.orders.listSpecialOrders(actor.shop.id, query);
  }

  @Get('count')
  @Endpoint({
    ...ORDER_ENDPOINT,
    summary: 'Count the waiting and ready special orders',
    response: specialOrderCountSchema,
  })
  countSpecialOrders(@CurrentActor() actor: Actor) {
    return this.orders.countOpenOrders(actor.shop.id);
  }

  @Get(':id')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Get a special order', tags: [...TAGS, 'Titles']})
  getSpecialOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.orders.getSpecialOrder(actor.shop.id, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({...ORDER_ENDPOINT, summary: 'Order a title for a customer', status: 201})
  createSpecialOrder(
    @CurrentActor() actor: Actor,
    @Body({schema: createSpecialOrderSchema}) body: CreateSpecialOrderBody,
  ) {
    return this.orders.createSpecialOrder({...body, shopId: actor.shop.id, source: 'shop'});
  }

  @Post(':id/reserve')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Reserve the copies from available stock', tags: [...TAGS, 'Titles']})
  async reserveSpecialOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    await this.orderStock.reserveFromStock(actor, id);
    return this.orders.getSpecialOrder(actor.shop.id, id);
  }

  @Post(':id/cancel')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Cancel a special order and release its copies', tags: [...TAGS, 'Titles']})
  async cancelSpecialOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    await this.orderStock.cancelOrder(actor, id);
    return this.orders.getSpecialOrder(actor.shop.id, id);
  }
}
