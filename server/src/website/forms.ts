import {z} from 'zod';
import {ApiError} from '../common/errors.js';
import {idSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';

/** What a template needs to show a form again with the shopper's input. */
export interface FormState {
  status?: number;
  /** A problem with the whole form. */
  alert?: string;
  values: Record<string, string>;
  errors?: Record<string, string>;
}

/** A form's body. Anything but text, such as a repeated field, counts as blank. */
export const formValuesSchema = z.record(z.string(), z.string().catch('')).catch({});

export function createFieldSchema(maxLength: number): z.ZodString {
  return z
    .string({error: 'Fill this in.'})
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !text.includes('\0'), 'Remove the unusual characters.');
}

export const shopperFormSchema = z.object({
  clientId: idSchema,
  name: createFieldSchema(LIMITS.nameLength).min(1, 'Enter your name.'),
  email: createFieldSchema(LIMITS.emailLength)
    .toLowerCase()
    .check(z.email('Enter an e-mail address like name@example.com.')),
  phone: createFieldSchema(LIMITS.shortTextLength).default(''),
  note: createFieldSchema(LIMITS.noteLength).default(''),
});

export function buildInvalidForm(values: FormState['values'], {issues}: z.ZodError): FormState {
  const errors = Object.fromEntries(issues.toReversed().map(issue => [String(issue.path[0]), issue.message]));
  return {status: 400, alert: 'Please check the details marked below.', values, errors};
}

/** Returns the form with the alert for `error`'s code. Rethrows an error that has none. */
export function buildRefusedForm(
  values: FormState['values'],
  error: unknown,
  alertsByCode: Record<string, string> = {},
): FormState {
  const alerts: Record<string, string> = {
    RATE_LIMITED: 'We’ve had a lot of requests from you. Please try again later, or contact the shop.',
    ...alertsByCode,
  };
  if (!(error instanceof ApiError) || !alerts[error.code]) throw error;
  return {status: error.statusCode, alert: alerts[error.code], values};
}
