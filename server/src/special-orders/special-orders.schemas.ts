import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {createPageSchema} from '../common/pagination.js';
import {blankableEmailSchema, createTextSchema, idSchema, qtySchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {SPECIAL_ORDER_SOURCES, SPECIAL_ORDER_STATUSES} from '../domain/ordering.js';
import {lineTitleSchema} from '../suppliers/suppliers.schemas.js';

export const createSpecialOrderSchema = z
  .object({
    clientId: idSchema,
    titleId: idSchema,
    qty: qtySchema,
    customerId: idSchema.optional(),
    name: createTextSchema(LIMITS.nameLength).min(1),
    email: blankableEmailSchema.optional(),
    phone: createTextSchema(LIMITS.shortTextLength).optional(),
    note: createTextSchema(LIMITS.noteLength).optional(),
  })
  .meta({id: 'CreateSpecialOrderBody'});
export type CreateSpecialOrderBody = z.infer<typeof createSpecialOrderSchema>;

export const listSpecialOrdersSchema = textSearchSchema.extend({
  /** `open` is waiting or ready. */
  status: z.enum(['open', ...SPECIAL_ORDER_STATUSES]).default('open'),
});
export type ListSpecialOrdersQuery = z.infer<typeof listSpecialOrdersSchema>;

export const specialOrderSchema = z
  .object({
    id: z.string(),
    titleId: z.string(),
    title: lineTitleSchema,
    qty: z.int(),
    reservedQty: z.int(),
    status: z.enum(SPECIAL_ORDER_STATUSES),
    source: z.enum(SPECIAL_ORDER_SOURCES),
    customerId: z.string().nullable(),
    name: z.string(),
    email: z.string(),
    phone: z.string(),
    note: z.string(),
    createdAt: timestampSchema,
    readyAt: timestampSchema.nullable(),
    closedAt: timestampSchema.nullable(),
  })
  .meta({id: 'SpecialOrder'});

export const specialOrderPageSchema = createPageSchema(specialOrderSchema).meta({id: 'SpecialOrderPage'});

export const specialOrderCountSchema = z.object({openCount: z.int()}).meta({id: 'SpecialOrderCount'});
