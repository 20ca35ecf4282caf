import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {
  createCustomerSchema,
  customerCountsSchema,
  customerPageSchema,
  customerSchema,
  listCustomersSchema,
  updateCustomerSchema,
  type CreateCustomerBody,
  type ListCustomersQuery,
  type UpdateCustomerBody,
} from './customers.schemas.js';
import {CustomersService} from './customers.service.js';

@Controller('customers')
export class CustomersController {
  constructor(private readonly customers: CustomersService) {}

  @Get()
  @Endpoint({
    summary: 'List or search customers',
    access: 'shop:read',
    response: customerPageSchema,
    tags: ['Customers'],
  })
  listCustomers(@CurrentActor() actor: Actor, @Query({schema: listCustomersSchema}) query: ListCustomersQuery) {
    return this.customers.listCustomers(actor, query);
  }

  @Get('counts')
  @Endpoint({
    summary: 'Count the customers under each filter',
    access: 'shop:read',
    response: customerCountsSchema,
    tags: ['Customers'],
  })
  countCustomers(@CurrentActor() actor: Actor) {
    return this.customers.countCustomers(actor);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a customer', access: 'shop:read', response: customerSchema, tags: ['Customers']})
  getCustomer(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.customers.getCustomer(actor, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: 'Create a customer with their opening balance',
    access: 'customers:write',
    response: customerSchema,
    tags: ['Customers'],
    status: 201,
  })
  createCustomer(@CurrentActor() actor: Actor, @Body({schema: createCustomerSchema}) body: CreateCustomerBody) {
    return this.customers.createCustomer(actor, body);
  }

  @Patch(':id')
  @Endpoint({summary: 'Change a customer', access: 'customers:write', response: customerSchema, tags: ['Customers']})
  updateCustomer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: updateCustomerSchema}) body: UpdateCustomerBody,
  ) {
    return this.customers.updateCustomer(actor, id, body);
  }

  @Post(':id/erase')
  @Endpoint({
    summary: "Erase a customer's personal details and keep their figures",
    access: 'customers:erase',
    response: customerSchema,
    tags: ['Customers', 'Sales', 'SpecialOrders', 'WebOrders', 'ParkedBaskets'],
  })
  eraseCustomer(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.customers.eraseCustomer(actor, id);
  }
}
