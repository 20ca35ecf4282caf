import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import type {ResourceTag} from '../domain/live-updates.js';
import {
  createPurchaseOrderSchema,
  listPurchaseOrdersSchema,
  purchaseOrderPageSchema,
  purchaseOrderSchema,
  updatePurchaseOrderSchema,
  type CreatePurchaseOrderBody,
  type ListPurchaseOrdersQuery,
  type UpdatePurchaseOrderBody,
} from './purchase-orders.schemas.js';
import {PurchaseOrdersService} from './purchase-orders.service.js';

const TAGS: ResourceTag[] = ['PurchaseOrders'];
const ORDER_ENDPOINT = {access: 'ordering:write', response: purchaseOrderSchema, tags: TAGS} as const;

@Controller('purchase-orders')
export class PurchaseOrdersController {
  constructor(private readonly orders: PurchaseOrdersService) {}

  @Get()
  @Endpoint({...ORDER_ENDPOINT, summary: 'List purchase orders, newest first', response: purchaseOrderPageSchema})
  listPurchaseOrders(
    @CurrentActor() actor: Actor,
    @Query({schema: listPurchaseOrdersSchema}) query: ListPurchaseOrdersQuery,
  ) {
    return this.orders.listOrders(actor, query);
  }

  @Get(':id')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Get a purchase order with its lines and deliveries'})
  getPurchaseOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.orders.getOrder(actor, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({...ORDER_ENDPOINT, summary: 'Create a draft purchase order', status: 201})
  createPurchaseOrder(
    @CurrentActor() actor: Actor,
    @Body({schema: createPurchaseOrderSchema}) body: CreatePurchaseOrderBody,
  ) {
    return this.orders.createOrder(actor, body);
  }

  @Patch(':id')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Change a draft; lines that are not named are kept'})
  updatePurchaseOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: updatePurchaseOrderSchema}) body: UpdatePurchaseOrderBody,
  ) {
    return this.orders.updateOrder(actor, id, body);
  }

  @Post(':id/send')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Mark a draft as sent and set its due date'})
  sendPurchaseOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.orders.sendOrder(actor, id);
  }

  @Post(':id/close')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Close a part-received order short'})
  closePurchaseOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.orders.closeOrder(actor, id);
  }

  @Post(':id/cancel')
  @Endpoint({...ORDER_ENDPOINT, summary: 'Cancel an order, keeping the stock that has arrived'})
  cancelPurchaseOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.orders.cancelOrder(actor, id);
  }
}
