import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {MovementsService} from './movements.service.js';
import {StockMovement} from './stock-movement.entity.js';
import {StockController} from './stock.controller.js';
import {StockService} from './stock.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([StockMovement])],
  controllers: [StockController],
  providers: [StockService, MovementsService],
  exports: [StockService],
})
export class StockModule {}
