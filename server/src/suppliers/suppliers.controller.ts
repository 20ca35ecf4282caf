import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {
  createSupplierSchema,
  listSuppliersSchema,
  supplierPageSchema,
  supplierSchema,
  updateSupplierSchema,
  type CreateSupplierBody,
  type ListSuppliersQuery,
  type UpdateSupplierBody,
} from './suppliers.schemas.js';
import {SuppliersService} from './suppliers.service.js';

@Controller('suppliers')
export class SuppliersController {
  constructor(private readonly suppliers: SuppliersService) {}

  @Get()
  @Endpoint({summary: 'List suppliers by name', access: 'shop:read', response: supplierPageSchema, tags: ['Suppliers']})
  listSuppliers(@CurrentActor() actor: Actor, @Query({schema: listSuppliersSchema}) query: ListSuppliersQuery) {
    return this.suppliers.listSuppliers(actor, query);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a supplier', access: 'shop:read', response: supplierSchema, tags: ['Suppliers']})
  getSupplier(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.suppliers.getSupplier(actor, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: 'Create a supplier',
    access: 'suppliers:write',
    response: supplierSchema,
    tags: ['Suppliers'],
    status: 201,
  })
  createSupplier(@CurrentActor() actor: Actor, @Body({schema: createSupplierSchema}) body: CreateSupplierBody) {
    return this.suppliers.createSupplier(actor, body);
  }

  @Patch(':id')
  @Endpoint({
    summary: 'Change a supplier',
    access: 'suppliers:write',
    response: supplierSchema,
    tags: ['Suppliers', 'PurchaseOrders', 'SupplierReturns'],
  })
  updateSupplier(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: updateSupplierSchema}) body: UpdateSupplierBody,
  ) {
    return this.suppliers.updateSupplier(actor, id, body);
  }
}
