import {Body, Controller, Get, Post, Put, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import type {ResourceTag} from '../domain/live-updates.js';
import {
  createSupplierReturnSchema,
  listSupplierReturnsSchema,
  shipSupplierReturnSchema,
  supplierCreditSchema,
  supplierReturnDraftSchema,
  supplierReturnPageSchema,
  supplierReturnSchema,
  type CreateSupplierReturnBody,
  type ListSupplierReturnsQuery,
  type ShipSupplierReturnBody,
  type SupplierCreditBody,
  type SupplierReturnDraft,
} from './supplier-returns.schemas.js';
import {SupplierReturnsService} from './supplier-returns.service.js';

const TAGS: ResourceTag[] = ['SupplierReturns'];
const RETURN_ENDPOINT = {access: 'ordering:write', response: supplierReturnSchema, tags: TAGS} as const;

@Controller('supplier-returns')
export class SupplierReturnsController {
  constructor(private readonly returns: SupplierReturnsService) {}

  @Get()
  @Endpoint({...RETURN_ENDPOINT, summary: 'List supplier returns, newest first', response: supplierReturnPageSchema})
  listSupplierReturns(
    @CurrentActor() actor: Actor,
    @Query({schema: listSupplierReturnsSchema}) query: ListSupplierReturnsQuery,
  ) {
    return this.returns.listReturns(actor, query);
  }

  @Get(':id')
  @Endpoint({...RETURN_ENDPOINT, summary: 'Get a supplier return with its lines'})
  getSupplierReturn(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.returns.getReturn(actor, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({...RETURN_ENDPOINT, summary: 'Create a draft supplier return', status: 201})
  createSupplierReturn(
    @CurrentActor() actor: Actor,
    @Body({schema: createSupplierReturnSchema}) body: CreateSupplierReturnBody,
  ) {
    return this.returns.createReturn(actor, body);
  }

  @Put(':id')
  @Endpoint({...RETURN_ENDPOINT, summary: 'Replace a draft supplier return'})
  replaceSupplierReturn(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: supplierReturnDraftSchema}) body: SupplierReturnDraft,
  ) {
    return this.returns.replaceDraft(actor, id, body);
  }

  @Post(':id/ship')
  @Endpoint({...RETURN_ENDPOINT, summary: "Take a return's copies out of stock", tags: [...TAGS, 'Titles']})
  shipSupplierReturn(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: shipSupplierReturnSchema}) body: ShipSupplierReturnBody,
  ) {
    return this.returns.shipReturn(actor, id, body);
  }

  @Put(':id/credit')
  @Endpoint({...RETURN_ENDPOINT, summary: 'Record the credit received so far'})
  recordSupplierCredit(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: supplierCreditSchema}) body: SupplierCreditBody,
  ) {
    return this.returns.recordCredit(actor, id, body);
  }

  @Post(':id/cancel')
  @Endpoint({...RETURN_ENDPOINT, summary: 'Cancel a draft supplier return'})
  cancelSupplierReturn(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.returns.cancelReturn(actor, id);
  }
}
