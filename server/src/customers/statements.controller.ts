import {Controller, Get, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {dateRangeSchema, type DateRange} from '../common/local-dates.js';
import {pageQuerySchema, type PageQuery} from '../common/pagination.js';
import {accountEntryPageSchema, statementSchema} from './statements.schemas.js';
import {StatementsService} from './statements.service.js';

@Controller('customers/:id')
export class StatementsController {
  constructor(private readonly statements: StatementsService) {}

  @Get('entries')
  @Endpoint({
    summary: "List a customer's account entries, newest first",
    access: 'shop:read',
    response: accountEntryPageSchema,
    tags: ['Customers'],
  })
  listAccountEntries(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({schema: pageQuerySchema}) query: PageQuery,
  ) {
    return this.statements.listEntries(actor, id, query);
  }

  @Get('statement')
  @Endpoint({
    summary: "Get a customer's statement for a period",
    access: 'shop:read',
    response: statementSchema,
    tags: ['Customers'],
  })
  getStatement(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({schema: dateRangeSchema}) query: DateRange,
  ) {
    return this.statements.getStatement(actor, id, query);
  }
}
