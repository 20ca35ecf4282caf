import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {Payment} from '../payments/payment.entity.js';
import {StockModule} from '../stock/stock.module.js';
import {SaleLine} from './sale-line.entity.js';
import {Sale} from './sale.entity.js';
import {SalesController} from './sales.controller.js';
import {SalesService} from './sales.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Sale, SaleLine, Payment]), StockModule],
  controllers: [SalesController],
  providers: [SalesService],
  exports: [SalesService],
})
export class SalesModule {}
