import {Injectable} from '@nestjs/common';
import {hashToken} from '../auth/secrets.js';
import {RateLimitsService, type RateLimitRule} from '../rate-limits/rate-limits.service.js';
import type {Visit} from './visit.js';

const FORMS_PER_IP: RateLimitRule = {name: 'website-form-ip', maxRequestCount: 20, windowMinutes: 15};
const FORMS_PER_EMAIL: RateLimitRule = {name: 'website-form-email', maxRequestCount: 10, windowMinutes: 60};
const GATEWAY_CALLS_PER_IP: RateLimitRule = {name: 'website-gateway-ip', maxRequestCount: 120, windowMinutes: 15};

/** Limits the anonymous requests that write rows, send e-mail or call the gateway. Each method throws a 429. */
@Injectable()
export class ShopperLimitsService {
  constructor(private readonly rateLimits: RateLimitsService) {}

  async consumeSubmission({shop, clientKey}: Visit, email: string): Promise<void> {
    await this.rateLimits.consumeRequest(FORMS_PER_IP, clientKey);
    await this.rateLimits.consumeRequest(FORMS_PER_EMAIL, `${shop.id}:${hashToken(email)}`);
  }

  consumeGatewayCall({clientKey}: Visit): Promise<void> {
    return this.rateLimits.consumeRequest(GATEWAY_CALLS_PER_IP, clientKey);
  }
}
