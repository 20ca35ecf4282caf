import {Body, Controller, Get, Patch, Post, Put, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {pageQuerySchema, type PageQuery} from '../common/pagination.js';
import {emptySchema} from '../common/schemas.js';
import {
  createStaffSchema,
  setPinSchema,
  staffPageSchema,
  staffSchema,
  updateStaffSchema,
  type CreateStaffBody,
  type SetPinBody,
  type UpdateStaffBody,
} from './staff.schemas.js';
import {StaffService} from './staff.service.js';

@Controller('staff')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  @Endpoint({summary: 'List staff by name', access: 'shop:read', response: staffPageSchema, tags: ['Staff']})
  listStaff(@CurrentActor() actor: Actor, @Query({schema: pageQuerySchema}) query: PageQuery) {
    return this.staff.listStaff(actor, query);
  }

  @Post()
  @Endpoint({summary: 'Add a staff member', access: 'staff:write', response: staffSchema, tags: ['Staff'], status: 201})
  createStaff(@CurrentActor() actor: Actor, @Body({schema: createStaffSchema}) body: CreateStaffBody) {
    return this.staff.createStaff(actor, body);
  }

  @Patch(':id')
  @Endpoint({
    summary: 'Rename, deactivate or reactivate a staff member, or change their role',
    access: 'staff:write',
    response: staffSchema,
    tags: ['Staff'],
  })
  updateStaff(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: updateStaffSchema}) body: UpdateStaffBody,
  ) {
    return this.staff.updateStaff(actor, id, body);
  }

  @Put(':id/pin')
  @Endpoint({
    summary: 'Set your own PIN, or that of someone you manage',
    access: 'shop:read',
    response: emptySchema,
    tags: ['Staff'],
  })
  async setStaffPin(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: setPinSchema}) body: SetPinBody,
  ) {
    await this.staff.setPin(actor, id, body.pin);
    return {};
  }
}
