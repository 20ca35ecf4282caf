import {Body, Controller, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {paymentSchema} from '../payments/payments.schemas.js';
import {payOutCreditSchema, type PayOutCreditBody} from './account-payments.schemas.js';
import {AccountPaymentsService} from './account-payments.service.js';

@Controller('customers/:id/payouts')
export class CreditPayoutsController {
  constructor(private readonly accountPayments: AccountPaymentsService) {}

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: "Pay out part or all of a customer's credit balance, once per clientId",
    access: 'customers:credit',
    response: paymentSchema,
    tags: ['Customers', 'CashUps', 'Reports'],
    status: 201,
  })
  payOutCredit(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: payOutCreditSchema}) body: PayOutCreditBody,
  ) {
    return this.accountPayments.payOutCredit(actor, id, body);
  }
}
