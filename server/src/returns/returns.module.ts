import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CustomersModule} from '../customers/customers.module.js';
import {PaymentsModule} from '../payments/payments.module.js';
import {StaffModule} from '../staff/staff.module.js';
import {StockModule} from '../stock/stock.module.js';
import {ReturnLine} from './return-line.entity.js';
import {ReturnRefundsService} from './return-refunds.service.js';
import {Return} from './return.entity.js';
import {ReturnsController} from './returns.controller.js';
import {ReturnsService} from './returns.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Return, ReturnLine]), CustomersModule, PaymentsModule, StaffModule, StockModule],
  controllers: [ReturnsController],
  providers: [ReturnRefundsService, ReturnsService],
  exports: [ReturnRefundsService],
})
export class ReturnsModule {}
