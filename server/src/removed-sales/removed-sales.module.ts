import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {RemovedSale} from './removed-sale.entity.js';
import {RemovedSalesController} from './removed-sales.controller.js';
import {RemovedSalesService} from './removed-sales.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([RemovedSale])],
  controllers: [RemovedSalesController],
  providers: [RemovedSalesService],
})
export class RemovedSalesModule {}
