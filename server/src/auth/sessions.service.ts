import {Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {DataSource, LessThan} from 'typeorm';
import {createToken, hashToken} from './secrets.js';
import {Session} from './session.entity.js';

const SESSION_LIFETIME_MS = 90 * 24 * 3_600_000;

function getExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

@Injectable()
export class SessionsService {
  constructor(private readonly dataSource: DataSource) {}

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(email: string, staffId: string | null, replacedSession?: Session): Promise<string> {
    const token = createToken();
    await this.dataSource.manager.insert(Session, {
      tokenHash: hashToken(token),
      email,
      staffId,
      replacedTokenHash: replacedSession?.tokenHash ?? null,
      expiresAt: getExpiry(),
    });
    return token;
  }

  /** Returns the session with its `staff` and `staff.shop`; null if it has expired or the person is deactivated. */
  findSession(token: string): Promise<Session | null> {
    return this.dataSource
      .createQueryBuilder(Session, 'session')
      .leftJoinAndSelect('session.staff', 'staff')
      .leftJoinAndSelect('staff.shop', 'shop')
      .where('session.tokenHash = :tokenHash', {tokenHash: hashToken(token)})
      .andWhere('session.expiresAt > now() AND staff.active IS NOT FALSE')
      .getOne();
  }

  async deleteReplacedSession({tokenHash, replacedTokenHash}: Session): Promise<void> {
    if (replacedTokenHash === null) return;
    await this.dataSource.manager.delete(Session, {tokenHash: replacedTokenHash});
    await this.dataSource.manager.update(Session, {tokenHash}, {replacedTokenHash: null});
  }

  async renewSession({tokenHash}: Session): Promise<void> {
    await this.dataSource.manager.update(Session, {tokenHash}, {expiresAt: getExpiry()});
  }

  async deleteSession({tokenHash}: Session): Promise<void> {
    await this.dataSource.manager.delete(Session, {tokenHash});
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async deleteExpiredSessions(): Promise<void> {
    await this.dataSource.manager.delete(Session, {expiresAt: LessThan(new Date())});
  }
}
