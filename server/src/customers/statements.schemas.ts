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
