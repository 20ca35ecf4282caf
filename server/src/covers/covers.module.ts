import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {StockModule} from '../stock/stock.module.js';
import {Cover} from './cover.entity.js';
import {CoversController} from './covers.controller.js';
import {CoversService} from './covers.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Cover]), StockModule],
  controllers: [CoversController],
  providers: [CoversService],
})
export class CoversModule {}
