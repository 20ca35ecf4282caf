import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {AccountEntry} from './account-entry.entity.js';
import {AccountLedgerService} from './account-ledger.service.js';
import {Customer} from './customer.entity.js';
import {CustomersController} from './customers.controller.js';
import {CustomersService} from './customers.service.js';
import {StatementsController} from './statements.controller.js';
import {StatementsService} from './statements.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Customer, AccountEntry])],
  controllers: [CustomersController, StatementsController],
  providers: [AccountLedgerService, CustomersService, StatementsService],
  exports: [AccountLedgerService, CustomersService],
})
export class CustomersModule {}
