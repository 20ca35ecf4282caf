import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {timestampSchema} from '../common/schemas.js';
import {ACCOUNT_ENTRY_KINDS, ACCOUNT_PAYMENT_METHODS} from '../domain/accounts.js';
import {customerSchema} from './customers.schemas.js';

const accountEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(ACCOUNT_ENTRY_KINDS),
    amount: z.int(),
    method: z.enum(ACCOUNT_PAYMENT_METHODS).nullable(),
    reference: z.string(),
    sale: z.object({id: z.string(), receiptNo: z.int().nullable()}).nullable(),
    at: timestampSchema,
  })
  .meta({id: 'AccountEntry'});

export const accountEntryPageSchema = createPageSchema(accountEntrySchema).meta({id: 'AccountEntryPage'});

/** Local dates, inclusive. */
export const statementQuerySchema = z
  .object({from: z.iso.date(), to: z.iso.date()})
  .refine(({from, to}) => from <= to, {path: ['to'], message: 'must not be before from'});
export type StatementQuery = z.infer<typeof statementQuerySchema>;

export const statementSchema = z
  .object({
    customer: customerSchema,
    from: z.string(),
    to: z.string(),
    openingBalanceMinor: z.int(),
    closingBalanceMinor: z.int(),
    entries: z.array(accountEntrySchema),
    ageing: z.array(z.object({fromDays: z.int(), toDays: z.int().nullable(), amount: z.int()})),
  })
  .meta({id: 'Statement'});
