import {z} from 'zod';
import {
  amountSchema,
  createTextSchema,
  idSchema,
  inputTimestampSchema,
  percentSchema,
  qtySchema,
  timestampSchema,
} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {RESERVATION_KINDS, SALE_STATUSES, SALE_TENDERS} from '../domain/sales.js';
import {cardDetailsSchema, paymentSchema} from '../payments/payments.schemas.js';
import {approvalSchema} from '../staff/staff.schemas.js';

const referenceSchema = createTextSchema(LIMITS.shortTextLength);

const saleLineInputSchema = z.object({
  titleId: idSchema,
  qty: qtySchema,
  unitPrice: amountSchema,
  discountPct: percentSchema.default(0),
  taxRatePct: percentSchema.optional(),
});
export type SaleLineInput = z.infer<typeof saleLineInputSchema>;

const paymentInputSchema = cardDetailsSchema.extend({
  clientId: idSchema.optional(),
  tender: z.enum(SALE_TENDERS),
  amount: amountSchema,
  tendered: amountSchema.optional(),
  /** A card payment that the reader has not been asked for yet. */
  isPending: z.boolean().optional(),
  reference: referenceSchema.optional(),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

/** Who takes the payments, for whom, when and on which device. */
const checkoutSchema = z.object({
  customerId: idSchema.nullish(),
  orderReference: referenceSchema.optional(),
  createdAt: inputTimestampSchema.optional(),
  staffId: idSchema.optional(),
  tillId: idSchema.optional(),
});

export const createSaleSchema = checkoutSchema
  .extend({
    clientId: idSchema,
    lines: z.array(saleLineInputSchema).min(1).max(LIMITS.saleLineCount),
    payments: z.array(paymentInputSchema).max(20),
    reservation: z.object({kind: z.enum(RESERVATION_KINDS), id: idSchema}).nullish(),
  })
  .meta({id: 'CreateSaleBody'});
export type CreateSaleBody = z.infer<typeof createSaleSchema>;

export const addSalePaymentSchema = checkoutSchema
  .extend({...paymentInputSchema.shape, clientId: idSchema})
  .meta({id: 'AddSalePaymentBody'});
export type AddSalePaymentBody = z.infer<typeof addSalePaymentSchema>;

export const abandonSaleSchema = z.object({tillId: idSchema.optional()}).meta({id: 'AbandonSaleBody'});
export type AbandonSaleBody = z.infer<typeof abandonSaleSchema>;

export const voidSaleSchema = abandonSaleSchema
  .extend({reason: createTextSchema(LIMITS.noteLength).default(''), approval: approvalSchema.optional()})
  .meta({id: 'VoidSaleBody'});
export type VoidSaleBody = z.infer<typeof voidSaleSchema>;

export const refundSaleSchema = abandonSaleSchema
  .extend({clientId: idSchema, cardRefundTender: z.enum(['card', 'cash', 'account']).default('card')})
  .meta({id: 'RefundSaleBody'});
export type RefundSaleBody = z.infer<typeof refundSaleSchema>;

const saleLineSchema = z
  .object({
    id: z.string(),
    saleId: z.string(),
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

export const saleSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    clientId: z.string(),
    receiptNo: z.int().nullable(),
    staffId: z.string(),
    staffName: z.string(),
    customerId: z.string().nullable(),
    customerName: z.string().nullable(),
    orderReference: z.string(),
    webOrderId: z.string().nullable(),
    status: z.enum(SALE_STATUSES),
    subtotal: z.int(),
    tax: z.int(),
    total: z.int(),
    refundDue: z.int(),
    voidedAt: timestampSchema.nullable(),
    voidReason: z.string(),
    createdAt: timestampSchema,
    syncedAt: timestampSchema,
    lines: z.array(saleLineSchema),
    payments: z.array(paymentSchema),
  })
  .meta({id: 'Sale'});
