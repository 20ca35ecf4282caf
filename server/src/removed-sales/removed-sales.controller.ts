import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {pageQuerySchema, type PageQuery} from '../common/pagination.js';
import {emptySchema} from '../common/schemas.js';
import {recordRemovedSaleSchema, removedSalePageSchema, type RecordRemovedSaleBody} from './removed-sales.schemas.js';
import {RemovedSalesService} from './removed-sales.service.js';

@Controller('removed-sales')
export class RemovedSalesController {
  constructor(private readonly removedSales: RemovedSalesService) {}

  @Get()
  @Endpoint({
    summary: 'List the refused sales that managers have removed from devices',
    access: 'sales:review',
    response: removedSalePageSchema,
    tags: ['Sales'],
  })
  listRemovedSales(@CurrentActor() actor: Actor, @Query({schema: pageQuerySchema}) query: PageQuery) {
    return this.removedSales.listRemovedSales(actor, query);
  }

  @Post()
  @Endpoint({
    summary: 'Record a refused sale before its device removes it, once per clientId',
    access: 'sales:review',
    response: emptySchema,
    tags: ['Sales'],
    status: 201,
  })
  async recordRemovedSale(
    @CurrentActor() actor: Actor,
    @Body({schema: recordRemovedSaleSchema}) body: RecordRemovedSaleBody,
  ) {
    await this.removedSales.recordRemovedSale(actor, body);
    return {};
  }
}
