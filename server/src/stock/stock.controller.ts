import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {pageQuerySchema, type PageQuery} from '../common/pagination.js';
import {MovementsService} from './movements.service.js';
import {adjustStockSchema, movementPageSchema, movementSchema, type AdjustStockBody} from './stock.schemas.js';

@Controller('titles/:id')
export class StockController {
  constructor(private readonly movements: MovementsService) {}

  @Get('movements')
  @Endpoint({
    summary: "List a title's stock movements, newest first",
    access: 'shop:read',
    response: movementPageSchema,
    tags: ['Titles'],
  })
  listMovements(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({schema: pageQuerySchema}) query: PageQuery,
  ) {
    return this.movements.listMovements(actor, id, query);
  }

  @Post('adjustments')
  @RejectChangedRepeat()
  @Endpoint({
    summary: "Adjust a title's stock",
    access: 'stock:adjust',
    response: movementSchema,
    tags: ['Titles'],
    status: 201,
  })
  adjustStock(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: adjustStockSchema}) body: AdjustStockBody,
  ) {
    return this.movements.adjustStock(actor, id, body);
  }
}
