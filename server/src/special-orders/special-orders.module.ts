import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {LiveUpdatesModule} from '../live-updates/live-updates.module.js';
import {SpecialOrder} from './special-order.entity.js';
import {SpecialOrdersService} from './special-orders.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([SpecialOrder]), LiveUpdatesModule],
  providers: [SpecialOrdersService],
  exports: [SpecialOrdersService],
})
export class SpecialOrdersModule {}
