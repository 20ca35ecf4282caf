import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {
  lookUpTitlesSchema,
  openOrderLinesSchema,
  suggestionsQuerySchema,
  titleDemandListSchema,
  type LookUpTitlesBody,
  type SuggestionsQuery,
} from './purchase-orders.schemas.js';
import {SuggestionsService} from './suggestions.service.js';

@Controller()
export class SuggestionsController {
  constructor(private readonly suggestions: SuggestionsService) {}

  @Get('order-suggestions')
  @Endpoint({
    summary: 'Suggest titles and quantities for a purchase order',
    access: 'ordering:write',
    response: titleDemandListSchema,
  })
  listOrderSuggestions(@CurrentActor() actor: Actor, @Query({schema: suggestionsQuerySchema}) query: SuggestionsQuery) {
    return this.suggestions.listSuggestions(actor, query);
  }

  @Post('order-suggestions/lookup')
  @Endpoint({
    summary: 'Get the cost, stock and demand of given titles',
    access: 'ordering:write',
    response: titleDemandListSchema,
  })
  lookUpTitleDemand(@CurrentActor() actor: Actor, @Body({schema: lookUpTitlesSchema}) body: LookUpTitlesBody) {
    return this.suggestions.lookUpTitles(actor, body);
  }

  @Get('titles/:id/open-orders')
  @Endpoint({
    summary: "List a title's outstanding order lines, earliest due first",
    access: 'shop:read',
    response: openOrderLinesSchema,
    tags: ['PurchaseOrders'],
  })
  listOpenOrderLines(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.suggestions.listOpenLines(actor, id);
  }
}
