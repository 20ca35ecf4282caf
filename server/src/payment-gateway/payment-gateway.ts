import type {OnlineRefundStatus} from '../domain/web-orders.js';

/** Injection token for `PaymentGateway | null`: null when no gateway is configured. */
export const PAYMENT_GATEWAY = Symbol('PAYMENT_GATEWAY');

/** `unpaid` can still be paid or cancelled, `processing` is with the card processor, and `review` needs a person. */
export const GATEWAY_PAYMENT_STATUSES = ['unpaid', 'processing', 'succeeded', 'failed', 'review'] as const;
export type GatewayPaymentStatus = (typeof GATEWAY_PAYMENT_STATUSES)[number];

export interface PaymentRequest {
  /** The idempotency key. */
  paymentId: string;
  amount: number;
  currency: string;
  orderNumber: number;
  sellerName: string;
  returnUrl: string;
  expirySeconds: number;
}

export interface GatewayPayment {
  status: GatewayPaymentStatus;
  /** The gateway's own name for the status, by which staff find it in its dashboard. */
  rawStatus: string;
  amountReceived: number;
  currency: string;
  /** The hosted page on which the shopper pays. */
  pageUrl: string | null;
}

export interface RefundRequest {
  /** The idempotency key. */
  refundId: string;
  paymentId: string;
  amount: number;
}

export interface GatewayRefund {
  status: OnlineRefundStatus;
  errorMessage: string | null;
}

/** What a webhook reports a change of. Its content is not trusted: the receiver retrieves the current state. */
export interface GatewayEvent {
  subject: 'payment' | 'refund';
  id: string;
}

/** Every method can be repeated with the same arguments. A rejection means that the outcome is unknown. */
export interface PaymentGateway {
  createPayment(request: PaymentRequest): Promise<GatewayPayment>;
  findPayment(paymentId: string): Promise<GatewayPayment | null>;
  /** Returns the resulting state, which is `succeeded` if the shopper paid first. */
  cancelPayment(paymentId: string): Promise<GatewayPayment>;
  /** Creates the refund unless it exists, and returns its state. */
  submitRefund(request: RefundRequest): Promise<GatewayRefund>;
  /** Throws a 401 for a missing or wrong signature. Returns null for an event about anything else. */
  parseWebhook(body: Buffer, headers: Record<string, unknown>): GatewayEvent | null;
}
