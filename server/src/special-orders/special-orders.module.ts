import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {LiveUpdatesModule} from '../live-updates/live-updates.module.js';
import {MailModule} from '../mail/mail.module.js';
import {StockModule} from '../stock/stock.module.js';
import {SpecialOrderStockService} from './special-order-stock.service.js';
import {SpecialOrder} from './special-order.entity.js';
import {SpecialOrdersController} from './special-orders.controller.js';
import {SpecialOrdersService} from './special-orders.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([SpecialOrder]), LiveUpdatesModule, MailModule, StockModule],
  controllers: [SpecialOrdersController],
  providers: [SpecialOrdersService, SpecialOrderStockService],
  exports: [SpecialOrdersService, SpecialOrderStockService],
})
export class SpecialOrdersModule {}
