import {Controller, Get, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {CsvEndpoint} from './csv-stream.js';
import {exportPeriodSchema, type ExportPeriod} from './exports.schemas.js';
import {ExportsService} from './exports.service.js';

@Controller('exports')
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Get('titles')
  @CsvEndpoint({summary: 'Export every title', access: 'data:export'})
  exportTitles(@CurrentActor() actor: Actor) {
    return this.exports.exportTitles(actor.shop);
  }

  @Get('customers')
  @CsvEndpoint({summary: 'Export every customer', access: 'data:export'})
  exportCustomers(@CurrentActor() actor: Actor) {
    return this.exports.exportCustomers(actor.shop);
  }

  @Get('sales')
  @CsvEndpoint({summary: 'Export the lines of paid and voided sales', access: 'data:export'})
  exportSales(@CurrentActor() actor: Actor, @Query({schema: exportPeriodSchema}) period: ExportPeriod) {
    return this.exports.exportSales(actor.shop, period);
  }

  @Get('movements')
  @CsvEndpoint({summary: 'Export stock movements', access: 'data:export'})
  exportMovements(@CurrentActor() actor: Actor, @Query({schema: exportPeriodSchema}) period: ExportPeriod) {
    return this.exports.exportMovements(actor.shop, period);
  }
}
