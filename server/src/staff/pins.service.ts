import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {addFailure, isLocked} from '../auth/lockout.js';
import {hashSecret, verifySecret} from '../auth/secrets.js';
import {ForbiddenError, NotFoundError, TooManyRequestsError} from '../common/errors.js';
import {StaffPin} from './staff-pin.entity.js';
import {Staff} from './staff.entity.js';
import type {PinCredentials} from './staff.schemas.js';

const NO_FAILURES = {failureCount: 0, lockedUntil: null};

@Injectable()
export class PinsService {
  constructor(private readonly dataSource: DataSource) {}

  /** Replaces the PIN and ends any lockout. */
  async storePin(staffId: string, pin: string): Promise<void> {
    const pinHash = await hashSecret(pin);
    await this.dataSource.manager.upsert(StaffPin, {staffId, pinHash, ...NO_FAILURES}, ['staffId']);
  }

  /** Returns the active staff member of `shopId` whom the credentials identify. Never call it inside a transaction. */
  async verifyPin(shopId: string, {staffId, pin}: PinCredentials): Promise<Staff> {
    const staff = await this.dataSource.manager.findOneBy(Staff, {id: staffId, shopId, active: true});
    if (!staff) throw new NotFoundError('Staff', staffId);
    if (!(await this.recordAttempt(staffId, pin))) {
      throw new ForbiddenError('INVALID_PIN', `pin is wrong for Staff ${staffId}`);
    }
    return staff;
  }

  /** Returns false instead of throwing on a wrong `pin`, so that the failure count commits. */
  private recordAttempt(staffId: string, pin: string): Promise<boolean> {
    return this.dataSource.transaction(async manager => {
      const stored = await manager.findOne(StaffPin, {where: {staffId}, lock: {mode: 'pessimistic_write'}});
      if (!stored) throw new ForbiddenError('PIN_NOT_SET', `Staff ${staffId} has no PIN`);
      if (isLocked(stored)) {
        throw new TooManyRequestsError('PIN_LOCKED', `pin is locked until ${stored.lockedUntil?.toISOString()}`);
      }
      const isValid = await verifySecret(pin, stored.pinHash);
      await manager.update(StaffPin, {staffId}, isValid ? NO_FAILURES : addFailure(stored));
      return isValid;
    });
  }
}
