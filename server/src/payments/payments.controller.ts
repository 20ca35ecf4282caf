import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {
  paymentPageSchema,
  paymentSchema,
  settlePaymentSchema,
  stalePaymentsQuerySchema,
  type SettlePaymentBody,
  type StalePaymentsQuery,
} from './payments.schemas.js';
import {PaymentsService} from './payments.service.js';

@Controller('payments')
export class PaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Get('stale')
  @Endpoint({
    summary: "List a till's card payments that have been pending for over five minutes",
    access: 'sales:write',
    response: paymentPageSchema,
  })
  listStalePayments(
    @CurrentActor() actor: Actor,
    @Query({schema: stalePaymentsQuerySchema}) query: StalePaymentsQuery,
  ) {
    return this.payments.listStalePayments(actor.shop.id, query);
  }

  @Post(':id/settlement')
  @Endpoint({
    summary: "Report the reader's outcome for a pending card payment or refund",
    access: 'sales:write',
    response: paymentSchema,
    tags: ['Sales', 'Titles', 'Returns', 'Customers', 'WebOrders', 'SpecialOrders'],
  })
  settlePayment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: settlePaymentSchema}) body: SettlePaymentBody,
  ) {
    return this.payments.settleReaderPayment(actor.shop.id, id, body);
  }
}
