import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {amountSchema, createTextSchema, idSchema, percentSchema, timestampSchema} from '../common/schemas.js';
import {normalizeBarcode, normalizeIsbn} from '../domain/barcodes.js';
import {LIMITS} from '../domain/limits.js';
import {TITLE_FORMATS} from '../domain/stock.js';

/** A code in any accepted spelling, parsed to its stored form. Blank becomes null. */
function createCodeSchema(normalizeCode: (input: string) => string | null, message: string) {
  return createTextSchema(LIMITS.shortTextLength)
    .refine(input => input === '' || normalizeCode(input) !== null, message)
    .nullable()
    .transform(input => (input ? normalizeCode(input) : null));
}

const titleFieldsSchema = z.object({
  isbn: createCodeSchema(normalizeIsbn, 'must be an ISBN with a valid check digit'),
  barcode: createCodeSchema(normalizeBarcode, 'must be a valid EAN, UPC or shop code'),
  title: createTextSchema(LIMITS.titleLength).min(1),
  author: createTextSchema(LIMITS.titleLength),
  publisher: createTextSchema(LIMITS.nameLength),
  format: z.enum(TITLE_FORMATS),
  priceMinor: amountSchema,
  costMinor: amountSchema,
  taxRatePct: percentSchema.nullable(),
  reorderLevel: z.int32().min(0).max(LIMITS.stock).nullable(),
  supplierId: idSchema.nullable(),
  location: createTextSchema(LIMITS.shortTextLength),
  description: createTextSchema(LIMITS.descriptionLength),
  onWeb: z.boolean(),
  trackStock: z.boolean(),
  openPrice: z.boolean(),
  quickKey: z.boolean(),
});

export const createTitleSchema = titleFieldsSchema
  .partial()
  .required({title: true, priceMinor: true})
  .extend({onHand: z.int32().min(0).max(LIMITS.stock).optional(), clientId: idSchema.optional()})
  .meta({id: 'CreateTitleBody'});
export type CreateTitleBody = z.infer<typeof createTitleSchema>;

export const updateTitleSchema = titleFieldsSchema
  .extend({archived: z.boolean()})
  .partial()
  .meta({id: 'UpdateTitleBody'});
export type UpdateTitleBody = z.infer<typeof updateTitleSchema>;

const TITLE_FILTERS = ['all', 'lowStock', 'outOfStock', 'onWeb', 'flagged', 'archived'] as const;
export type TitleFilter = (typeof TITLE_FILTERS)[number];

export const listTitlesSchema = textSearchSchema.extend({
  filter: z.enum(TITLE_FILTERS).default('all'),
});
export type ListTitlesQuery = z.infer<typeof listTitlesSchema>;

const titleSummarySchema = z.object({
  id: z.string(),
  isbn: z.string().nullable(),
  barcode: z.string().nullable(),
  title: z.string(),
  author: z.string(),
  format: z.enum(TITLE_FORMATS),
  priceMinor: z.int(),
  taxRatePct: z.number().nullable(),
  onHand: z.int(),
  reserved: z.int(),
  location: z.string(),
  coverId: z.string().nullable(),
  trackStock: z.boolean(),
  openPrice: z.boolean(),
  quickKey: z.boolean(),
  archived: z.boolean(),
});

export const titleSchema = titleSummarySchema
  .extend({
    shopId: z.string(),
    publisher: z.string(),
    costMinor: z.int(),
    reorderLevel: z.int().nullable(),
    supplierId: z.string().nullable(),
    description: z.string(),
    onWeb: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({id: 'Title'});

export const titlePageSchema = createPageSchema(titleSchema).meta({id: 'TitlePage'});

export const titleCountsSchema = z
  .object({all: z.int(), lowStock: z.int(), outOfStock: z.int(), onWeb: z.int(), flagged: z.int(), archived: z.int()})
  .meta({id: 'TitleCounts'});

export const catalogueQuerySchema = pageQuerySchema.pick({cursor: true});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

const catalogueTitleSchema = titleSummarySchema
  .extend({sortTitle: z.string(), searchText: z.string()})
  .meta({id: 'CatalogueTitle'});
export type CatalogueTitle = z.infer<typeof catalogueTitleSchema>;

export const catalogueChangesSchema = z
  .object({items: z.array(catalogueTitleSchema), cursor: z.string(), remainingCount: z.int()})
  .meta({id: 'CatalogueChanges'});

export const popularTitlesSchema = z.object({titleIds: z.array(z.string())}).meta({id: 'PopularTitles'});
