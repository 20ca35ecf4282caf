import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {ShopCounter} from './shop-counter.entity.js';
import {Shop} from './shop.entity.js';
import {ShopsController} from './shops.controller.js';
import {ShopsService} from './shops.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Shop, ShopCounter])],
  controllers: [ShopsController],
  providers: [ShopsService],
})
export class ShopsModule {}
