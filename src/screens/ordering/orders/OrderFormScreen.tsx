import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {RECENT_SALES_DAYS} from '#domain/ordering';
import {getAvailableStock} from '#domain/stock';
import {FormTextField} from '../../../components/form/FormFields';
import {FieldRow} from '../../../components/form/FormLayout';
import {SwitchField} from '../../../components/form/SwitchField';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/shell/Screen';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useSuppliers} from '../../../hooks/useSuppliers';
import {useToast} from '../../../hooks/useToast';
import type {RouteProps} from '../../../navigation/types';
import {
  useCreatePurchaseOrderMutation,
  useGetPurchaseOrderQuery,
  useUpdatePurchaseOrderMutation,
  type PurchaseOrder,
  type Supplier,
} from '../../../services/api';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {joinDetails} from '../../../utils/text';
import {SupplierField, supplierIdSchema} from '../components/SupplierField';
import type {LineDescription} from '../lineEditor/DraftLineRow';
import {listRequestLines, type DraftLine} from '../lineEditor/draftLines';
import {LineEditor} from '../lineEditor/LineEditor';
import {useDraftLines, type Draft} from '../lineEditor/useDraftLines';
import {SuggestButton} from './SuggestButton';
import {useSavedLineDemand} from './useSavedLineDemand';

const formSchema = z.object({supplierId: supplierIdSchema, note: createTextSchema(LIMITS.noteLength)});

function describeLine({title, demand}: DraftLine): LineDescription {
  const {onOrderQty = 0, draftQty = 0, specialOrderQty = 0, reorderLevel = null} = demand ?? {};
  return {
    subtitle: joinDetails(
      title.author,
      `${getAvailableStock(title)} in stock`,
      demand && (reorderLevel === null ? 'no reorder level' : `reorder at ${reorderLevel}`),
      demand && `${demand.recentlySoldQty} sold in ${RECENT_SALES_DAYS} days`,
    ),
    badges: [
      specialOrderQty > 0 && {tone: 'warning', label: `${specialOrderQty} for a customer`},
      onOrderQty > 0 && {tone: 'primary', label: `${onOrderQty} on order`},
      draftQty > 0 && {tone: 'neutral', label: `${draftQty} on another draft`},
    ],
  };
}

/** Leaves out unchanged lines, so that saving does not undo another person's changes to them. */
function listLineChanges({lines, originalLines}: Draft, supplier: Supplier | undefined) {
  const unchangedLines = new Set(originalLines);
  const remainingIds = new Set(lines.map(line => line.id));
  return {
    lines: listRequestLines(
      lines.filter(line => !unchangedLines.has(line)),
      supplier,
    ).map(({qty, ...line}) => ({...line, qtyOrdered: qty})),
    removedTitleIds: originalLines.map(line => line.id).filter(id => !remainingIds.has(id)),
  };
}

interface OrderFormProps {
  order?: PurchaseOrder;
  defaultSupplierId?: string;
  onSaved: (orderId: string) => void;
}

function OrderForm({order, defaultSupplierId = '', onSaved}: OrderFormProps) {
  const clientId = useClientId();
  const showToast = useToast();
  const {findSupplier} = useSuppliers();
  const [createOrder] = useCreatePurchaseOrderMutation();
  const [updateOrder] = useUpdatePurchaseOrderMutation();
  const [isSupplierOnly, setIsSupplierOnly] = useState(false);
  const draft = useDraftLines(
    (order?.lines ?? []).map(({title, qtyOrdered, unitCost}) => ({id: title.id, title, qty: qtyOrdered, unitCost})),
    order?.id,
  );
  const savedLineDemand = useSavedLineDemand(order);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {supplierId: order?.supplierId ?? defaultSupplierId, note: order?.note ?? ''},
    async onSubmit(fields) {
      const {lines, removedTitleIds} = listLineChanges(draft, findSupplier(fields.supplierId));
      const request = order
        ? updateOrder({id: order.id, updatePurchaseOrderBody: {...fields, lines, removedTitleIds}})
        : createOrder({createPurchaseOrderBody: {...fields, lines, clientId}});
      const {id, number} = await request.unwrap();
      showToast(`Order ${number} saved`);
      onSaved(id);
    },
  });
  const supplier = findSupplier(useWatch({control: form.control, name: 'supplierId'}));
  const query = {
    supplierId: supplier?.id,
    scope: isSupplierOnly ? 'supplier' : 'shop',
    excludedOrderId: order?.id,
  } as const;

  return (
    <LineEditor
      draft={draft}
      form={form}
      supplier={supplier}
      describeLine={line => describeLine({demand: savedLineDemand.get(line.id), ...line})}
      emptyMessage="Search, scan, or let auto-suggest add what is running low and what customers are waiting for."
      submitLabel="Save order"
      tools={
        <>
          <SuggestButton draft={draft} query={query} basis="reorderLevel" />
          <SuggestButton draft={draft} query={query} basis="sales" />
        </>
      }>
      <FieldRow>
        <SupplierField control={form.control} name="supplierId" />
        <FormTextField control={form.control} name="note" label="Note to the supplier (optional)" />
      </FieldRow>
      {supplier && (
        <SwitchField label="Suggest only this supplier’s titles" value={isSupplierOnly} onChange={setIsSupplierOnly} />
      )}
    </LineEditor>
  );
}

export function OrderFormScreen({navigation, route}: RouteProps<'OrderForm'>) {
  const {orderId, supplierId} = route.params ?? {};
  const orderQuery = useGetPurchaseOrderQuery(orderId ? {id: orderId} : skipToken);
  const showOrder = (selectedId: string) => navigation.popTo('Ordering', {tab: 'orders', selectedId});
  return (
    <Screen title={orderId ? 'Edit order' : 'New order'} onBack={() => navigation.goBack()}>
      {orderId ? (
        <QueryView query={orderQuery}>{order => <OrderForm order={order} onSaved={showOrder} />}</QueryView>
      ) : (
        <OrderForm defaultSupplierId={supplierId} onSaved={showOrder} />
      )}
    </Screen>
  );
}
