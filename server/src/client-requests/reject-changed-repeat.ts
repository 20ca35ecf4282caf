import {
  Injectable,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import {mergeMap, type Observable} from 'rxjs';
import {getRequest} from '../auth/actor.js';
import {ClientRequestsService} from './client-requests.service.js';

@Injectable()
class ChangedRepeatInterceptor implements NestInterceptor {
  constructor(private readonly clientRequests: ClientRequestsService) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = getRequest(context);
    return next.handle().pipe(
      mergeMap(async (result: unknown) => {
        // The handler has succeeded, so the body is valid.
        const body = request.body as {clientId?: string};
        if (body.clientId) await this.clientRequests.recordRequest(body.clientId, request.url ?? '', body);
        return result;
      }),
    );
  }
}

/**
 * Answers 409 instead of the first result when a form was edited between a lost response and its retry.
 * The handler still runs, so it must be idempotent by `clientId`.
 */
export function RejectChangedRepeat(): MethodDecorator {
  return UseInterceptors(ChangedRepeatInterceptor);
}
