import {Module} from '@nestjs/common';
import {MailModule} from '../mail/mail.module.js';
import {RateLimitsModule} from '../rate-limits/rate-limits.module.js';
import {ReturnsModule} from '../returns/returns.module.js';
import {ReceiptMailService} from './receipt-mail.service.js';
import {SaleSearchService} from './sale-search.service.js';
import {SalesHistoryController} from './sales-history.controller.js';
import {SalesHistoryService} from './sales-history.service.js';

@Module({
  imports: [MailModule, RateLimitsModule, ReturnsModule],
  controllers: [SalesHistoryController],
  providers: [ReceiptMailService, SaleSearchService, SalesHistoryService],
})
export class SalesHistoryModule {}
