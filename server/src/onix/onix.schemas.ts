import {z} from 'zod';
import {normalizeIsbn} from '../domain/barcodes.js';
import {TITLE_FORMATS} from '../domain/stock.js';

export const importOnixSchema = z.object({
  /** The currency of prices for which the feed names none. */
  defaultCurrency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
});
export type ImportOnixQuery = z.infer<typeof importOnixSchema>;

export const onixSummarySchema = z
  .object({
    savedCount: z.int(),
    deletedCount: z.int(),
    digitalCount: z.int(),
    /** Products without an ISBN or a title. */
    incompleteCount: z.int(),
    /** Saved products without a price in the shop's currency. */
    unpricedCount: z.int(),
    /** The part of `unpricedCount` whose price names no currency. */
    unknownCurrencyCount: z.int(),
  })
  .meta({id: 'OnixSummary'});
export type OnixSummary = z.infer<typeof onixSummarySchema>;

export const isbnParamSchema = z
  .string()
  .transform(normalizeIsbn)
  .pipe(z.string('must be an ISBN with a valid check digit'));

export const referenceCountSchema = z.object({count: z.int()}).meta({id: 'ReferenceCount'});

const referenceTitleSchema = z
  .object({
    isbn: z.string(),
    title: z.string(),
    author: z.string(),
    publisher: z.string(),
    format: z.enum(TITLE_FORMATS),
    description: z.string(),
    priceMinor: z.int().nullable(),
    priceExcludesTax: z.boolean(),
    taxRatePct: z.number().nullable(),
  })
  .meta({id: 'ReferenceTitle'});

export const referenceLookupSchema = z
  .object({referenceTitle: referenceTitleSchema.nullable()})
  .meta({id: 'ReferenceLookup'});
