import {Injectable, type CanActivate, type ExecutionContext} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {Access, type AccessRule} from '../common/endpoint.decorator.js';
import {ForbiddenError, UnauthorizedError} from '../common/errors.js';
import {assertPermission, getRequest} from './actor.js';
import {SessionsService} from './sessions.service.js';

/** Enforces each route's `AccessRule`. A route without one is refused. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule: AccessRule | undefined = this.reflector.getAllAndOverride(Access, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (!rule) throw new ForbiddenError('NOT_PERMITTED', 'The route declares no AccessRule');
    if (rule === 'public') return true;

    const request = getRequest(context);
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await this.sessions.findSession(token) : null;
    if (!session) throw new UnauthorizedError('SESSION_INVALID', 'The bearer token is missing, unknown or expired');
    await this.sessions.deleteReplacedSession(session);
    request.session = session;
    if (rule === 'session') return true;

    const {staff} = session;
    if (!staff?.shop) throw new ForbiddenError('SHOP_REQUIRED', 'The session has no shop');
    request.actor = {staff, shop: staff.shop};
    assertPermission(request.actor, rule);
    return true;
  }
}
