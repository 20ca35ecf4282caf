import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {StockModule} from '../stock/stock.module.js';
import {CountingService} from './counting.service.js';
import {PostingService} from './posting.service.js';
import {ReviewService} from './review.service.js';
import {StocktakeCount} from './stocktake-count.entity.js';
import {StocktakeLine} from './stocktake-line.entity.js';
import {Stocktake} from './stocktake.entity.js';
import {StocktakesController} from './stocktakes.controller.js';
import {StocktakesService} from './stocktakes.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Stocktake, StocktakeCount, StocktakeLine]), StockModule],
  controllers: [StocktakesController],
  providers: [StocktakesService, CountingService, ReviewService, PostingService],
})
export class StocktakesModule {}
