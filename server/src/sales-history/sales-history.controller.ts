import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {emptySchema} from '../common/schemas.js';
import {ReceiptMailService} from './receipt-mail.service.js';
import {
  emailReceiptSchema,
  listSalesQuerySchema,
  saleDetailsSchema,
  saleSummaryPageSchema,
  type EmailReceiptBody,
  type ListSalesQuery,
} from './sales-history.schemas.js';
import {SalesHistoryService} from './sales-history.service.js';

@Controller()
export class SalesHistoryController {
  constructor(
    private readonly history: SalesHistoryService,
    private readonly receiptMail: ReceiptMailService,
  ) {}

  @Get('sales')
  @Endpoint({
    summary: 'Find sales by receipt, title, customer or date, newest first',
    access: 'shop:read',
    response: saleSummaryPageSchema,
    tags: ['Sales'],
  })
  listSales(@CurrentActor() actor: Actor, @Query({schema: listSalesQuerySchema}) query: ListSalesQuery) {
    return this.history.listSales(actor, query);
  }

  @Get('sales/:id/details')
  @Endpoint({
    summary: 'Get a sale with its returns and refundable payments',
    access: 'shop:read',
    response: saleDetailsSchema,
    tags: ['Sales', 'Returns'],
  })
  getSaleDetails(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.history.getSaleDetails(actor, id);
  }

  @Post('receipt-emails')
  @Endpoint({summary: "E-mail a sale's receipt", access: 'sales:write', response: emptySchema, status: 202})
  async emailReceipt(@CurrentActor() actor: Actor, @Body({schema: emailReceiptSchema}) body: EmailReceiptBody) {
    await this.receiptMail.emailReceipt(actor, body);
    return {};
  }
}
