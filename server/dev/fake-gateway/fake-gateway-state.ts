import {z} from 'zod';
import {sumBy} from '../../src/domain/money.js';
import type {OnlineRefundStatus} from '../../src/domain/web-orders.js';

const MAX_REFUND_ATTEMPT_COUNT = 10;
const CANCELLABLE_STATUSES = ['requires_payment_method', 'requires_confirmation', 'requires_customer_action'];

const gatewayIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const createPaymentSchema = z.strictObject({
  payment_id: gatewayIdSchema,
  amount: z.int().min(1),
  currency: z.string().regex(/^[A-Z]{3}$/),
  payment_link: z.literal(true),
  confirm: z.literal(false).optional(),
  capture_method: z.literal('automatic').optional(),
  session_expiry: z.int().min(60).max(7_890_000).default(900),
  return_url: z.url().max(2048),
  description: z.string().optional(),
  merchant_order_reference_id: z.string().optional(),
  payment_link_config: z.object({seller_name: z.string()}).optional(),
  profile_id: z.string().optional(),
});

const createRefundSchema = z.strictObject({
  payment_id: gatewayIdSchema,
  refund_id: gatewayIdSchema,
  amount: z.int().min(1),
  reason: z.string().max(255).optional(),
});

export interface FakePayment extends z.infer<typeof createPaymentSchema> {
  status: string;
  amount_received: number | null;
  expires_on: Date;
}

export interface FakeRefund extends z.infer<typeof createRefundSchema> {
  status: OnlineRefundStatus;
  error_message: string | null;
}

export class FakeGatewayError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new FakeGatewayError(400, 'IR_07', z.prettifyError(result.error));
  return result.data;
}

/** The payments and refunds of the fake gateway, with Hyperswitch's documented rules and error codes. */
export class FakeGatewayState {
  readonly payments = new Map<string, FakePayment>();
  readonly refunds = new Map<string, FakeRefund>();
  /** The status that new refunds get. */
  refundStatus: OnlineRefundStatus = 'succeeded';

  createPayment(body: unknown): FakePayment {
    const request = parseBody(createPaymentSchema, body);
    if (this.payments.has(request.payment_id)) throw new FakeGatewayError(400, 'HE_01', 'Duplicate payment_id');
    const payment = {
      ...request,
      status: 'requires_payment_method',
      amount_received: null,
      expires_on: new Date(Date.now() + request.session_expiry * 1000),
    };
    this.payments.set(payment.payment_id, payment);
    return payment;
  }

  getPayment(id: string): FakePayment {
    const payment = this.payments.get(id);
    if (!payment) throw new FakeGatewayError(404, 'HE_02', 'Payment does not exist in our records');
    return payment;
  }

  setPaymentStatus(id: string, status: string): FakePayment {
    const payment = this.getPayment(id);
    return Object.assign(payment, {status, amount_received: status === 'succeeded' ? payment.amount : null});
  }

  cancelPayment(id: string): FakePayment {
    const {status} = this.getPayment(id);
    if (!CANCELLABLE_STATUSES.includes(status)) {
      throw new FakeGatewayError(400, 'IR_16', `You cannot cancel this payment because it has status ${status}`);
    }
    return this.setPaymentStatus(id, 'cancelled');
  }

  createRefund(body: unknown): FakeRefund {
    const request = parseBody(createRefundSchema, body);
    const payment = this.getPayment(request.payment_id);
    const attempts = this.listRefunds(request.payment_id);
    const refundedAmount = sumBy(attempts, refund => (refund.status === 'failed' ? 0 : refund.amount));
    if (payment.status !== 'succeeded') throw new FakeGatewayError(400, 'IR_14', 'This payment cannot be refunded');
    if (refundedAmount + request.amount > payment.amount) {
      throw new FakeGatewayError(400, 'IR_13', 'The refund amount exceeds the amount captured');
    }
    if (attempts.length >= MAX_REFUND_ATTEMPT_COUNT) {
      throw new FakeGatewayError(400, 'IR_12', 'Reached maximum refund attempts');
    }
    if (this.refunds.has(request.refund_id)) throw new FakeGatewayError(400, 'HE_01', 'Duplicate refund_id');

    const status = this.refundStatus;
    const refund = {...request, status, error_message: status === 'failed' ? 'The card has been closed' : null};
    this.refunds.set(refund.refund_id, refund);
    return refund;
  }

  getRefund(id: string): FakeRefund {
    const refund = this.refunds.get(id);
    if (!refund) throw new FakeGatewayError(404, 'HE_02', 'Refund does not exist in our records');
    return refund;
  }

  listRefunds(paymentId: string): FakeRefund[] {
    return [...this.refunds.values()].filter(refund => refund.payment_id === paymentId);
  }
}
