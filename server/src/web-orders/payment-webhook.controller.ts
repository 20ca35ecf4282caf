import {Controller, Headers, HttpCode, Post, RawBody} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import {Access} from '../common/endpoint.decorator.js';
import {PaymentWebhookService} from './payment-webhook.service.js';

@ApiExcludeController()
@Access('public')
@Controller('payment-gateway/webhook')
export class PaymentWebhookController {
  constructor(private readonly webhooks: PaymentWebhookService) {}

  @Post()
  @HttpCode(204)
  receiveWebhook(@RawBody() body: Buffer | undefined, @Headers() headers: Record<string, unknown>) {
    return this.webhooks.processWebhook(body ?? Buffer.alloc(0), headers);
  }
}
