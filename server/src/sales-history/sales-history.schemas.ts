import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {localDateSchema} from '../common/local-dates.js';
import {createPageSchema} from '../common/pagination.js';
import {emailSchema, idSchema, timestampSchema} from '../common/schemas.js';
import {SALE_STATUSES, TENDERS} from '../domain/sales.js';
import {returnSchema} from '../returns/returns.schemas.js';
import {saleSchema} from '../sales/sales.schemas.js';

export const listSalesQuerySchema = textSearchSchema.extend({
  filter: z.enum(['all', 'unfinished']).default('all'),
  date: localDateSchema.optional(),
  customerId: idSchema.optional(),
});
export type ListSalesQuery = z.infer<typeof listSalesQuerySchema>;

const saleSummarySchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    receiptNo: z.int().nullable(),
    status: z.enum(SALE_STATUSES),
    total: z.int(),
    refundDue: z.int(),
    createdAt: timestampSchema,
    customerName: z.string().nullable(),
    firstTitle: z.string(),
    lineCount: z.int(),
    itemCount: z.int(),
    returnedCount: z.int(),
    tenders: z.array(z.enum(TENDERS)),
  })
  .meta({id: 'SaleSummary'});
export type SaleSummary = z.input<typeof saleSummarySchema>;

export const saleSummaryPageSchema = createPageSchema(saleSummarySchema).meta({id: 'SaleSummaryPage'});

const refundSourceSchema = z
  .object({paymentId: z.string(), tender: z.enum(TENDERS), refundableAmount: z.int(), isOnline: z.boolean()})
  .meta({id: 'RefundSource'});

export const saleDetailsSchema = z
  .object({
    sale: saleSchema,
    customerEmail: z.string(),
    /** Local calendar days since the sale. */
    saleAgeDays: z.int(),
    refundSources: z.array(refundSourceSchema),
    returns: z.array(returnSchema),
  })
  .meta({id: 'SaleDetails'});

/** Names the sale by `clientId`, which the till knows before the server has answered. */
export const emailReceiptSchema = z
  .object({saleClientId: idSchema, email: emailSchema, isGift: z.boolean().default(false)})
  .meta({id: 'EmailReceiptBody'});
export type EmailReceiptBody = z.infer<typeof emailReceiptSchema>;
