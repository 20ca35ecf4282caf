import {Module} from '@nestjs/common';
import {MailModule} from '../mail/mail.module.js';
import {RateLimitsModule} from '../rate-limits/rate-limits.module.js';
import {SalesModule} from '../sales/sales.module.js';
import {ReceiptMailService} from './receipt-mail.service.js';
import {SaleSearchService} from './sale-search.service.js';
import {SalesHistoryController} from './sales-history.controller.js';
import {SalesHistoryService} from './sales-history.service.js';

@Module({
  imports: [MailModule, RateLimitsModule, SalesModule],
  controllers: [SalesHistoryController],
  providers: [ReceiptMailService, SaleSearchService, SalesHistoryService],
})
export class SalesHistoryModule {}
