import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {createTextSchema, idSchema, qtySchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {REFUND_METHODS} from '../domain/refund-allocation.js';
import {REFUND_STATUSES, RETURN_REASONS} from '../domain/returns.js';
import {paymentSchema} from '../payments/payments.schemas.js';
import {approvalSchema} from '../staff/staff.schemas.js';

const refundFields = {
  clientId: idSchema,
  refundMethod: z.enum(REFUND_METHODS),
  /** Allows cash or account credit in place of a card without approval. */
  isReaderUnavailable: z.boolean().optional(),
  /** Receives account credit when the sale has no customer. */
  customerId: idSchema.optional(),
  tillId: idSchema.optional(),
};

export const refundReturnSchema = z.object(refundFields).meta({id: 'RefundReturnBody'});
export type RefundReturnBody = z.infer<typeof refundReturnSchema>;

export const createReturnSchema = z
  .object({
    ...refundFields,
    saleId: idSchema,
    reason: z.enum(RETURN_REASONS),
    note: createTextSchema(LIMITS.noteLength).optional(),
    lines: z
      .array(z.object({saleLineId: idSchema, qty: qtySchema, restock: z.boolean().optional()}))
      .min(1)
      .max(LIMITS.saleLineCount)
      .refine(lines => new Set(lines.map(line => line.saleLineId)).size === lines.length, 'saleLineId must be unique'),
    approval: approvalSchema.optional(),
  })
  .meta({id: 'CreateReturnBody'});
export type CreateReturnBody = z.infer<typeof createReturnSchema>;

export const listReturnsQuerySchema = pageQuerySchema.extend({filter: z.enum(['all', 'unfinished']).default('all')});
export type ListReturnsQuery = z.infer<typeof listReturnsQuerySchema>;

const returnLineSchema = z
  .object({
    returnId: z.string(),
    saleLineId: z.string(),
    title: z.string(),
    taxRatePct: z.number(),
    qty: z.int(),
    amount: z.int(),
    tax: z.int(),
    restock: z.boolean(),
  })
  .meta({id: 'ReturnLine'});

export const returnSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    number: z.int(),
    saleId: z.string(),
    receiptNo: z.int().nullable(),
    customerId: z.string().nullable(),
    customerName: z.string().nullable(),
    staffId: z.string(),
    staffName: z.string(),
    approvedBy: z.string().nullable(),
    approverName: z.string().nullable(),
    reason: z.enum(RETURN_REASONS),
    note: z.string(),
    refundMethod: z.enum(REFUND_METHODS),
    refundStatus: z.enum(REFUND_STATUSES),
    /** The part of `total` that no succeeded or pending refund covers. */
    amountDue: z.int(),
    total: z.int(),
    tax: z.int(),
    createdAt: timestampSchema,
    lines: z.array(returnLineSchema),
    payments: z.array(paymentSchema),
  })
  .meta({id: 'SaleReturn'});
export type ReturnDetail = z.input<typeof returnSchema>;

export const returnPageSchema = createPageSchema(returnSchema).meta({id: 'SaleReturnPage'});
