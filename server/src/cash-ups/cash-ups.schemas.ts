import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {amountSchema, createTextSchema, idSchema, inputTimestampSchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {TENDERS} from '../domain/sales.js';

export const openCashUpSchema = z
  .object({
    clientId: idSchema,
    tillId: idSchema,
    tillName: createTextSchema(LIMITS.shortTextLength).min(1),
    openingFloat: amountSchema,
    /** The device's time, which also dates its cash sales. */
    openedAt: inputTimestampSchema.optional(),
  })
  .meta({id: 'OpenCashUpBody'});
export type OpenCashUpBody = z.infer<typeof openCashUpSchema>;

export const createCashMovementSchema = z
  .object({
    clientId: idSchema,
    direction: z.enum(['in', 'out']),
    amount: amountSchema.min(1),
    reason: createTextSchema(LIMITS.nameLength).min(1),
  })
  .meta({id: 'CreateCashMovementBody'});
export type CreateCashMovementBody = z.infer<typeof createCashMovementSchema>;

export const closeCashUpSchema = z
  .object({countedCash: amountSchema, note: createTextSchema(LIMITS.noteLength).default('')})
  .meta({id: 'CloseCashUpBody'});
export type CloseCashUpBody = z.infer<typeof closeCashUpSchema>;

export const listCashUpsQuerySchema = pageQuerySchema.extend({tillId: idSchema.optional()});
export type ListCashUpsQuery = z.infer<typeof listCashUpsQuerySchema>;

const staffNameSchema = z.object({name: z.string()});

const tenderTotalSchema = z
  .object({
    tender: z.enum(TENDERS),
    sales: z.int(),
    /** Zero or negative. */
    refunds: z.int(),
    accountPayments: z.int(),
    /** Reversed account payments and credit paid out. Zero or negative. */
    accountRefunds: z.int(),
    total: z.int(),
  })
  .meta({id: 'TenderTotal'});
export type TenderTotal = z.infer<typeof tenderTotalSchema>;

const cashMovementSchema = z
  .object({id: z.string(), amount: z.int(), reason: z.string(), staff: staffNameSchema, at: timestampSchema})
  .meta({id: 'CashMovement'});

export const cashUpSchema = z
  .object({
    id: z.string(),
    tillId: z.string(),
    tillName: z.string(),
    openingFloat: z.int(),
    openedAt: timestampSchema,
    openedBy: staffNameSchema,
    closedAt: timestampSchema.nullable(),
    closedBy: staffNameSchema.nullable(),
    note: z.string(),
    tenderTotals: z.array(tenderTotalSchema),
    movements: z.array(cashMovementSchema),
    paidIn: z.int(),
    /** Zero or negative. */
    paidOut: z.int(),
    expectedCash: z.int(),
    countedCash: z.int().nullable(),
    /** `countedCash` less `expectedCash`. */
    variance: z.int().nullable(),
    /** The part of `expectedCash` that reached the server after closing. */
    lateCash: z.int(),
  })
  .meta({id: 'CashUp'});
export type CashUpSummary = z.input<typeof cashUpSchema>;

export const cashUpPageSchema = createPageSchema(cashUpSchema).meta({id: 'CashUpPage'});
