import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {sumBy} from '#domain/money';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormSwitchField, FormTextField} from '../../../components/form/FormFields';
import {FieldRow} from '../../../components/form/FormLayout';
import {useAppForm} from '../../../hooks/useAppForm';
import {usePermission} from '../../../hooks/useSession';
import {useSuppliers} from '../../../hooks/useSuppliers';
import {
  useReceivePurchaseOrderMutation,
  useReceiveWithoutOrderMutation,
  type DeliveryResult,
  type PurchaseOrder,
} from '../../../services/api';
import {parseApiError} from '../../../services/api/apiError';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {formatCopies} from '../../../utils/text';
import {SupplierField, supplierIdSchema} from '../components/SupplierField';
import {listRequestLines} from '../lineEditor/draftLines';
import {LineEditor} from '../lineEditor/LineEditor';
import {useDraftLines} from '../lineEditor/useDraftLines';
import {describeDeliveryLine, fillOutstandingQty, listCountedLines, listDeliveryLines} from './deliveryLines';
import {DeliveryResultSheet} from './DeliveryResultSheet';
import {useDeliveryCount} from './useDeliveryCount';

const formSchema = z.object({
  supplierId: supplierIdSchema,
  reference: createTextSchema(LIMITS.shortTextLength),
  updatesCosts: z.boolean(),
});
type FormValues = z.infer<typeof formSchema>;

interface DeliveryFormProps {
  /** Undefined for a delivery without an order. */
  order?: PurchaseOrder;
  onFinished: (orderId: string) => void;
}

/** Counts a delivery and books it in. The count is stored on the device until then. */
export function DeliveryForm({order, onFinished}: DeliveryFormProps) {
  const {storedCount, storeCount, removeCount} = useDeliveryCount(order);
  const [clientId] = useState(() => storedCount?.clientId ?? createUuid());
  const canUpdateCosts = usePermission('prices:write');
  const {findSupplier} = useSuppliers();
  const [receiveOrder] = useReceivePurchaseOrderMutation();
  const [receiveWithoutOrder] = useReceiveWithoutOrderMutation();
  const [unconfirmedValues, setUnconfirmedValues] = useState<FormValues>();
  const [result, setResult] = useState<DeliveryResult>();
  const draft = useDraftLines(listDeliveryLines(order, storedCount));

  async function sendDelivery({supplierId: selectedId, ...fields}: FormValues, isExcessConfirmed: boolean) {
    const body = {...fields, clientId, lines: listRequestLines(draft.lines, findSupplier(selectedId))};
    const request = order
      ? receiveOrder({id: order.id, receiveOrderBody: {...body, isExcessConfirmed}})
      : receiveWithoutOrder({receiveWithoutOrderBody: {...body, supplierId: selectedId}});
    setResult(await request.unwrap());
  }

  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      supplierId: order?.supplierId ?? storedCount?.supplierId ?? '',
      reference: storedCount?.reference ?? '',
      updatesCosts: canUpdateCosts && Boolean(storedCount?.updatesCosts),
    },
    // The server detects the excess, because another till may have received a part of the order meanwhile.
    onSubmit: values =>
      sendDelivery(values, false).catch((error: unknown) => {
        if (parseApiError(error)?.code !== 'DELIVERY_EXCEEDS_ORDER') throw error;
        setUnconfirmedValues(values);
      }),
  });
  const {control} = form;
  const [supplierId, reference, updatesCosts] = useWatch({control, name: ['supplierId', 'reference', 'updatesCosts']});

  useEffect(() => {
    const lines = listCountedLines(draft.lines);
    if (result || lines.length === 0) removeCount();
    else storeCount({clientId, supplierId, reference, updatesCosts, lines});
  }, [draft.lines, clientId, supplierId, reference, updatesCosts, result, storeCount, removeCount]);

  return (
    <>
      <LineEditor
        draft={draft}
        form={form}
        supplier={order?.supplier ?? findSupplier(supplierId)}
        isStored
        describeLine={line => describeDeliveryLine(line, order)}
        emptyMessage="Scan each copy in the box. If you sent an order for these, open that order and choose Receive instead."
        submitLabel="Book in"
        tools={
          order && (
            <Button
              variant="tinted"
              className="grow"
              icon="check-all"
              label="Everything arrived"
              onPress={() => draft.setLines(fillOutstandingQty)}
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
