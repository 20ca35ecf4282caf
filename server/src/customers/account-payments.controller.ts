import {Body, Controller, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {paymentSchema} from '../payments/payments.schemas.js';
import {
  recordAccountPaymentSchema,
  reverseAccountPaymentSchema,
  type RecordAccountPaymentBody,
  type ReverseAccountPaymentBody,
} from './account-payments.schemas.js';
import {AccountPaymentsService} from './account-payments.service.js';

@Controller('customers/:id/payments')
export class AccountPaymentsController {
  constructor(private readonly accountPayments: AccountPaymentsService) {}

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: "Record a payment towards a customer's balance, once per clientId. A card payment starts as pending",
    access: 'customers:write',
    response: paymentSchema,
    tags: ['Customers', 'CashUps', 'Reports'],
    status: 201,
  })
  recordAccountPayment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: recordAccountPaymentSchema}) body: RecordAccountPaymentBody,
  ) {
    return this.accountPayments.recordPayment(actor, id, body);
  }

  @Post(':paymentId/reversal')
  @Endpoint({
    summary: 'Give an account payment back, once per clientId. A card refund starts as pending',
    access: 'customers:credit',
    response: paymentSchema,
    tags: ['Customers', 'CashUps', 'Reports'],
    status: 201,
  })
  reverseAccountPayment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @IdParam('paymentId') paymentId: string,
    @Body({schema: reverseAccountPaymentSchema}) body: ReverseAccountPaymentBody,
  ) {
    return this.accountPayments.reversePayment(actor, id, paymentId, body);
  }
}
