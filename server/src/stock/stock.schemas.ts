import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {createTextSchema, idSchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {MOVEMENT_REASONS} from '../domain/stock.js';

export const adjustStockSchema = z
  .object({
    clientId: idSchema,
    qty: z
      .int32()
      .min(-LIMITS.stock)
      .max(LIMITS.stock)
      .refine(qty => qty !== 0, 'must not be 0'),
    reason: createTextSchema(LIMITS.noteLength).min(1),
  })
  .meta({id: 'AdjustStockBody'});
export type AdjustStockBody = z.infer<typeof adjustStockSchema>;

export const movementSchema = z
  .object({
    id: z.string(),
    titleId: z.string(),
    qty: z.int(),
    reservedQty: z.int(),
    reason: z.enum(MOVEMENT_REASONS),
    refId: z.string().nullable(),
    refNumber: z.int().nullable(),
    note: z.string(),
    staffId: z.string().nullable(),
    staff: z.object({name: z.string()}).nullable(),
    at: timestampSchema,
  })
  .meta({id: 'StockMovement'});

export const movementPageSchema = createPageSchema(movementSchema).meta({id: 'StockMovementPage'});
