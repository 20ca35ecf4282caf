import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PaymentsModule} from '../payments/payments.module.js';
import {AccountEntry} from './account-entry.entity.js';
import {AccountLedgerService} from './account-ledger.service.js';
import {AccountPaymentsController} from './account-payments.controller.js';
import {AccountPaymentsService} from './account-payments.service.js';
import {Customer} from './customer.entity.js';
import {CreditPayoutsController} from './credit-payouts.controller.js';
import {CustomersController} from './customers.controller.js';
import {CustomersService} from './customers.service.js';
import {StatementsController} from './statements.controller.js';
import {StatementsService} from './statements.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Customer, AccountEntry]), PaymentsModule],
  controllers: [AccountPaymentsController, CreditPayoutsController, CustomersController, StatementsController],
  providers: [AccountLedgerService, AccountPaymentsService, CustomersService, StatementsService],
  exports: [AccountLedgerService, CustomersService],
})
export class CustomersModule {}
