import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {
  cashUpPageSchema,
  cashUpSchema,
  closeCashUpSchema,
  createCashMovementSchema,
  listCashUpsQuerySchema,
  openCashUpSchema,
  type CloseCashUpBody,
  type CreateCashMovementBody,
  type ListCashUpsQuery,
  type OpenCashUpBody,
} from './cash-ups.schemas.js';
import {CashUpsService} from './cash-ups.service.js';

@Controller('cash-ups')
export class CashUpsController {
  constructor(private readonly cashUps: CashUpsService) {}

  @Get()
  @Endpoint({
    summary: 'List cash-ups, newest first',
    access: 'cashUps:write',
    response: cashUpPageSchema,
    tags: ['CashUps', 'Sales', 'Customers'],
  })
  listCashUps(@CurrentActor() actor: Actor, @Query({schema: listCashUpsQuerySchema}) query: ListCashUpsQuery) {
    return this.cashUps.listCashUps(actor, query);
  }

  @Get(':id')
  @Endpoint({
    summary: 'Get a cash-up',
    access: 'cashUps:write',
    response: cashUpSchema,
    tags: ['CashUps', 'Sales', 'Customers'],
  })
  getCashUp(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.cashUps.getCashUp(actor, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: "Open a till's cash-up with its float",
    access: 'cashUps:write',
    response: cashUpSchema,
    tags: ['CashUps'],
    status: 201,
  })
  openCashUp(@CurrentActor() actor: Actor, @Body({schema: openCashUpSchema}) body: OpenCashUpBody) {
    return this.cashUps.openCashUp(actor, body);
  }

  @Post(':id/movements')
  @RejectChangedRepeat()
  @Endpoint({
    summary: 'Pay cash in or out',
    access: 'cashUps:write',
    response: cashUpSchema,
    tags: ['CashUps'],
    status: 201,
  })
  createCashMovement(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: createCashMovementSchema}) body: CreateCashMovementBody,
  ) {
    return this.cashUps.createCashMovement(actor, id, body);
  }

  @Post(':id/close')
  @Endpoint({
    summary: 'Close a cash-up with the counted cash',
    access: 'cashUps:write',
    response: cashUpSchema,
    tags: ['CashUps'],
  })
  closeCashUp(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: closeCashUpSchema}) body: CloseCashUpBody,
  ) {
    return this.cashUps.closeCashUp(actor, id, body);
  }
}
