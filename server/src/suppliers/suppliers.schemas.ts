import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {createPageSchema} from '../common/pagination.js';
import {blankableEmailSchema, createTextSchema, idSchema, percentSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {MAX_DOCUMENT_LINE_COUNT, MAX_LEAD_DAYS} from '../domain/ordering.js';

const supplierFieldsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1),
  email: blankableEmailSchema,
  accountRef: createTextSchema(LIMITS.shortTextLength),
  leadDays: z.int32().min(0).max(MAX_LEAD_DAYS),
  discountPct: percentSchema,
});

export const createSupplierSchema = supplierFieldsSchema
  .partial()
  .required({name: true})
  .extend({clientId: idSchema.optional()})
  .meta({id: 'CreateSupplierBody'});
export type CreateSupplierBody = z.infer<typeof createSupplierSchema>;

export const updateSupplierSchema = supplierFieldsSchema
  .extend({archived: z.boolean()})
  .partial()
  .meta({id: 'UpdateSupplierBody'});
export type UpdateSupplierBody = z.infer<typeof updateSupplierSchema>;

export const listSuppliersSchema = textSearchSchema.extend({
  filter: z.enum(['active', 'archived', 'all']).default('active'),
});
export type ListSuppliersQuery = z.infer<typeof listSuppliersSchema>;

export const supplierSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    name: z.string(),
    email: z.string(),
    accountRef: z.string(),
    leadDays: z.int(),
    discountPct: z.number(),
    archived: z.boolean(),
  })
  .meta({id: 'Supplier'});

export const supplierPageSchema = createPageSchema(supplierSchema).meta({id: 'SupplierPage'});

/** The lines of a request for a supplier document: at most one per title. */
export function createLinesSchema<Line extends z.ZodType<{titleId: string}>>(lineSchema: Line) {
  return z
    .array(lineSchema)
    .max(MAX_DOCUMENT_LINE_COUNT)
    .refine(lines => new Set(lines.map(line => line.titleId)).size === lines.length, 'must not repeat a titleId');
}

/** What a line of a supplier document shows of its title. */
export const lineTitleSchema = z
  .object({
    id: z.string(),
    isbn: z.string().nullable(),
    barcode: z.string().nullable(),
    title: z.string(),
    author: z.string(),
    coverId: z.string().nullable(),
    location: z.string(),
    priceMinor: z.int(),
    costMinor: z.int(),
    supplierId: z.string().nullable(),
    onHand: z.int(),
    reserved: z.int(),
  })
  .meta({id: 'LineTitle'});
