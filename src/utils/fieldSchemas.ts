import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {formatDecimal, formatMoney, parseMoney} from '#domain/money';
import {isValidPercent} from '#domain/pricing';
import {formatNumber} from './text';

export const INVALID_ISBN_MESSAGE = 'That isn’t a valid ISBN. Check the digits.';

/** Returns a schema for typed text that `parseText` converts, or rejects with `message` by returning null. */
export function createParsedSchema<Value>(parseText: (text: string) => Value | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parseText(text.trim());
    if (value !== null) return value;
    context.addIssue({code: 'custom', message});
    return z.NEVER;
  });
}

/** Returns a schema that converts blank text to null and applies `schema` to anything else. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createTextSchema(maxLength: number, requiredMessage?: string) {
  const schema = z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

export function createMoneySchema(currency: string) {
  return createParsedSchema(
    text => parseMoney(text, currency),
    `Enter an amount such as ${formatDecimal(1250, currency)}.`,
  ).refine(amount => amount <= LIMITS.amount, `Enter at most ${formatMoney(LIMITS.amount, currency)}.`);
}

export function createIntegerSchema(min: number, max: number) {
  const parseInteger = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : null;
  return createParsedSchema(parseInteger, `Enter a whole number from ${min} to ${formatNumber(max)}.`);
}

export const percentSchema = createParsedSchema(text => {
  const percent = Number(text.replace(',', '.'));
  return /^[\d.,]+$/.test(text) && isValidPercent(percent) ? percent : null;
}, 'Enter a percentage from 0 to 100.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address such as name@example.com.'));

/** The API stores a missing address as ''. */
export const optionalEmailSchema = allowBlank(emailSchema).transform(email => email ?? '');
