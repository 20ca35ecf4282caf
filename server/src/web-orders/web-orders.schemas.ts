import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {createPageSchema} from '../common/pagination.js';
import {createTextSchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {
  CANCEL_REASONS,
  FULFILMENTS,
  ONLINE_REFUND_STATUSES,
  WEB_ORDER_STATUSES,
  WEB_PAYMENT_METHODS,
} from '../domain/web-orders.js';

/** `open` is paid, picking and ready; `completed` is shipped and collected; `attention` has a payment problem. */
const WEB_ORDER_FILTERS = [
  'all',
  'open',
  'new',
  'paid',
  'picking',
  'ready',
  'completed',
  'cancelled',
  'attention',
] as const;
export type WebOrderFilter = (typeof WEB_ORDER_FILTERS)[number];

export const listWebOrdersSchema = textSearchSchema.extend({
  filter: z.enum(WEB_ORDER_FILTERS).default('all'),
});
export type ListWebOrdersQuery = z.infer<typeof listWebOrdersSchema>;

export const shipWebOrderSchema = z
  .object({tracking: createTextSchema(LIMITS.noteLength).optional()})
  .meta({id: 'ShipWebOrderBody'});
export type ShipWebOrderBody = z.infer<typeof shipWebOrderSchema>;

export const cancelWebOrderSchema = z
  .object({note: createTextSchema(LIMITS.noteLength).optional()})
  .meta({id: 'CancelWebOrderBody'});
export type CancelWebOrderBody = z.infer<typeof cancelWebOrderSchema>;

const webOrderFieldsSchema = z.object({
  id: z.string(),
  shopId: z.string(),
  number: z.int(),
  shopperName: z.string(),
  shopperEmail: z.string(),
  fulfilment: z.enum(FULFILMENTS),
  paymentMethod: z.enum(WEB_PAYMENT_METHODS),
  status: z.enum(WEB_ORDER_STATUSES),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  total: z.int(),
  itemCount: z.int(),
  needsAttention: z.boolean(),
  collectBy: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const webOrderPageSchema = createPageSchema(
  webOrderFieldsSchema.extend({titles: z.array(z.string())}).meta({id: 'WebOrderSummary'}),
).meta({id: 'WebOrderPage'});

const webOrderLineSchema = z
  .object({
    webOrderId: z.string(),
    titleId: z.string(),
    title: z.string(),
    author: z.string(),
    isbn: z.string().nullable(),
    coverId: z.string().nullable(),
    location: z.string(),
    trackStock: z.boolean(),
    onHand: z.int(),
    reserved: z.int(),
    qty: z.int(),
    unitPrice: z.int(),
    taxRatePct: z.number(),
  })
  .meta({id: 'WebOrderLine'});

const onlineRefundSchema = z
  .object({
    id: z.string(),
    amount: z.int(),
    status: z.enum(ONLINE_REFUND_STATUSES),
    errorMessage: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({id: 'OnlineRefund'});

export const webOrderSchema = webOrderFieldsSchema
  .extend({
    shopperPhone: z.string(),
    note: z.string(),
    address: z.string().nullable(),
    shippingFee: z.int(),
    paymentRef: z.string().nullable(),
    paymentWarning: z.string().nullable(),
    tracking: z.string().nullable(),
    cancelNote: z.string(),
    saleId: z.string().nullable(),
    lines: z.array(webOrderLineSchema),
    refunds: z.array(onlineRefundSchema),
  })
  .meta({id: 'WebOrder'});

export const webOrderCountsSchema = z
  .object({
    all: z.int(),
    open: z.int(),
    new: z.int(),
    paid: z.int(),
    picking: z.int(),
    ready: z.int(),
    completed: z.int(),
    cancelled: z.int(),
    attention: z.int(),
  })
  .meta({id: 'WebOrderCounts'});
