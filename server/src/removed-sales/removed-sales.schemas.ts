import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {createTextSchema, idSchema, inputTimestampSchema, qtySchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';

const MAX_QUEUE_ENTRY_LENGTH = 600_000;

export const recordRemovedSaleSchema = z
  .object({
    clientId: idSchema,
    queueEntryJson: createTextSchema(MAX_QUEUE_ENTRY_LENGTH).min(1),
    lines: z.array(z.object({title: createTextSchema(LIMITS.titleLength), qty: qtySchema})).max(LIMITS.saleLineCount),
    // Not `amountSchema`: a sale can be refused for exceeding it.
    amount: z.int().min(0),
    soldAt: inputTimestampSchema,
    reason: createTextSchema(LIMITS.noteLength).min(1),
  })
  .meta({id: 'RecordRemovedSaleBody'});
export type RecordRemovedSaleBody = z.infer<typeof recordRemovedSaleSchema>;

const removedSaleSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    lines: z.array(z.object({title: z.string(), qty: z.int()})),
    amount: z.int(),
    soldAt: timestampSchema,
    reason: z.string(),
    removedBy: z.object({name: z.string()}),
    removedAt: timestampSchema,
  })
  .meta({id: 'RemovedSale'});

export const removedSalePageSchema = createPageSchema(removedSaleSchema).meta({id: 'RemovedSalePage'});
