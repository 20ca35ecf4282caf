import {Injectable, type CallHandler, type ExecutionContext, type NestInterceptor} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {tap, type Observable} from 'rxjs';
import {getRequest} from '../auth/actor.js';
import {ResourceTags} from '../common/endpoint.decorator.js';
import {LiveUpdatesGateway} from './live-updates.gateway.js';

/** Publishes the `tags` of every successful mutation to the actor's shop. */
@Injectable()
export class PublishChangesInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const {method, actor} = getRequest(context);
    const tags = this.reflector.get(ResourceTags, context.getHandler()) ?? [];
    if (method === 'GET' || method === 'HEAD' || !actor || tags.length === 0) return next.handle();
    return next.handle().pipe(tap(() => this.liveUpdates.publishChange(actor.shop.id, tags)));
  }
}
