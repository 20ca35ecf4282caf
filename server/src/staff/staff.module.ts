import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {AuthModule} from '../auth/auth.module.js';
import {LiveUpdatesModule} from '../live-updates/live-updates.module.js';
import {ApprovalsService} from './approvals.service.js';
import {PinsService} from './pins.service.js';
import {StaffPin} from './staff-pin.entity.js';
import {StaffSwitchController} from './staff-switch.controller.js';
import {StaffController} from './staff.controller.js';
import {Staff} from './staff.entity.js';
import {StaffService} from './staff.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Staff, StaffPin]), AuthModule, LiveUpdatesModule],
  controllers: [StaffController, StaffSwitchController],
  providers: [ApprovalsService, PinsService, StaffService],
  exports: [ApprovalsService],
})
export class StaffModule {}
