import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {AccountEntry} from './account-entry.entity.js';
import {AccountLedgerService} from './account-ledger.service.js';
import {Customer} from './customer.entity.js';
import {CustomersController} from './customers.controller.js';
import {CustomersService} from './customers.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Customer, AccountEntry])],
  controllers: [CustomersController],
  providers: [AccountLedgerService, CustomersService],
  exports: [AccountLedgerService, CustomersService],
})
export class CustomersModule {}
