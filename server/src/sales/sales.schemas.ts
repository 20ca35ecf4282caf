import {z} from 'zod';
import {
  amountSchema,
  idSchema,
  inputTimestampSchema,
  percentSchema,
  qtySchema,
  timestampSchema,
} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {PAYMENT_STATUSES, SALE_STATUSES, TENDERS} from '../domain/sales.js';

const saleLineInputSchema = z.object({
  titleId: idSchema,
  qty: qtySchema,
  unitPrice: amountSchema,
  discountPct: percentSchema.default(0),
  taxRatePct: percentSchema.optional(),
});
export type SaleLineInput = z.infer<typeof saleLineInputSchema>;

const paymentInputSchema = z.object({
  tender: z.enum(['cash']),
  amount: amountSchema,
  tendered: amountSchema.optional(),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export const createSaleSchema = z
  .object({
    clientId: idSchema,
    lines: z.array(saleLineInputSchema).min(1).max(LIMITS.saleLineCount),
    payments: z.array(paymentInputSchema).max(20),
    createdAt: inputTimestampSchema.optional(),
    staffId: idSchema.optional(),
    tillId: idSchema.optional(),
  })
  .meta({id: 'CreateSaleBody'});
export type CreateSaleBody = z.infer<typeof createSaleSchema>;

const saleLineSchema = z
  .object({
    id: z.string(),
    titleId: z.string().nullable(),
    title: z.string(),
    qty: z.int(),
    unitPrice: z.int(),
    listPrice: z.int(),
    discountPct: z.number(),
    taxRatePct: z.number(),
    lineTotal: z.int(),
    returnedQty: z.int(),
  })
  .meta({id: 'SaleLine'});

const paymentSchema = z
  .object({
    id: z.string(),
    tender: z.enum(TENDERS),
    amount: z.int(),
    tendered: z.int().nullable(),
    status: z.enum(PAYMENT_STATUSES),
    processorRef: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({id: 'Payment'});

export const saleSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    clientId: z.string(),
    receiptNo: z.int().nullable(),
    staffId: z.string(),
    customerId: z.string().nullable(),
    status: z.enum(SALE_STATUSES),
    subtotal: z.int(),
    tax: z.int(),
    total: z.int(),
    createdAt: timestampSchema,
    syncedAt: timestampSchema,
    lines: z.array(saleLineSchema),
    payments: z.array(paymentSchema),
  })
  .meta({id: 'Sale'});
