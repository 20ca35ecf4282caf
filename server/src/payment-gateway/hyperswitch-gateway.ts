import {createHmac, timingSafeEqual} from 'node:crypto';
import type {z} from 'zod';
import {BadRequestError, UnauthorizedError} from '../common/errors.js';
import {
  errorResponseSchema,
  paymentResponseSchema,
  refundResponseSchema,
  webhookSchema,
} from './hyperswitch.schemas.js';
import type {
  GatewayEvent,
  GatewayPayment,
  GatewayRefund,
  PaymentGateway,
  PaymentRequest,
  RefundRequest,
} from './payment-gateway.js';

const SIGNATURE_HEADER = 'x-webhook-signature-512';
const MIN_SESSION_EXPIRY_SECONDS = 60;
const DEFAULT_TIMEOUT_MS = 10_000;

interface HyperswitchOptions {
  url: string;
  apiKey: string;
  /** Without it every webhook is refused, and polling alone reconciles payments. */
  webhookKey?: string;
  profileId?: string;
  timeoutMs?: number;
}

class HyperswitchError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    readonly description: string,
  ) {
    super(`Hyperswitch returned ${statusCode} ${code}: ${description}`);
  }
}

/** Returns whether the gateway rejected the request itself. `HE_00` means busy, and `HE_01` a duplicate id. */
function isRefusal(error: unknown): error is HyperswitchError {
  return (
    error instanceof HyperswitchError &&
    [400, 404, 422].includes(error.statusCode) &&
    !['HE_00', 'HE_01'].includes(error.code)
  );
}

/** The driver for Hyperswitch API v1. Repeating an id is an error there, so a failed write is followed by a read. */
export class HyperswitchGateway implements PaymentGateway {
  constructor(private readonly options: HyperswitchOptions) {}

  createPayment(request: PaymentRequest): Promise<GatewayPayment> {
    return this.changePayment(request.paymentId, '/payments', {
      payment_id: request.paymentId,
      amount: request.amount,
      currency: request.currency,
      payment_link: true,
      confirm: false,
      capture_method: 'automatic',
      session_expiry: Math.max(request.expirySeconds, MIN_SESSION_EXPIRY_SECONDS),
      return_url: request.returnUrl,
      description: `Order ${request.orderNumber}`,
      merchant_order_reference_id: String(request.orderNumber),
      payment_link_config: {seller_name: request.sellerName},
      profile_id: this.options.profileId,
    });
  }

  findPayment(paymentId: string): Promise<GatewayPayment | null> {
    return this.findResource(`/payments/${paymentId}`, paymentResponseSchema);
  }

  cancelPayment(paymentId: string): Promise<GatewayPayment> {
    return this.changePayment(paymentId, `/payments/${paymentId}/cancel`, {cancellation_reason: 'order_closed'});
  }

  async submitRefund({refundId, paymentId, amount}: RefundRequest): Promise<GatewayRefund> {
    const findRefund = () => this.findResource(`/refunds/${refundId}`, refundResponseSchema);
    const existingRefund = await findRefund();
    if (existingRefund) return existingRefund;
    try {
      const body = {refund_id: refundId, payment_id: paymentId, amount};
      return await this.sendRequest('/refunds', refundResponseSchema, body);
    } catch (error) {
      // The gateway checks the amount before the id, so it reports a concurrent duplicate as a refusal.
      const refund = await findRefund();
      if (refund) return refund;
      if (isRefusal(error)) return {status: 'failed', errorMessage: error.description};
      throw error;
    }
  }

  parseWebhook(body: Buffer, headers: Record<string, unknown>): GatewayEvent | null {
    if (!this.verifySignature(body, headers[SIGNATURE_HEADER])) {
      throw new UnauthorizedError('SIGNATURE_INVALID', `${SIGNATURE_HEADER} is missing or does not match the body`);
    }
    try {
      return webhookSchema.safeParse(JSON.parse(body.toString())).data ?? null;
    } catch {
      throw new BadRequestError('BAD_REQUEST', 'body is not JSON');
    }
  }

  private verifySignature(body: Buffer, signature: unknown): boolean {
    const {webhookKey} = this.options;
    if (!webhookKey || typeof signature !== 'string') return false;
    const expected = createHmac('sha512', webhookKey).update(body).digest();
    const actual = Buffer.from(signature, 'hex');
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  }

  private async changePayment(paymentId: string, path: string, body: object): Promise<GatewayPayment> {
    try {
      return await this.sendRequest(path, paymentResponseSchema, body);
    } catch (error) {
      const payment = await this.findPayment(paymentId);
      if (!payment) throw error;
      return payment;
    }
  }

  private async findResource<Result>(path: string, schema: z.ZodType<Result>): Promise<Result | null> {
    try {
      return await this.sendRequest(`${path}?force_sync=true`, schema);
    } catch (error) {
      if (error instanceof HyperswitchError && error.code === 'HE_02') return null;
      throw error;
    }
  }

  private async sendRequest<Result>(path: string, schema: z.ZodType<Result>, body?: object): Promise<Result> {
    const {url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS} = this.options;
    const response = await fetch(url + path, {
      ...(body && {method: 'POST', body: JSON.stringify(body)}),
      headers: {'api-key': apiKey, 'content-type': 'application/json'},
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return schema.parse(await response.json());

    const error = errorResponseSchema.safeParse(await response.json().catch(() => null)).data?.error;
    throw new HyperswitchError(response.status, error?.code ?? 'UNKNOWN', error?.message ?? response.statusText);
  }
}
