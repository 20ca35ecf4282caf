import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {pageQuerySchema, type PageQuery} from '../common/pagination.js';
import {
  parkBasketSchema,
  parkedBasketPageSchema,
  parkedBasketSchema,
  type ParkBasketBody,
} from './parked-baskets.schemas.js';
import {ParkedBasketsService} from './parked-baskets.service.js';

@Controller('parked-baskets')
export class ParkedBasketsController {
  constructor(private readonly parkedBaskets: ParkedBasketsService) {}

  @Get()
  @Endpoint({
    summary: 'List parked baskets, newest first',
    access: 'sales:write',
    response: parkedBasketPageSchema,
    tags: ['ParkedBaskets'],
  })
  listParkedBaskets(@CurrentActor() actor: Actor, @Query({schema: pageQuerySchema}) query: PageQuery) {
    return this.parkedBaskets.listParkedBaskets(actor, query);
  }

  @Post()
  @Endpoint({
    summary: 'Park a basket',
    access: 'sales:write',
    response: parkedBasketSchema,
    tags: ['ParkedBaskets'],
    status: 201,
  })
  parkBasket(@CurrentActor() actor: Actor, @Body({schema: parkBasketSchema}) body: ParkBasketBody) {
    return this.parkedBaskets.parkBasket(actor, body);
  }

  @Post(':id/resumption')
  @Endpoint({
    summary: 'Resume a parked basket, once',
    access: 'sales:write',
    response: parkedBasketSchema,
    tags: ['ParkedBaskets'],
  })
  resumeBasket(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.parkedBaskets.resumeBasket(actor, id);
  }
}
