import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {createPageSchema} from '../common/pagination.js';
import {amountSchema, createTextSchema, idSchema, qtySchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {SUPPLIER_RETURN_STATUSES} from '../domain/ordering.js';
import {createLinesSchema, lineTitleSchema, supplierSchema} from '../suppliers/suppliers.schemas.js';

const referenceSchema = createTextSchema(LIMITS.shortTextLength).optional();

export const supplierReturnDraftSchema = z
  .object({
    supplierId: idSchema,
    authorisationRef: referenceSchema,
    lines: createLinesSchema(z.object({titleId: idSchema, qty: qtySchema, unitCost: amountSchema.optional()})).min(1),
  })
  .meta({id: 'SupplierReturnDraft'});
export type SupplierReturnDraft = z.infer<typeof supplierReturnDraftSchema>;

export const createSupplierReturnSchema = supplierReturnDraftSchema
  .extend({clientId: idSchema})
  .meta({id: 'CreateSupplierReturnBody'});
export type CreateSupplierReturnBody = z.infer<typeof createSupplierReturnSchema>;

export const shipSupplierReturnSchema = z
  .object({authorisationRef: referenceSchema})
  .meta({id: 'ShipSupplierReturnBody'});
export type ShipSupplierReturnBody = z.infer<typeof shipSupplierReturnSchema>;

export const supplierCreditSchema = z
  .object({
    /** The total so far, so that a repeat changes nothing and a mistake can be corrected. */
    receivedCredit: amountSchema,
    creditRef: referenceSchema,
    /** Ends the return although less than the expected credit has been received. */
    isFinal: z.boolean().optional(),
  })
  .meta({id: 'SupplierCreditBody'});
export type SupplierCreditBody = z.infer<typeof supplierCreditSchema>;

export const listSupplierReturnsSchema = textSearchSchema.extend({status: z.enum(SUPPLIER_RETURN_STATUSES).optional()});
export type ListSupplierReturnsQuery = z.infer<typeof listSupplierReturnsSchema>;

const supplierReturnSummarySchema = z
  .object({
    id: z.string(),
    number: z.int(),
    status: z.enum(SUPPLIER_RETURN_STATUSES),
    supplierId: z.string(),
    supplier: supplierSchema,
    authorisationRef: z.string(),
    qty: z.int(),
    expectedCredit: z.number(),
    receivedCredit: z.int(),
    creditRef: z.string(),
    createdAt: timestampSchema,
    shippedAt: timestampSchema.nullable(),
  })
  .meta({id: 'SupplierReturnSummary'});

export const supplierReturnPageSchema = createPageSchema(supplierReturnSummarySchema).meta({id: 'SupplierReturnPage'});

export const supplierReturnSchema = supplierReturnSummarySchema
  .extend({lines: z.array(z.object({titleId: z.string(), title: lineTitleSchema, qty: z.int(), unitCost: z.int()}))})
  .meta({id: 'SupplierReturn'});
