import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {timestampSchema} from '../common/schemas.js';

const priceDifferenceSchema = z
  .object({
    /** The sale's id. */
    id: z.string(),
    receiptNo: z.int().nullable(),
    createdAt: timestampSchema,
    lines: z.array(z.object({id: z.string(), title: z.string(), qty: z.int(), unitPrice: z.int(), listPrice: z.int()})),
  })
  .meta({id: 'PriceDifference'});

export const priceDifferencePageSchema = createPageSchema(priceDifferenceSchema).meta({id: 'PriceDifferencePage'});
