import {Body, Controller, Get, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {createSaleSchema, saleSchema, type CreateSaleBody} from './sales.schemas.js';
import {SalesService} from './sales.service.js';

@Controller('sales')
export class SalesController {
  constructor(private readonly sales: SalesService) {}

  @Post()
  @Endpoint({
    summary: 'Record a sale, once per clientId',
    access: 'sales:write',
    response: saleSchema,
    tags: ['Sales', 'Titles'],
    status: 201,
  })
  createSale(@CurrentActor() actor: Actor, @Body({schema: createSaleSchema}) body: CreateSaleBody) {
    return this.sales.createSale(actor, body);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a sale', access: 'shop:read', response: saleSchema, tags: ['Sales']})
  getSale(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.sales.getSale(actor, id);
  }
}
