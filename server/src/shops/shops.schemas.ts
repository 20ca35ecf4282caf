import currencyCodes from 'currency-codes';
import moment from 'moment-timezone';
import {z} from 'zod';
import {amountSchema, createTextSchema, percentSchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';

const shopFieldsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1),
  currency: z.string().refine(code => currencyCodes.codes().includes(code), 'must be an ISO 4217 code'),
  taxRatePct: percentSchema,
  returnsDays: z.int32().min(0).max(LIMITS.returnsDays),
  managerRefundLimit: amountSchema,
  receiptFooter: createTextSchema(LIMITS.noteLength),
  timeZone: z.string().refine(name => moment.tz.names().includes(name), 'must be an IANA time zone'),
  address: createTextSchema(LIMITS.noteLength),
  phone: createTextSchema(LIMITS.shortTextLength),
  taxNumber: createTextSchema(LIMITS.shortTextLength),
});

export const updateShopSchema = shopFieldsSchema.partial().meta({id: 'UpdateShopBody'});
export type UpdateShopBody = z.infer<typeof updateShopSchema>;

export const createShopSchema = shopFieldsSchema
  .partial()
  .required({name: true, currency: true, taxRatePct: true})
  .extend({ownerName: createTextSchema(LIMITS.nameLength).optional()})
  .meta({id: 'CreateShopBody'});
export type CreateShopBody = z.infer<typeof createShopSchema>;

export const shopSchema = z
  .object({
    id: z.string(),
    slug: z.string(),
    name: z.string(),
    currency: z.string(),
    taxRatePct: z.number(),
    returnsDays: z.int(),
    managerRefundLimit: z.int(),
    receiptFooter: z.string(),
    timeZone: z.string(),
    address: z.string(),
    phone: z.string(),
    taxNumber: z.string(),
    webPublished: z.boolean(),
    webBlurb: z.string(),
    shippingFee: z.int(),
    createdAt: timestampSchema,
  })
  .meta({id: 'Shop'});
