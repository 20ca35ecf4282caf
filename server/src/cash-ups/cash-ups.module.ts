import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CashMovement} from './cash-movement.entity.js';
import {CashUp} from './cash-up.entity.js';
import {CashUpsController} from './cash-ups.controller.js';
import {CashUpsService} from './cash-ups.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([CashUp, CashMovement])],
  controllers: [CashUpsController],
  providers: [CashUpsService],
})
export class CashUpsModule {}
