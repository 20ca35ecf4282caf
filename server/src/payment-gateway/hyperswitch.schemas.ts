import {z} from 'zod';
import {ONLINE_REFUND_STATUSES} from '../domain/web-orders.js';
import type {GatewayEvent, GatewayPayment, GatewayPaymentStatus, GatewayRefund} from './payment-gateway.js';

/** Every other status, such as a partial capture or a fraud review, is `review`. */
const PAYMENT_STATUS_MAP: Record<string, GatewayPaymentStatus> = {
  requires_payment_method: 'unpaid',
  requires_confirmation: 'unpaid',
  requires_customer_action: 'unpaid',
  processing: 'processing',
  succeeded: 'succeeded',
  failed: 'failed',
  cancelled: 'failed',
  expired: 'failed',
};

export const paymentResponseSchema = z
  .object({
    status: z.string(),
    amount_received: z.int().nullish(),
    currency: z.string(),
    payment_link: z.object({link: z.url({protocol: /^https?$/})}).nullish(),
  })
  .transform<GatewayPayment>(payment => ({
    status: PAYMENT_STATUS_MAP[payment.status] ?? 'review',
    rawStatus: payment.status,
    amountReceived: payment.amount_received ?? 0,
    currency: payment.currency,
    pageUrl: payment.payment_link?.link ?? null,
  }));

export const refundResponseSchema = z
  .object({status: z.enum(ONLINE_REFUND_STATUSES).catch('review'), error_message: z.string().nullish()})
  .transform<GatewayRefund>(refund => ({status: refund.status, errorMessage: refund.error_message ?? null}));

export const errorResponseSchema = z.object({error: z.object({code: z.string(), message: z.string()})});

export const webhookSchema = z
  .object({
    content: z.discriminatedUnion('type', [
      z.object({type: z.literal('payment_details'), object: z.object({payment_id: z.string()})}),
      z.object({type: z.literal('refund_details'), object: z.object({refund_id: z.string()})}),
    ]),
  })
  .transform<GatewayEvent>(({content}) =>
    content.type === 'payment_details'
      ? {subject: 'payment', id: content.object.payment_id}
      : {subject: 'refund', id: content.object.refund_id},
  );
