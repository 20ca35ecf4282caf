import {z} from 'zod';
import {amountSchema, createTextSchema, idSchema} from '../common/schemas.js';
import {ACCOUNT_PAYMENT_METHODS, PAYOUT_METHODS} from '../domain/accounts.js';
import {LIMITS} from '../domain/limits.js';

const tillRequestSchema = z.object({clientId: idSchema, tillId: idSchema.optional()});

export const recordAccountPaymentSchema = tillRequestSchema
  .extend({
    tender: z.enum(ACCOUNT_PAYMENT_METHODS),
    amount: amountSchema.min(1),
    reference: createTextSchema(LIMITS.shortTextLength).optional(),
  })
  .meta({id: 'RecordAccountPaymentBody'});
export type RecordAccountPaymentBody = z.infer<typeof recordAccountPaymentSchema>;

export const payOutCreditSchema = recordAccountPaymentSchema
  .extend({tender: z.enum(PAYOUT_METHODS)})
  .meta({id: 'PayOutCreditBody'});
export type PayOutCreditBody = z.infer<typeof payOutCreditSchema>;

export const reverseAccountPaymentSchema = tillRequestSchema.meta({id: 'ReverseAccountPaymentBody'});
export type ReverseAccountPaymentBody = z.infer<typeof reverseAccountPaymentSchema>;
