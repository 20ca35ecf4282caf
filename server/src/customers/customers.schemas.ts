import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {createPageSchema} from '../common/pagination.js';
import {
  amountSchema,
  blankableEmailSchema,
  createTextSchema,
  idSchema,
  percentSchema,
  timestampSchema,
} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';

const customerFieldsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1),
  email: blankableEmailSchema,
  phone: createTextSchema(LIMITS.shortTextLength),
  address: createTextSchema(LIMITS.noteLength),
  notes: createTextSchema(LIMITS.noteLength),
  creditLimitMinor: amountSchema,
  discountPct: percentSchema,
});

export const createCustomerSchema = customerFieldsSchema
  .partial()
  .required({name: true})
  .extend({
    clientId: idSchema.optional(),
    openingBalanceMinor: z.int32().min(-LIMITS.amount).max(LIMITS.amount).optional(),
  })
  .meta({id: 'CreateCustomerBody'});
export type CreateCustomerBody = z.infer<typeof createCustomerSchema>;

export const updateCustomerSchema = customerFieldsSchema.partial().meta({id: 'UpdateCustomerBody'});
export type UpdateCustomerBody = z.infer<typeof updateCustomerSchema>;

const CUSTOMER_FILTERS = ['all', 'owing', 'inCredit', 'overLimit'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

export const listCustomersSchema = textSearchSchema.extend({
  filter: z.enum(CUSTOMER_FILTERS).default('all'),
});
export type ListCustomersQuery = z.infer<typeof listCustomersSchema>;

export const customerSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    name: z.string(),
    email: z.string(),
    phone: z.string(),
    address: z.string(),
    notes: z.string(),
    creditLimitMinor: z.int(),
    balanceMinor: z.int(),
    discountPct: z.number(),
    erasedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({id: 'Customer'});

export const customerPageSchema = createPageSchema(customerSchema).meta({id: 'CustomerPage'});

export const customerCountsSchema = z
  .object({all: z.int(), owing: z.int(), inCredit: z.int(), overLimit: z.int(), totalOwedMinor: z.int()})
  .meta({id: 'CustomerCounts'});
export type CustomerCounts = z.infer<typeof customerCountsSchema>;
