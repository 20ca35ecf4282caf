import {z} from 'zod';
import {LIMITS} from '../domain/limits.js';
import type {OrderRequest} from '../web-orders/checkout.service.js';
import {decodeBasket} from './basket-cookie.js';
import type {CheckoutOption} from './checkout-options.js';
import {createFieldSchema, shopperFormSchema} from './forms.js';

const NO_ADDRESS_SCHEMA = z.object({}).transform(() => ({address: null}));

const ADDRESS_SCHEMA = z
  .object({
    street: createFieldSchema(LIMITS.noteLength).min(1, 'Enter the street address.'),
    town: createFieldSchema(LIMITS.nameLength).min(1, 'Enter the town or city.'),
    postcode: createFieldSchema(LIMITS.shortTextLength).min(1, 'Enter the postcode.'),
  })
  .transform(({street, town, postcode}) => ({address: `${street.replaceAll('\r', '')}\n${town} ${postcode}`}));

/** The form carries the lines and subtotal that the shopper saw, so a change in another tab cannot alter the order. */
export function parseCheckoutForm(
  values: Record<string, string>,
  options: CheckoutOption[],
): z.ZodSafeParseResult<OrderRequest> {
  const option = options.find(({id}) => id === values.option);
  return shopperFormSchema
    .extend({
      option: z.custom<CheckoutOption>(Boolean, 'Choose how you would like your books.'),
      lines: z.string().transform(decodeBasket),
      subtotal: z.coerce.number().int(),
    })
    .and(option?.fulfilment === 'ship' ? ADDRESS_SCHEMA : NO_ADDRESS_SCHEMA)
    .transform(form => ({
      clientId: form.clientId,
      shopperName: form.name,
      shopperEmail: form.email,
      shopperPhone: form.phone,
      note: form.note,
      address: form.address,
      fulfilment: form.option.fulfilment,
      paymentMethod: form.option.paymentMethod,
      lines: form.lines,
      expectedSubtotal: form.subtotal,
    }))
    .safeParse({...values, option});
}
