import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CustomersModule} from '../customers/customers.module.js';
import {LiveUpdatesModule} from '../live-updates/live-updates.module.js';
import {MailModule} from '../mail/mail.module.js';
import {OutboxModule} from '../outbox/outbox.module.js';
import {PaymentGatewayModule} from '../payment-gateway/payment-gateway.module.js';
import {PaymentsModule} from '../payments/payments.module.js';
import {SalesModule} from '../sales/sales.module.js';
import {StockModule} from '../stock/stock.module.js';
import {CheckoutService} from './checkout.service.js';
import {FulfilmentService} from './fulfilment.service.js';
import {OnlinePayment} from './online-payment.entity.js';
import {OnlinePaymentsService} from './online-payments.service.js';
import {OnlineRefund} from './online-refund.entity.js';
import {OnlineRefundsService} from './online-refunds.service.js';
import {PaymentWebhookController} from './payment-webhook.controller.js';
import {PaymentWebhookService} from './payment-webhook.service.js';
import {WebOrderHandlers} from './web-order-handlers.js';
import {WebOrderJobsService} from './web-order-jobs.service.js';
import {WebOrderLine} from './web-order-line.entity.js';
import {WebOrderMailService} from './web-order-mail.service.js';
import {WebOrderQueueService} from './web-order-queue.service.js';
import {WebOrderTransitionsService} from './web-order-transitions.service.js';
import {WebOrder} from './web-order.entity.js';
import {WebOrdersController} from './web-orders.controller.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([WebOrder, WebOrderLine, OnlinePayment, OnlineRefund]),
    CustomersModule,
    LiveUpdatesModule,
    MailModule,
    OutboxModule,
    PaymentGatewayModule,
    PaymentsModule,
    SalesModule,
    StockModule,
  ],
  controllers: [WebOrdersController, PaymentWebhookController],
  providers: [
    CheckoutService,
    FulfilmentService,
    OnlinePaymentsService,
    OnlineRefundsService,
    PaymentWebhookService,
    WebOrderHandlers,
    WebOrderJobsService,
    WebOrderMailService,
    WebOrderQueueService,
    WebOrderTransitionsService,
  ],
  exports: [CheckoutService, OnlinePaymentsService],
})
export class WebOrdersModule {}
