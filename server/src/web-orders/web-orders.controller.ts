import {applyDecorators, Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam, type AccessRule} from '../common/endpoint.decorator.js';
import type {ResourceTag} from '../domain/live-updates.js';
import {FulfilmentService} from './fulfilment.service.js';
import {OnlineRefundsService} from './online-refunds.service.js';
import {WebOrderQueueService} from './web-order-queue.service.js';
import {
  cancelWebOrderSchema,
  listWebOrdersSchema,
  shipWebOrderSchema,
  webOrderCountsSchema,
  webOrderPageSchema,
  webOrderSchema,
  type CancelWebOrderBody,
  type ListWebOrdersQuery,
  type ShipWebOrderBody,
} from './web-orders.schemas.js';

const SALE_TAGS: ResourceTag[] = ['Titles', 'Sales', 'Reports'];

/** Declares a POST that changes one order and returns it. A repeat changes nothing. */
function OrderAction(path: string, summary: string, access: AccessRule, tags: ResourceTag[] = []): MethodDecorator {
  return applyDecorators(
    Post(`:id/${path}`),
    Endpoint({summary, access, response: webOrderSchema, tags: ['WebOrders', ...tags]}),
  );
}

@Controller('web-orders')
export class WebOrdersController {
  constructor(
    private readonly queue: WebOrderQueueService,
    private readonly fulfilment: FulfilmentService,
    private readonly refunds: OnlineRefundsService,
  ) {}

  @Get()
  @Endpoint({summary: 'List web orders', access: 'shop:read', response: webOrderPageSchema, tags: ['WebOrders']})
  listWebOrders(@CurrentActor() actor: Actor, @Query({schema: listWebOrdersSchema}) query: ListWebOrdersQuery) {
    return this.queue.listOrders(actor, query);
  }

  @Get('counts')
  @Endpoint({summary: 'Count web orders', access: 'shop:read', response: webOrderCountsSchema, tags: ['WebOrders']})
  countWebOrders(@CurrentActor() actor: Actor) {
    return this.queue.countOrders(actor);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a web order', access: 'shop:read', response: webOrderSchema, tags: ['WebOrders']})
  getWebOrder(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('picked', 'Mark a web order picked', 'webOrders:write')
  async markWebOrderPicked(@CurrentActor() actor: Actor, @IdParam() id: string) {
    await this.fulfilment.markPicked(actor, id);
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('ready', 'Mark a web order ready', 'webOrders:write')
  async markWebOrderReady(@CurrentActor() actor: Actor, @IdParam() id: string) {
    await this.fulfilment.markReady(actor, id);
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('shipped', 'Mark a web order shipped and record its sale', 'webOrders:write', SALE_TAGS)
  async markWebOrderShipped(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: shipWebOrderSchema}) {tracking}: ShipWebOrderBody,
  ) {
    await this.fulfilment.completeOrder(actor, id, 'markShipped', tracking);
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('collected', 'Mark a paid web order collected and record its sale', 'webOrders:write', SALE_TAGS)
  async markWebOrderCollected(@CurrentActor() actor: Actor, @IdParam() id: string) {
    await this.fulfilment.completeOrder(actor, id, 'markCollected');
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('cancel', 'Cancel a web order and refund its payment', 'webOrders:write', ['Titles'])
  async cancelWebOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: cancelWebOrderSchema}) {note}: CancelWebOrderBody,
  ) {
    await this.fulfilment.cancelOrder(actor, id, note);
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('refunds/:refundId/retry', 'Send a failed refund to the gateway again', 'website:write')
  async retryOnlineRefund(@CurrentActor() actor: Actor, @IdParam() id: string, @IdParam('refundId') refundId: string) {
    await this.refunds.retryRefund(actor, id, refundId);
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('refunds/:refundId/settle', 'Record a refund as paid out elsewhere', 'website:write', SALE_TAGS)
  async settleOnlineRefund(@CurrentActor() actor: Actor, @IdParam() id: string, @IdParam('refundId') refundId: string) {
    await this.refunds.settleRefundManually(actor, id, refundId);
    return this.queue.getOrder(actor, id);
  }

  @OrderAction('dismiss-warning', 'Dismiss the payment warning of a web order', 'website:write')
  async dismissPaymentWarning(@CurrentActor() actor: Actor, @IdParam() id: string) {
    await this.fulfilment.dismissPaymentWarning(actor, id);
    return this.queue.getOrder(actor, id);
  }
}
