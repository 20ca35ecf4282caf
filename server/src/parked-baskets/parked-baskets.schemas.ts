import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {
  amountSchema,
  createTextSchema,
  idSchema,
  inputTimestampSchema,
  percentSchema,
  qtySchema,
  timestampSchema,
} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {RESERVATION_KINDS} from '../domain/sales.js';

const lineSchema = z.object({
  id: idSchema,
  titleId: idSchema,
  title: createTextSchema(LIMITS.titleLength),
  qty: qtySchema,
  unitPrice: amountSchema,
  discountPct: percentSchema,
  taxRatePct: percentSchema.nullable(),
  reservedQty: qtySchema.optional(),
});

const reservationSchema = z.object({kind: z.enum(RESERVATION_KINDS), id: idSchema}).nullable();

export const parkBasketSchema = z
  .object({
    clientId: idSchema,
    label: createTextSchema(LIMITS.nameLength).min(1),
    lines: z.array(lineSchema).min(1).max(LIMITS.saleLineCount),
    reservation: reservationSchema.default(null),
    customerId: idSchema.nullable().default(null),
    parkedAt: inputTimestampSchema.optional(),
  })
  .meta({id: 'ParkBasketBody'});
export type ParkBasketBody = z.infer<typeof parkBasketSchema>;

export const parkedBasketSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    label: z.string(),
    lines: z.array(lineSchema),
    reservation: reservationSchema,
    customer: z.object({id: z.string(), name: z.string(), discountPct: z.number()}).nullable(),
    parkedAt: timestampSchema,
  })
  .meta({id: 'ParkedBasket'});

export const parkedBasketPageSchema = createPageSchema(parkedBasketSchema).meta({id: 'ParkedBasketPage'});
