import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {formatDecimal} from '#domain/money';
import type {Customer} from '../../services/api';
import {
  allowBlank,
  createMoneySchema,
  createTextSchema,
  optionalEmailSchema,
  percentSchema,
} from '../../utils/fieldSchemas';

export const contactFormSchema = z.object({
  name: createTextSchema(LIMITS.nameLength, 'Enter a name.'),
  email: optionalEmailSchema,
  phone: createTextSchema(LIMITS.shortTextLength),
});

export function createCustomerFormSchema(currency: string) {
  const optionalMoneySchema = allowBlank(createMoneySchema(currency)).transform(amount => amount ?? 0);
  return contactFormSchema.extend({
    address: createTextSchema(LIMITS.noteLength),
    notes: createTextSchema(LIMITS.noteLength),
    creditLimitMinor: optionalMoneySchema,
    discountPct: allowBlank(percentSchema).transform(percent => percent ?? 0),
    openingBalanceMinor: optionalMoneySchema,
  });
}

type CustomerFormInput = z.input<ReturnType<typeof createCustomerFormSchema>>;
export type CustomerFormOutput = z.output<ReturnType<typeof createCustomerFormSchema>>;

/** Returns the form's values for `customer`, or blank ones without it. */
export function getCustomerInput(customer: Customer | undefined, currency: string): CustomerFormInput {
  return {
    name: customer?.name ?? '',
    email: customer?.email ?? '',
    phone: customer?.phone ?? '',
    address: customer?.address ?? '',
    notes: customer?.notes ?? '',
    creditLimitMinor: customer?.creditLimitMinor ? formatDecimal(customer.creditLimitMinor, currency) : '',
    discountPct: customer?.discountPct ? String(customer.discountPct) : '',
    openingBalanceMinor: '',
  };
}
