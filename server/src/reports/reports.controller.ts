import {Controller, Get, Query} from '@nestjs/common';
import type {z} from 'zod';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {dateRangeSchema, type DateRange} from '../common/local-dates.js';
import {
  marginReportSchema,
  salesSummarySchema,
  slowStockPageSchema,
  slowStockQuerySchema,
  stockValueReportSchema,
  takingsReportSchema,
  taxReportSchema,
  titleSalesPageSchema,
  titleSalesQuerySchema,
  type SlowStockQuery,
  type TitleSalesQuery,
} from './reports.schemas.js';
import {SalesReportsService} from './sales-reports.service.js';
import {StockReportsService} from './stock-reports.service.js';

/** Reports do not follow the `Sales` tag: a year's aggregation must not run again after every sale. */
function ReportEndpoint(summary: string, response: z.ZodType): MethodDecorator {
  return Endpoint({summary, response, access: 'reports:read', tags: ['Reports']});
}

@Controller('reports')
export class ReportsController {
  constructor(
    private readonly salesReports: SalesReportsService,
    private readonly stockReports: StockReportsService,
  ) {}

  @Get('takings')
  @ReportEndpoint('Get daily takings by tender, net of refunds', takingsReportSchema)
  getTakingsReport(@CurrentActor() {shop}: Actor, @Query({schema: dateRangeSchema}) range: DateRange) {
    return this.salesReports.getTakings(shop, range);
  }

  @Get('summary')
  @ReportEndpoint('Count and total the sales and returns', salesSummarySchema)
  getSalesSummary(@CurrentActor() {shop}: Actor, @Query({schema: dateRangeSchema}) range: DateRange) {
    return this.salesReports.getSummary(shop, range);
  }

  @Get('titles')
  @ReportEndpoint('List titles by copies sold', titleSalesPageSchema)
  listTitleSales(@CurrentActor() {shop}: Actor, @Query({schema: titleSalesQuerySchema}) query: TitleSalesQuery) {
    return this.salesReports.listTitleSales(shop, query);
  }

  @Get('tax')
  @ReportEndpoint('Get sales and tax by rate, net of returns', taxReportSchema)
  async getTaxReport(@CurrentActor() {shop}: Actor, @Query({schema: dateRangeSchema}) range: DateRange) {
    return {items: await this.salesReports.getTax(shop, range)};
  }

  @Get('margin')
  @ReportEndpoint('Get daily revenue without tax, and its cost', marginReportSchema)
  async getMarginReport(@CurrentActor() {shop}: Actor, @Query({schema: dateRangeSchema}) range: DateRange) {
    return {items: await this.salesReports.getMargin(shop, range)};
  }

  @Get('stock-value')
  @ReportEndpoint('Get the value of the stock by location', stockValueReportSchema)
  async getStockValueReport(@CurrentActor() {shop}: Actor) {
    return {items: await this.stockReports.getStockValue(shop)};
  }

  @Get('slow-stock')
  @ReportEndpoint('List the stock that has not moved since a date', slowStockPageSchema)
  listSlowStock(@CurrentActor() {shop}: Actor, @Query({schema: slowStockQuerySchema}) query: SlowStockQuery) {
    return this.stockReports.listSlowStock(shop, query);
  }
}
