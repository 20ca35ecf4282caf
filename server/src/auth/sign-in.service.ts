import {Inject, Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {randomInt} from 'node:crypto';
import {DataSource, IsNull, LessThan, Or} from 'typeorm';
import {ForbiddenError, ServiceUnavailableError, TooManyRequestsError, UnauthorizedError} from '../common/errors.js';
import {MailService} from '../mail/mail.service.js';
import {RateLimitsService, type RateLimitRule} from '../rate-limits/rate-limits.service.js';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {addFailure, isLocked} from './lockout.js';
import {hashSecret, verifySecret} from './secrets.js';
import {SessionsService} from './sessions.service.js';
import {SignInCode} from './sign-in-code.entity.js';

const CODE_LIFETIME_MINUTES = 10;
/** An expired code's row still holds its failure count. */
const CODE_RETENTION_MS = 24 * 3_600_000;
const CODES_PER_EMAIL: RateLimitRule = {name: 'sign-in-email', maxRequestCount: 10, windowMinutes: 15};
const CODES_PER_IP: RateLimitRule = {name: 'sign-in-ip', maxRequestCount: 100, windowMinutes: 15};

@Injectable()
export class SignInService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
  ) {}

  /** Sends a code to any address, so that the response does not reveal who is staff. */
  async sendCode(email: string, ipAddress: string): Promise<void> {
    await this.rateLimits.consumeRequest(CODES_PER_IP, ipAddress);
    await this.rateLimits.consumeRequest(CODES_PER_EMAIL, email);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000);
    await this.dataSource.manager.upsert(SignInCode, {email, codeHash: await hashSecret(code), expiresAt}, ['email']);

    const text = `Your Deckle sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this message.`;
    await this.mail.sendMail({to: email, subject: `${code} is your Deckle code`, text}).catch((error: unknown) => {
      throw Object.assign(new ServiceUnavailableError('MAIL_UNAVAILABLE', 'SMTP delivery failed'), {cause: error});
    });
  }

  async verifyCode(email: string, code: string) {
    if (!(await this.consumeCode(email, code))) {
      throw new UnauthorizedError('INVALID_CODE', 'code is wrong, used or expired', {field: 'code'});
    }
    const staff = await this.dataSource.manager.findOne(Staff, {where: {email, active: true}, relations: {shop: true}});
    if (!staff && !(await this.canCreateShop(email))) {
      throw new ForbiddenError('UNKNOWN_STAFF', `email ${email} belongs to no active staff member`);
    }
    return {token: await this.sessions.createSession(email, staff?.id ?? null), staff, shop: staff?.shop ?? null};
  }

  /** Anyone can request a code for any address, so rows must not accumulate. */
  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredCodes(): Promise<void> {
    const expiresAt = LessThan(new Date(Date.now() - CODE_RETENTION_MS));
    const lockedUntil = Or(IsNull(), LessThan(new Date()));
    await this.dataSource.manager.delete(SignInCode, {expiresAt, lockedUntil});
  }

  /** Returns false instead of throwing on a wrong code, so that the failure count commits. */
  private consumeCode(email: string, code: string): Promise<boolean> {
    return this.dataSource.transaction(async manager => {
      const stored = await manager.findOne(SignInCode, {where: {email}, lock: {mode: 'pessimistic_write'}});
      if (!stored) return false;
      if (isLocked(stored)) {
        throw new TooManyRequestsError('SIGN_IN_LOCKED', `email is locked until ${stored.lockedUntil?.toISOString()}`);
      }
      const isValid = stored.expiresAt > new Date() && (await verifySecret(code, stored.codeHash));
      if (isValid) await manager.delete(SignInCode, {email});
      else await manager.update(SignInCode, {email}, addFailure(stored));
      return isValid;
    });
  }

  private async canCreateShop(email: string): Promise<boolean> {
    const {OWNER_EMAIL = email} = this.settings;
    return email === OWNER_EMAIL && !(await this.dataSource.manager.exists(Shop));
  }
}
