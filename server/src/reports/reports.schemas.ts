import {z} from 'zod';
import {dateRangeSchema, localDateSchema} from '../common/local-dates.js';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {timestampSchema} from '../common/schemas.js';
import {TENDERS} from '../domain/sales.js';

/** Pages can be large, so that an export needs few of them. */
const reportPageShape = {...pageQuerySchema.shape, limit: z.coerce.number().int().min(1).max(10_000).default(50)};

export const titleSalesQuerySchema = dateRangeSchema.safeExtend({
  ...reportPageShape,
  scope: z.enum(['all', 'books']).default('all'),
});
export type TitleSalesQuery = z.infer<typeof titleSalesQuerySchema>;

export const slowStockQuerySchema = z.object({...reportPageShape, since: localDateSchema});
export type SlowStockQuery = z.infer<typeof slowStockQuerySchema>;

const takingsRowSchema = z
  .object({date: z.string(), tender: z.enum(TENDERS), amount: z.int()})
  .meta({id: 'TakingsRow'});
export type TakingsRow = z.infer<typeof takingsRowSchema>;

export const takingsReportSchema = z
  .object({items: z.array(takingsRowSchema), accountPayments: z.array(takingsRowSchema)})
  .meta({id: 'TakingsReport'});

export const salesSummarySchema = z
  .object({saleCount: z.int(), salesTotal: z.int(), returnCount: z.int(), returnsTotal: z.int()})
  .meta({id: 'SalesSummary'});
export type SalesSummary = z.infer<typeof salesSummarySchema>;

const titleShape = {
  id: z.string(),
  isbn: z.string().nullable(),
  title: z.string(),
  author: z.string(),
  coverId: z.string().nullable(),
};

const titleSalesRowSchema = z.object({...titleShape, qty: z.int(), revenue: z.int()}).meta({id: 'TitleSalesRow'});
export type TitleSalesRow = z.infer<typeof titleSalesRowSchema>;
export const titleSalesPageSchema = createPageSchema(titleSalesRowSchema).meta({id: 'TitleSalesPage'});

const taxRowSchema = z.object({taxRatePct: z.number(), gross: z.int(), tax: z.int()}).meta({id: 'TaxRow'});
export type TaxRow = z.infer<typeof taxRowSchema>;
export const taxReportSchema = z.object({items: z.array(taxRowSchema)}).meta({id: 'TaxReport'});

const marginRowSchema = z
  .object({date: z.string(), netRevenue: z.int(), cost: z.int(), uncostedCopyCount: z.int()})
  .meta({id: 'MarginRow'});
export type MarginRow = z.infer<typeof marginRowSchema>;
export const marginReportSchema = z.object({items: z.array(marginRowSchema)}).meta({id: 'MarginReport'});

const stockValueRowSchema = z
  .object({location: z.string(), titleCount: z.int(), copyCount: z.int(), costValue: z.int(), retailValue: z.int()})
  .meta({id: 'StockValueRow'});
export type StockValueRow = z.infer<typeof stockValueRowSchema>;
export const stockValueReportSchema = z.object({items: z.array(stockValueRowSchema)}).meta({id: 'StockValueReport'});

const slowStockRowSchema = z
  .object({
    ...titleShape,
    location: z.string(),
    availableQty: z.int(),
    costValue: z.int(),
    lastSoldAt: timestampSchema.nullable(),
  })
  .meta({id: 'SlowStockRow'});
export type SlowStockRow = z.input<typeof slowStockRowSchema>;
export const slowStockPageSchema = createPageSchema(slowStockRowSchema).meta({id: 'SlowStockPage'});
