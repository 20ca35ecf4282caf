import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CustomersModule} from '../customers/customers.module.js';
import {LiveUpdatesModule} from '../live-updates/live-updates.module.js';
import {MailModule} from '../mail/mail.module.js';
import {SalesModule} from '../sales/sales.module.js';
import {StockModule} from '../stock/stock.module.js';
import {SpecialOrderHandlers} from './special-order-handlers.js';
import {SpecialOrderStockService} from './special-order-stock.service.js';
import {SpecialOrder} from './special-order.entity.js';
import {SpecialOrdersController} from './special-orders.controller.js';
import {SpecialOrdersService} from './special-orders.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([SpecialOrder]),
    CustomersModule,
    LiveUpdatesModule,
    MailModule,
    SalesModule,
    StockModule,
  ],
  controllers: [SpecialOrdersController],
  providers: [SpecialOrderHandlers, SpecialOrdersService, SpecialOrderStockService],
  exports: [SpecialOrdersService, SpecialOrderStockService],
})
export class SpecialOrdersModule {}
