import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CustomersModule} from '../customers/customers.module.js';
import {ParkedBasket} from './parked-basket.entity.js';
import {ParkedBasketsController} from './parked-baskets.controller.js';
import {ParkedBasketsService} from './parked-baskets.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([ParkedBasket]), CustomersModule],
  controllers: [ParkedBasketsController],
  providers: [ParkedBasketsService],
})
export class ParkedBasketsModule {}
