import {Injectable} from '@nestjs/common';
import {DataSource, In} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {Session} from '../auth/session.entity.js';
import {ConflictError, ForbiddenError} from '../common/errors.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {loadRecord} from '../common/shop-records.js';
import {isConstraintViolation} from '../database/database-errors.js';
import type {Role} from '../domain/permissions.js';
import {canManageRole} from '../domain/staff.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {PinsService} from './pins.service.js';
import {StaffPin} from './staff-pin.entity.js';
import {Staff} from './staff.entity.js';
import type {CreateStaffBody, UpdateStaffBody} from './staff.schemas.js';

function assertCanManage({staff}: Actor, role: Role): void {
  if (!canManageRole(staff.role, role)) {
    const code = role === 'bookseller' ? 'NOT_PERMITTED' : 'OWNER_REQUIRED';
    throw new ForbiddenError(code, `role ${staff.role} cannot manage role ${role}`);
  }
}

@Injectable()
export class StaffService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly liveUpdates: LiveUpdatesGateway,
    private readonly pins: PinsService,
  ) {}

  async listStaff({shop}: Actor, query: PageQuery): Promise<Page<Staff & {hasPin: boolean}>> {
    const builder = this.dataSource.createQueryBuilder(Staff, 'staff').where({shopId: shop.id});
    const {items, nextCursor} = await loadPage(builder, query, {keys: ['name', 'id'], direction: 'ASC'});
    const pins = await this.dataSource.manager.find(StaffPin, {
      select: {staffId: true},
      where: {staffId: In(items.map(staff => staff.id))},
    });
    const idsWithPin = new Set(pins.map(pin => pin.staffId));
    return {items: items.map(staff => Object.assign(staff, {hasPin: idsWithPin.has(staff.id)})), nextCursor};
  }

  async createStaff(actor: Actor, body: CreateStaffBody): Promise<Staff> {
    assertCanManage(actor, body.role);
    const {manager} = this.dataSource;
    try {
      return await manager.save(manager.create(Staff, {...body, shopId: actor.shop.id}));
    } catch (error) {
      if (!isConstraintViolation(error, 'staff_email_key')) throw error;
      throw new ConflictError('DUPLICATE_STAFF_EMAIL', `email ${body.email} is in use`, {field: 'email'});
    }
  }

  async updateStaff(actor: Actor, id: string, body: UpdateStaffBody): Promise<Staff> {
    const shopId = actor.shop.id;
    const updatedStaff = await this.dataSource.transaction(async manager => {
      // Locking the whole staff stops two owners from removing each other at the same time.
      await manager.find(Staff, {where: {shopId}, order: {id: 'ASC'}, lock: {mode: 'for_no_key_update'}});
      const staff = await loadRecord(manager, Staff, shopId, id);
      assertCanManage(actor, staff.role);
      assertCanManage(actor, body.role ?? staff.role);

      // Managers can set a bookseller's PIN, so that PIN must not gain the rights of a higher role.
      if (staff.role === 'bookseller' && body.role && body.role !== 'bookseller') {
        await manager.delete(StaffPin, {staffId: id});
      }
      await manager.save(manager.merge(Staff, staff, body));
      if (!(await manager.existsBy(Staff, {shopId, role: 'owner', active: true}))) {
        throw new ConflictError('LAST_OWNER', `Staff ${id} is the only active owner`);
      }
      if (!staff.active) await manager.delete(Session, {staffId: id});
      return staff;
    });
    if (!updatedStaff.active) this.liveUpdates.disconnectStaff(id);
    return updatedStaff;
  }

  /** Sets the actor's own PIN, or that of a person whom the actor manages. */
  async setPin(actor: Actor, id: string, pin: string): Promise<void> {
    const staff = await loadRecord(this.dataSource.manager, Staff, actor.shop.id, id);
    if (staff.id !== actor.staff.id) assertCanManage(actor, staff.role);
    await this.pins.storePin(id, pin);
  }
}
