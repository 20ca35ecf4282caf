import {z} from 'zod';
import {textSearchSchema} from '../common/list-filters.js';
import {createPageSchema} from '../common/pagination.js';
import {amountSchema, createTextSchema, idSchema, qtySchema, timestampSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {MAX_DOCUMENT_LINE_COUNT, PURCHASE_ORDER_STATUSES} from '../domain/ordering.js';
import {specialOrderSchema} from '../special-orders/special-orders.schemas.js';
import {createLinesSchema, lineTitleSchema, supplierSchema} from '../suppliers/suppliers.schemas.js';

const orderLineSchema = z.object({titleId: idSchema, qtyOrdered: qtySchema, unitCost: amountSchema.optional()});
export type OrderLineInput = z.infer<typeof orderLineSchema>;

export const createPurchaseOrderSchema = z
  .object({
    clientId: idSchema,
    supplierId: idSchema,
    note: createTextSchema(LIMITS.noteLength).optional(),
    lines: createLinesSchema(orderLineSchema),
  })
  .meta({id: 'CreatePurchaseOrderBody'});
export type CreatePurchaseOrderBody = z.infer<typeof createPurchaseOrderSchema>;

/** Lines that are not named stay as they are, so that two people can work on one draft. */
export const updatePurchaseOrderSchema = createPurchaseOrderSchema
  .omit({clientId: true})
  .extend({removedTitleIds: z.array(idSchema).max(MAX_DOCUMENT_LINE_COUNT)})
  .partial()
  .meta({id: 'UpdatePurchaseOrderBody'});
export type UpdatePurchaseOrderBody = z.infer<typeof updatePurchaseOrderSchema>;

export const listPurchaseOrdersSchema = textSearchSchema.extend({
  status: z.enum(PURCHASE_ORDER_STATUSES).optional(),
  supplierId: idSchema.optional(),
});
export type ListPurchaseOrdersQuery = z.infer<typeof listPurchaseOrdersSchema>;

const purchaseOrderSummarySchema = z
  .object({
    id: z.string(),
    number: z.int(),
    status: z.enum(PURCHASE_ORDER_STATUSES),
    supplierId: z.string(),
    supplier: supplierSchema,
    note: z.string(),
    qtyOrdered: z.int(),
    qtyReceived: z.int(),
    qtyOutstanding: z.int(),
    total: z.number(),
    createdAt: timestampSchema,
    sentAt: timestampSchema.nullable(),
    dueDate: z.string().nullable(),
  })
  .meta({id: 'PurchaseOrderSummary'});

export const purchaseOrderPageSchema = createPageSchema(purchaseOrderSummarySchema).meta({id: 'PurchaseOrderPage'});

export const purchaseOrderSchema = purchaseOrderSummarySchema
  .extend({
    lines: z.array(
      z
        .object({
          poId: z.string(),
          titleId: z.string(),
          title: lineTitleSchema,
          qtyOrdered: z.int(),
          qtyReceived: z.int(),
          unitCost: z.int(),
        })
        .meta({id: 'PurchaseOrderLine'}),
    ),
    deliveries: z.array(
      z.object({
        id: z.string(),
        reference: z.string(),
        qty: z.int(),
        staff: z.object({name: z.string()}),
        at: timestampSchema,
      }),
    ),
  })
  .meta({id: 'PurchaseOrder'});

const deliverySchema = z.object({
  clientId: idSchema,
  reference: createTextSchema(LIMITS.shortTextLength).optional(),
  lines: createLinesSchema(z.object({titleId: idSchema, qty: qtySchema, unitCost: amountSchema.optional()})).min(1),
  /** Makes each line's cost the title's cost. */
  updatesCosts: z.boolean().optional(),
});
export type DeliveryInput = z.infer<typeof deliverySchema>;

export const receiveOrderSchema = deliverySchema
  .extend({isExcessConfirmed: z.boolean().optional()})
  .meta({id: 'ReceiveOrderBody'});
export type ReceiveOrderBody = z.infer<typeof receiveOrderSchema>;

export const receiveWithoutOrderSchema = deliverySchema
  .extend({supplierId: idSchema})
  .meta({id: 'ReceiveWithoutOrderBody'});
export type ReceiveWithoutOrderBody = z.infer<typeof receiveWithoutOrderSchema>;

export const deliveryResultSchema = z
  .object({
    qty: z.int(),
    purchaseOrder: purchaseOrderSummarySchema,
    allocations: z.array(z.object({qty: z.int(), specialOrder: specialOrderSchema})),
  })
  .meta({id: 'DeliveryResult'});

export const suggestionsQuerySchema = z.object({
  basis: z.enum(['reorderLevel', 'sales']).default('reorderLevel'),
  /** The `sales` basis counts from the last order sent to this supplier. */
  supplierId: idSchema.optional(),
  /** `supplier` leaves out titles whose preferred supplier is not `supplierId`. */
  scope: z.enum(['shop', 'supplier']).default('shop'),
  /** The draft being edited, whose lines are not subtracted. */
  excludedOrderId: idSchema.optional(),
});
export type SuggestionsQuery = z.infer<typeof suggestionsQuerySchema>;

export const lookUpTitlesSchema = z
  .object({titleIds: z.array(idSchema).max(MAX_DOCUMENT_LINE_COUNT), excludedOrderId: idSchema.optional()})
  .meta({id: 'LookUpTitlesBody'});
export type LookUpTitlesBody = z.infer<typeof lookUpTitlesSchema>;

const titleDemandSchema = lineTitleSchema
  .extend({
    reorderLevel: z.int().nullable(),
    /** Outstanding on sent orders. */
    onOrderQty: z.int(),
    draftQty: z.int(),
    specialOrderQty: z.int(),
    recentlySoldQty: z.int(),
    suggestedQty: z.int(),
  })
  .meta({id: 'TitleDemand'});

export const titleDemandListSchema = z
  .object({items: z.array(titleDemandSchema), remainingCount: z.int()})
  .meta({id: 'TitleDemandList'});
export type TitleDemandList = z.infer<typeof titleDemandListSchema>;

export const openOrderLinesSchema = z
  .object({
    items: z.array(
      z
        .object({
          purchaseOrderId: z.string(),
          number: z.int(),
          status: z.enum(PURCHASE_ORDER_STATUSES),
          supplierName: z.string(),
          dueDate: z.string().nullable(),
          qtyOutstanding: z.int(),
        })
        .meta({id: 'OpenOrderLine'}),
    ),
  })
  .meta({id: 'OpenOrderLines'});
export type OpenOrderLines = z.infer<typeof openOrderLinesSchema>;
