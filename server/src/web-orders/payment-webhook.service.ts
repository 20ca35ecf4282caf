import {Inject, Injectable, NotFoundException} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {PAYMENT_GATEWAY, type PaymentGateway} from '../payment-gateway/payment-gateway.js';
import {OnlinePayment} from './online-payment.entity.js';
import {OnlinePaymentsService} from './online-payments.service.js';
import {OnlineRefund} from './online-refund.entity.js';
import {OnlineRefundsService} from './online-refunds.service.js';

@Injectable()
export class PaymentWebhookService {
  constructor(
    @Inject(PAYMENT_GATEWAY) private readonly gateway: PaymentGateway | null,
    private readonly dataSource: DataSource,
    private readonly payments: OnlinePaymentsService,
    private readonly refunds: OnlineRefundsService,
  ) {}

  /** Acknowledges an event about an unknown id without action: the gateway may serve other systems too. */
  async processWebhook(body: Buffer, headers: Record<string, unknown>): Promise<void> {
    if (!this.gateway) throw new NotFoundException('PAYMENT_GATEWAY_URL is not set');
    const {manager} = this.dataSource;
    const event = this.gateway.parseWebhook(body, headers);
    if (event?.subject === 'payment') {
      const attempt = await manager.findOneBy(OnlinePayment, {id: event.id});
      if (attempt) await this.payments.reconcilePayment(attempt);
    } else if (event?.subject === 'refund') {
      const refund = await manager.findOneBy(OnlineRefund, {gatewayRefundId: event.id});
      if (refund) await this.refunds.reconcileRefund(refund);
    }
  }
}
