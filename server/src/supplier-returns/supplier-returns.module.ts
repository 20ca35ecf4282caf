import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {StockModule} from '../stock/stock.module.js';
import {SupplierReturnLine} from './supplier-return-line.entity.js';
import {SupplierReturn} from './supplier-return.entity.js';
import {SupplierReturnsController} from './supplier-returns.controller.js';
import {SupplierReturnsService} from './supplier-returns.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([SupplierReturn, SupplierReturnLine]), StockModule],
  controllers: [SupplierReturnsController],
  providers: [SupplierReturnsService],
})
export class SupplierReturnsModule {}
