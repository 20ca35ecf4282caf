import {Injectable} from '@nestjs/common';
import {assertPermission, type Actor} from '../auth/actor.js';
import {ForbiddenError} from '../common/errors.js';
import {hasPermission, type Permission} from '../domain/permissions.js';
import {PinsService} from './pins.service.js';
import type {Staff} from './staff.entity.js';
import type {Approval} from './staff.schemas.js';

@Injectable()
export class ApprovalsService {
  constructor(private readonly pins: PinsService) {}

  /**
   * Returns who authorises an action that needs `permission`: the actor if they hold it, else the person in `approval`.
   * Call it before the use case's transaction, so that a wrong PIN counts towards the lockout.
   */
  async resolveApprover(actor: Actor, approval: Approval | undefined, permission: Permission): Promise<Staff> {
    if (hasPermission(actor.staff.role, permission)) return actor.staff;
    if (!approval) {
      const message = `role ${actor.staff.role} lacks permission ${permission} and approval is missing`;
      throw new ForbiddenError('APPROVAL_REQUIRED', message, {permission});
    }
    const approver = await this.pins.verifyPin(actor.shop.id, approval);
    assertPermission({staff: approver, shop: actor.shop}, permission);
    return approver;
  }
}
