import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {ReturnRefundsService} from './return-refunds.service.js';
import {
  createReturnSchema,
  listReturnsQuerySchema,
  refundReturnSchema,
  returnPageSchema,
  returnSchema,
  type CreateReturnBody,
  type ListReturnsQuery,
  type RefundReturnBody,
} from './returns.schemas.js';
import {ReturnsService} from './returns.service.js';

@Controller('returns')
export class ReturnsController {
  constructor(
    private readonly returns: ReturnsService,
    private readonly refunds: ReturnRefundsService,
  ) {}

  @Get()
  @Endpoint({summary: 'List returns, newest first', access: 'shop:read', response: returnPageSchema, tags: ['Returns']})
  listReturns(@CurrentActor() actor: Actor, @Query({schema: listReturnsQuerySchema}) query: ListReturnsQuery) {
    return this.returns.listReturns(actor, query);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a return', access: 'shop:read', response: returnSchema, tags: ['Returns']})
  getReturn(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.returns.getReturn(actor, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: 'Take items back and record their refund, once per clientId',
    access: 'returns:write',
    response: returnSchema,
    tags: ['Returns', 'Sales', 'Titles', 'Customers', 'Reports'],
    status: 201,
  })
  createReturn(@CurrentActor() actor: Actor, @Body({schema: createReturnSchema}) body: CreateReturnBody) {
    return this.returns.createReturn(actor, body);
  }

  @Post(':id/refunds')
  @Endpoint({
    summary: 'Refund what a failed card refund has left due, once per clientId',
    access: 'returns:write',
    response: returnSchema,
    tags: ['Returns', 'Sales', 'Customers', 'Reports'],
    status: 201,
  })
  refundReturn(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: refundReturnSchema}) body: RefundReturnBody,
  ) {
    return this.refunds.refundReturn(actor, id, body);
  }
}
