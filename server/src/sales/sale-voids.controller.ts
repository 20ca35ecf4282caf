import {Body, Controller, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {SaleVoidsService} from './sale-voids.service.js';
import {SALE_TAGS} from './sales.controller.js';
import {
  abandonSaleSchema,
  refundSaleSchema,
  saleSchema,
  voidSaleSchema,
  type AbandonSaleBody,
  type RefundSaleBody,
  type VoidSaleBody,
} from './sales.schemas.js';

@Controller('sales/:id')
export class SaleVoidsController {
  constructor(private readonly voids: SaleVoidsService) {}

  @Post('abandon')
  @Endpoint({
    summary: 'Cancel an open sale and reverse its payments; a repeat changes nothing',
    access: 'sales:write',
    response: saleSchema,
    tags: SALE_TAGS,
  })
  abandonSale(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: abandonSaleSchema}) body: AbandonSaleBody,
  ) {
    return this.voids.abandonSale(actor, id, body);
  }

  @Post('void')
  @Endpoint({
    summary: "Void a paid sale on its day, as a manager or with a manager's approval; a repeat changes nothing",
    access: 'sales:write',
    response: saleSchema,
    tags: SALE_TAGS,
  })
  voidSale(@CurrentActor() actor: Actor, @IdParam() id: string, @Body({schema: voidSaleSchema}) body: VoidSaleBody) {
    return this.voids.voidSale(actor, id, body);
  }

  @Post('refunds')
  @Endpoint({
    summary: "Pay back a sale's refundDue, once per clientId",
    access: 'sales:write',
    response: saleSchema,
    tags: SALE_TAGS,
  })
  refundSale(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: refundSaleSchema}) body: RefundSaleBody,
  ) {
    return this.voids.refundSale(actor, id, body);
  }
}
