import {Module} from '@nestjs/common';
import {ReportsController} from './reports.controller.js';
import {SalesReportsService} from './sales-reports.service.js';
import {StockReportsService} from './stock-reports.service.js';

@Module({controllers: [ReportsController], providers: [SalesReportsService, StockReportsService]})
export class ReportsModule {}
