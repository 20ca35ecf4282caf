import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {createTextSchema, idSchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {PAYMENT_STATUSES, TENDERS} from '../domain/sales.js';

export const cardDetailsSchema = z.object({
  processorRef: createTextSchema(LIMITS.nameLength).nullish(),
  cardName: createTextSchema(LIMITS.shortTextLength).nullish(),
  cardLastFour: z
    .string()
    .regex(/^\d{4}$/)
    .nullish(),
});

export const settlePaymentSchema = cardDetailsSchema
  .extend({status: z.enum(['succeeded', 'failed']), message: createTextSchema(LIMITS.noteLength).optional()})
  .meta({id: 'SettlePaymentBody'});
export type SettlePaymentBody = z.infer<typeof settlePaymentSchema>;

export const paymentSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    saleId: z.string().nullable(),
    returnId: z.string().nullable(),
    webOrderId: z.string().nullable(),
    customerId: z.string().nullable(),
    refundedPaymentId: z.string().nullable(),
    tender: z.enum(TENDERS),
    isOnline: z.boolean(),
    amount: z.int(),
    tendered: z.int().nullable(),
    status: z.enum(PAYMENT_STATUSES),
    processorRef: z.string().nullable(),
    cardName: z.string().nullable(),
    cardLastFour: z.string().nullable(),
    reference: z.string(),
    message: z.string(),
    tillId: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({id: 'Payment'});

export const stalePaymentsQuerySchema = pageQuerySchema.extend({tillId: idSchema});
export type StalePaymentsQuery = z.infer<typeof stalePaymentsQuerySchema>;

export const paymentPageSchema = createPageSchema(paymentSchema).meta({id: 'PaymentPage'});
