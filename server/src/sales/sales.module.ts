import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CustomersModule} from '../customers/customers.module.js';
import {PaymentsModule} from '../payments/payments.module.js';
import {StaffModule} from '../staff/staff.module.js';
import {StockModule} from '../stock/stock.module.js';
import {ReservationsService} from './reservations.service.js';
import {SaleLine} from './sale-line.entity.js';
import {SalePaymentsService} from './sale-payments.service.js';
import {SalePostingService} from './sale-posting.service.js';
import {SaleVoidsController} from './sale-voids.controller.js';
import {SaleVoidsService} from './sale-voids.service.js';
import {Sale} from './sale.entity.js';
import {SalesController} from './sales.controller.js';
import {SalesService} from './sales.service.js';
import {WebOrderSalesService} from './web-order-sales.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Sale, SaleLine]), CustomersModule, PaymentsModule, StaffModule, StockModule],
  controllers: [SalesController, SaleVoidsController],
  providers: [
    ReservationsService,
    SalePaymentsService,
    SalePostingService,
    SalesService,
    SaleVoidsService,
    WebOrderSalesService,
  ],
  exports: [ReservationsService, SalesService, WebOrderSalesService],
})
export class SalesModule {}
