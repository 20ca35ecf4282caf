import {Body, Controller, Get, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import type {ResourceTag} from '../domain/live-updates.js';
import {SalePaymentsService} from './sale-payments.service.js';
import {
  addSalePaymentSchema,
  createSaleSchema,
  saleSchema,
  type AddSalePaymentBody,
  type CreateSaleBody,
} from './sales.schemas.js';
import {SalesService} from './sales.service.js';

export const SALE_TAGS: ResourceTag[] = ['Sales', 'Titles', 'Customers', 'WebOrders', 'SpecialOrders'];

@Controller('sales')
export class SalesController {
  constructor(
    private readonly sales: SalesService,
    private readonly salePayments: SalePaymentsService,
  ) {}

  @Post()
  @Endpoint({
    summary: 'Record a sale, once per clientId',
    access: 'sales:write',
    response: saleSchema,
    tags: SALE_TAGS,
    status: 201,
  })
  createSale(@CurrentActor() actor: Actor, @Body({schema: createSaleSchema}) body: CreateSaleBody) {
    return this.sales.createSale(actor, body);
  }

  @Post(':id/payments')
  @Endpoint({
    summary: 'Add a payment to a sale, once per clientId',
    access: 'sales:write',
    response: saleSchema,
    tags: SALE_TAGS,
    status: 201,
  })
  addSalePayment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: addSalePaymentSchema}) body: AddSalePaymentBody,
  ) {
    return this.salePayments.addPayment(actor, id, body);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a sale', access: 'shop:read', response: saleSchema, tags: ['Sales']})
  getSale(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.sales.getSale(actor, id);
  }
}
