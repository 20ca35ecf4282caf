import {z} from 'zod';
import {LIMITS} from '../domain/limits.js';
import {isValidPercent} from '../domain/pricing.js';

/** Trimmed text of at most `maxLength` characters. PostgreSQL cannot store NUL. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'must not contain NUL');
}

export const idSchema = z.guid().toLowerCase();
export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).check(z.email());
export const blankableEmailSchema = z.union([z.literal(''), emailSchema]);
export const amountSchema = z.int32().min(0).max(LIMITS.amount);
export const qtySchema = z.int32().min(1).max(LIMITS.qty);
export const percentSchema = z.number().min(0).max(100).refine(isValidPercent, 'must have at most 3 decimals');

/** A request's ISO 8601 instant, parsed to a Date. */
export const inputTimestampSchema = z.iso.datetime({offset: true}).transform(text => new Date(text));

/** A response's Date, serialised as ISO 8601. */
export const timestampSchema = z
  .date()
  .transform(date => date.toISOString())
  .pipe(z.string());

export const emptySchema = z.object({}).meta({id: 'Empty'});
