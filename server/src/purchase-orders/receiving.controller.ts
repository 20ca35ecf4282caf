import {Body, Controller, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import type {ResourceTag} from '../domain/live-updates.js';
import {
  deliveryResultSchema,
  receiveOrderSchema,
  receiveWithoutOrderSchema,
  type ReceiveOrderBody,
  type ReceiveWithoutOrderBody,
} from './purchase-orders.schemas.js';
import {ReceivingService} from './receiving.service.js';

const TAGS: ResourceTag[] = ['PurchaseOrders', 'SpecialOrders', 'Titles'];
const DELIVERY_ENDPOINT = {access: 'ordering:write', response: deliveryResultSchema, tags: TAGS, status: 201} as const;

@Controller()
export class ReceivingController {
  constructor(private readonly receiving: ReceivingService) {}

  @Post('purchase-orders/:id/deliveries')
  @RejectChangedRepeat()
  @Endpoint({...DELIVERY_ENDPOINT, summary: 'Receive a delivery against a purchase order'})
  receivePurchaseOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: receiveOrderSchema}) body: ReceiveOrderBody,
  ) {
    return this.receiving.receiveOrder(actor, id, body);
  }

  @Post('deliveries')
  @RejectChangedRepeat()
  @Endpoint({...DELIVERY_ENDPOINT, summary: 'Receive a delivery that has no order'})
  receiveWithoutOrder(
    @CurrentActor() actor: Actor,
    @Body({schema: receiveWithoutOrderSchema}) body: ReceiveWithoutOrderBody,
  ) {
    return this.receiving.receiveWithoutOrder(actor, body);
  }
}
