import {Controller, Get, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {pageQuerySchema, type PageQuery} from '../common/pagination.js';
import {priceDifferencePageSchema} from './price-differences.schemas.js';
import {PriceDifferencesService} from './price-differences.service.js';

@Controller('price-differences')
export class PriceDifferencesController {
  constructor(private readonly priceDifferences: PriceDifferencesService) {}

  @Get()
  @Endpoint({
    summary: "List recent queued sales that were charged at other than the title's price",
    access: 'sales:review',
    response: priceDifferencePageSchema,
    tags: ['Sales'],
  })
  listPriceDifferences(@CurrentActor() actor: Actor, @Query({schema: pageQuerySchema}) query: PageQuery) {
    return this.priceDifferences.listPriceDifferences(actor, query);
  }
}
