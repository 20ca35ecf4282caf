import {Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {DataSource, LessThan} from 'typeorm';
import {TooManyRequestsError} from '../common/errors.js';
import {RateLimit} from './rate-limit.entity.js';

export interface RateLimitRule {
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

/** Fixed-window rate limits, stored in PostgreSQL so that all server instances share them. */
@Injectable()
export class RateLimitsService {
  constructor(private readonly dataSource: DataSource) {}

  /** Counts one request of `subject`, such as an IP address, and throws a 429 when it exceeds `rule`. */
  async consumeRequest(rule: RateLimitRule, subject: string): Promise<void> {
    const [{requestCount}] = await this.dataSource.query<[{requestCount: number}]>(
      `INSERT INTO rate_limit AS stored (key, request_count, window_ends_at)
       VALUES ($1, 1, now() + make_interval(mins => $2))
       ON CONFLICT (key) DO UPDATE SET
         request_count = CASE WHEN stored.window_ends_at < now() THEN 1 ELSE stored.request_count + 1 END,
         window_ends_at = CASE WHEN stored.window_ends_at < now() THEN excluded.window_ends_at ELSE stored.window_ends_at END
       RETURNING request_count AS "requestCount"`,
      [`${rule.name}:${subject}`, rule.windowMinutes],
    );
    if (requestCount > rule.maxRequestCount) {
      const message = `${rule.name} allows ${rule.maxRequestCount} requests in ${rule.windowMinutes} minutes`;
      throw new TooManyRequestsError('RATE_LIMITED', message);
    }
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredWindows(): Promise<void> {
    await this.dataSource.manager.delete(RateLimit, {windowEndsAt: LessThan(new Date())});
  }
}
