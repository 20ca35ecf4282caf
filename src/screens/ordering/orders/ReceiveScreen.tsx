import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {sumBy} from '#domain/money';
import {getOutstandingQty} from '#domain/ordering';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormSwitchField, FormTextField} from '../../../components/form/FormFields';
import {FieldRow} from '../../../components/form/FormLayout';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/shell/Screen';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {usePermission} from '../../../hooks/useSession';
import {useSuppliers} from '../../../hooks/useSuppliers';
import type {RouteProps} from '../../../navigation/types';
import {
  useGetPurchaseOrderQuery,
  useReceivePurchaseOrderMutation,
  useReceiveWithoutOrderMutation,
  type DeliveryResult,
  type PurchaseOrder,
} from '../../../services/api';
import {parseApiError} from '../../../services/api/apiError';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {formatCopies, joinDetails} from '../../../utils/text';
import {SupplierField, supplierIdSchema} from '../components/SupplierField';
import type {LineDescription} from '../lineEditor/DraftLineRow';
import {listRequestLines, type DraftLine} from '../lineEditor/draftLines';
import {LineEditor} from '../lineEditor/LineEditor';
import {useDraftLines} from '../lineEditor/useDraftLines';
import {DeliveryResultSheet} from './DeliveryResultSheet';

const formSchema = z.object({
  supplierId: supplierIdSchema,
  reference: createTextSchema(LIMITS.shortTextLength),
  updatesCosts: z.boolean(),
});
type FormValues = z.infer<typeof formSchema>;

/** Lines that are still due come first. */
function listExpectedLines(order: PurchaseOrder | undefined): DraftLine[] {
  const lines = (order?.lines ?? []).map(line => ({
    id: line.titleId,
    title: line.title,
    qty: 0,
    unitCost: line.unitCost,
    outstandingQty: getOutstandingQty(line),
  }));
  return [...lines.filter(line => line.outstandingQty > 0), ...lines.filter(line => line.outstandingQty === 0)];
}

function describeOrderLine({title, qty, outstandingQty}: DraftLine): LineDescription {
  const subtitle = joinDetails(title.author, title.isbn, title.location);
  if (outstandingQty === undefined) return {subtitle, badges: [{tone: 'warning', label: 'Not on this order'}]};
  if (qty > outstandingQty) return {subtitle, badges: [{tone: 'warning', label: `${qty - outstandingQty} too many`}]};
  if (qty === outstandingQty) return {subtitle, badges: [{tone: 'success', label: 'All here'}]};
  return {
    subtitle,
    badges: [{tone: 'primary', label: qty === 0 ? `${outstandingQty} due` : `${qty} of ${outstandingQty}`}],
  };
}

function DeliveryForm({order, onFinished}: {order?: PurchaseOrder; onFinished: (orderId: string) => void}) {
  const clientId = useClientId();
  const canUpdateCosts = usePermission('prices:write');
  const {findSupplier} = useSuppliers();
  const [receiveOrder] = useReceivePurchaseOrderMutation();
  const [receiveWithoutOrder] = useReceiveWithoutOrderMutation();
  const [unconfirmedValues, setUnconfirmedValues] = useState<FormValues>();
  const [result, setResult] = useState<DeliveryResult>();
  const draft = useDraftLines(listExpectedLines(order));

  async function sendDelivery({supplierId, ...fields}: FormValues, isExcessConfirmed: boolean) {
    const body = {...fields, clientId, lines: listRequestLines(draft.lines, findSupplier(supplierId))};
    const request = order
      ? receiveOrder({id: order.id, receiveOrderBody: {...body, isExcessConfirmed}})
      : receiveWithoutOrder({receiveWithoutOrderBody: {...body, supplierId}});
    setResult(await request.unwrap());
  }

  const form = useAppForm({
    schema: formSchema,
    defaultValues: {supplierId: order?.supplierId ?? '', reference: '', updatesCosts: false},
    // The server detects the excess, because another till may have received a part of the order meanwhile.
    onSubmit: values =>
      sendDelivery(values, false).catch((error: unknown) => {
        if (parseApiError(error)?.code !== 'DELIVERY_EXCEEDS_ORDER') throw error;
        setUnconfirmedValues(values);
      }),
  });
  const {control} = form;
  const supplier = findSupplier(useWatch({control, name: 'supplierId'}));
  const fillOutstanding = () =>
    draft.setLines(lines => lines.map(line => ({...line, qty: Math.max(line.qty, line.outstandingQty ?? 0)})));

  return (
    <>
      <LineEditor
        draft={draft}
        form={form}
        supplier={supplier ?? order?.supplier}
        isSaved={Boolean(result)}
        describeLine={line => (order ? describeOrderLine(line) : {...describeOrderLine(line), badges: []})}
        emptyMessage="Scan each copy in the box. If you sent an order for these, open that order and choose Receive instead."
        submitLabel="Book in"
        tools={
          order && (
            <Button
              variant="tinted"
              className="grow"
              icon="check-all"
              label="Everything arrived"
              onPress={fillOutstanding}
            />
          )
        }>
        <FieldRow>
          {!order && <SupplierField control={control} name="supplierId" />}
          <FormTextField control={control} name="reference" kind="code" label="Delivery note number (optional)" />
        </FieldRow>
        {canUpdateCosts && (
          <FormSwitchField control={control} name="updatesCosts" label="Save these costs to the titles" />
        )}
      </LineEditor>
      {unconfirmedValues && !result && (
        <ConfirmSheet
          title="More than is due"
          message={`Some of these ${formatCopies(sumBy(draft.lines, line => line.qty))} weren’t ordered, or have been booked in already. Add them all to stock?`}
          cancelLabel="Check again"
          confirmLabel="Book in all"
          onConfirm={() => sendDelivery(unconfirmedValues, true)}
          onClose={() => setUnconfirmedValues(undefined)}
        />
      )}
      {result && <DeliveryResultSheet result={result} onClose={() => onFinished(result.purchaseOrder.id)} />}
    </>
  );
}

export function ReceiveScreen({navigation, route}: RouteProps<'Receive'>) {
  const orderQuery = useGetPurchaseOrderQuery(route.params ? {id: route.params.orderId} : skipToken);
  const showOrder = (selectedId: string) => navigation.popTo('Ordering', {tab: 'orders', selectedId});
  return (
    <Screen
      title={orderQuery.data ? `Receive order ${orderQuery.data.number}` : 'Book in a delivery'}
      onBack={() => navigation.goBack()}>
      {route.params ? (
        <QueryView query={orderQuery}>{order => <DeliveryForm order={order} onFinished={showOrder} />}</QueryView>
      ) : (
        <DeliveryForm onFinished={showOrder} />
      )}
    </Screen>
  );
}
