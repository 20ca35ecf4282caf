import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {createTextSchema, idSchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {MAX_COUNT_BATCH_SIZE, REVIEW_GROUPS, STOCKTAKE_STATUSES} from '../domain/stocktakes.js';

const MAX_COUNT_AGE_MS = 365 * 24 * 60 * 60 * 1000;

export const createStocktakeSchema = z
  .object({clientId: idSchema, location: createTextSchema(LIMITS.nameLength).default('')})
  .meta({id: 'CreateStocktakeBody'});
export type CreateStocktakeBody = z.infer<typeof createStocktakeSchema>;

const countSchema = z
  .object({
    clientId: idSchema,
    titleId: idSchema,
    qty: z.int32().min(-LIMITS.qty).max(LIMITS.qty),
    isRecount: z.boolean().default(false),
    ageMs: z
      .int()
      .min(0)
      .max(MAX_COUNT_AGE_MS)
      .default(0)
      .describe("The time since the count, which is right even if the device's clock is not"),
  })
  .refine(({qty, isRecount}) => !isRecount || qty >= 0, {path: ['qty'], message: 'must not be negative in a recount'});

export const addCountsSchema = z
  .object({counts: z.array(countSchema).min(1).max(MAX_COUNT_BATCH_SIZE)})
  .meta({id: 'AddCountsBody'});
export type AddCountsBody = z.infer<typeof addCountsSchema>;

export const postStocktakeSchema = z
  .object({zeroesUncounted: z.boolean().default(false)})
  .meta({id: 'PostStocktakeBody'});
export type PostStocktakeBody = z.infer<typeof postStocktakeSchema>;

export const reviewQuerySchema = pageQuerySchema.extend({group: z.enum(REVIEW_GROUPS)});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

export const stocktakeSchema = z
  .object({
    id: z.string(),
    location: z.string(),
    status: z.enum(STOCKTAKE_STATUSES),
    createdAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
  })
  .meta({id: 'Stocktake'});
export const stocktakePageSchema = createPageSchema(stocktakeSchema).meta({id: 'StocktakePage'});

export const progressSchema = z
  .object({countedTitleCount: z.number(), countedCopyCount: z.number(), uncountedTitleCount: z.number()})
  .meta({id: 'StocktakeProgress'});
export type Progress = z.infer<typeof progressSchema>;

/** `id` is the title's. */
const titleFields = {
  id: z.string(),
  title: z.string(),
  author: z.string(),
  location: z.string(),
  coverId: z.string().nullable(),
};

const countedTitleSchema = z.object({...titleFields, countedQty: z.number()}).meta({id: 'CountedTitle'});
export type CountedTitle = z.infer<typeof countedTitleSchema>;
export const countedTitlePageSchema = createPageSchema(countedTitleSchema).meta({id: 'CountedTitlePage'});

export const countTotalsSchema = z
  .object({totals: z.array(z.object({titleId: z.string(), countedQty: z.number()}))})
  .meta({id: 'CountTotals'});
export type CountTotals = z.infer<typeof countTotalsSchema>;

const reviewLineSchema = z
  .object({
    ...titleFields,
    countedQty: z.number().nullable(),
    expectedQty: z.number().nullable(),
    differenceQty: z.number(),
    differenceValue: z.number().describe('At cost. An uncounted title is valued as if none was found'),
  })
  .meta({id: 'ReviewLine'});
export type ReviewLine = z.infer<typeof reviewLineSchema>;
export const reviewLinePageSchema = createPageSchema(reviewLineSchema).meta({id: 'ReviewLinePage'});

export const reviewSummarySchema = z
  .object({
    titleCounts: z.object({difference: z.number(), uncounted: z.number(), match: z.number(), elsewhere: z.number()}),
    missingValue: z.number(),
    surplusValue: z.number(),
    uncountedValue: z.number(),
  })
  .meta({id: 'ReviewSummary'});
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;
