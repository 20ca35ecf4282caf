import {Body, Controller, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {paymentSchema, settlePaymentSchema, type SettlePaymentBody} from './payments.schemas.js';
import {PaymentsService} from './payments.service.js';

@Controller('payments')
export class PaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Post(':id/settlement')
  @Endpoint({
    summary: "Report the reader's outcome for a pending card payment or refund",
    access: 'sales:write',
    response: paymentSchema,
    tags: ['Sales', 'Titles', 'Returns', 'Customers'],
  })
  settlePayment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: settlePaymentSchema}) body: SettlePaymentBody,
  ) {
    return this.payments.settleReaderPayment(actor.shop.id, id, body);
  }
}
