import {createParamDecorator, type ExecutionContext} from '@nestjs/common';
import type {NodeRequest} from '@nestjs/platform-node';
import {ForbiddenError} from '../common/errors.js';
import {hasPermission, type Permission} from '../domain/permissions.js';
import type {Shop} from '../shops/shop.entity.js';
import type {Staff} from '../staff/staff.entity.js';
import type {Session} from './session.entity.js';

/** Who makes a request. Every query is scoped to `shop`. */
export interface Actor {
  staff: Staff;
  shop: Shop;
}

export interface AuthenticatedRequest extends NodeRequest {
  session?: Session;
  actor?: Actor;
}

export function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.switchToHttp().getRequest<AuthenticatedRequest>();
}

export const CurrentActor = createParamDecorator((_data, context) => getRequest(context).actor);
export const CurrentSession = createParamDecorator((_data, context) => getRequest(context).session);

export function assertPermission({staff}: Actor, permission: Permission): void {
  if (!hasPermission(staff.role, permission)) {
    throw new ForbiddenError('NOT_PERMITTED', `role ${staff.role} lacks permission ${permission}`);
  }
}
