import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CashMovement} from './cash-movement.entity.js';
import {CashUp} from './cash-up.entity.js';

@Module({imports: [TypeOrmModule.forFeature([CashUp, CashMovement])]})
export class CashUpsModule {}
