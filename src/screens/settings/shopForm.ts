import currencyCodes from 'currency-codes';
import moment from 'moment-timezone';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {createIntegerSchema, createTextSchema, percentSchema} from '../../utils/fieldSchemas';

export const CURRENCY_OPTIONS = currencyCodes.data.map(({code, currency}) => ({
  value: code,
  label: `${code} · ${currency}`,
}));

export function getTimeZoneOptions() {
  return moment.tz.names().map(name => ({value: name, label: name.replaceAll('_', ' ')}));
}

/** The fields that shop setup and shop settings share. */
export const shopFormSchema = z.object({
  name: createTextSchema(LIMITS.nameLength, 'Enter the shop’s name.'),
  currency: z.string(),
  timeZone: z.string(),
  taxRatePct: percentSchema,
  returnsDays: createIntegerSchema(0, LIMITS.returnsDays),
  receiptFooter: createTextSchema(LIMITS.noteLength),
});

export type ShopFormInput = z.input<typeof shopFormSchema>;
