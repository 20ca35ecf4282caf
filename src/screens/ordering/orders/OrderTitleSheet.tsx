import {useNavigation} from '@react-navigation/native';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/FormFields';
import {Sheet} from '../../../components/Sheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useToast} from '../../../hooks/useToast';
import {
  useCreatePurchaseOrderMutation,
  useLazyListPurchaseOrdersQuery,
  useUpdatePurchaseOrderMutation,
  type Title,
} from '../../../services/api';
import {createIntegerSchema} from '../../../utils/fieldSchemas';
import {formatCopies} from '../../../utils/text';
import {SupplierField, supplierIdSchema} from '../components/SupplierField';
import {OpenOrderList} from './OpenOrders';

const formSchema = z.object({supplierId: supplierIdSchema, qtyOrdered: createIntegerSchema(1, LIMITS.qty)});

/** Sets the title's quantity on the supplier's newest draft, or starts a draft with it. */
export function OrderTitleSheet({title, onClose}: {title: Title; onClose: () => void}) {
  const navigation = useNavigation();
  const clientId = useClientId();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [listOrders] = useLazyListPurchaseOrdersQuery();
  const [createOrder] = useCreatePurchaseOrderMutation();
  const [updateOrder] = useUpdatePurchaseOrderMutation();
  const {control, submitForm, isSubmitting, formError} = useAppForm({
    schema: formSchema,
    defaultValues: {supplierId: title.supplierId ?? '', qtyOrdered: '1'},
    async onSubmit({supplierId, qtyOrdered}) {
      const lines = [{titleId: title.id, qtyOrdered}];
      const [draft] = (await listOrders({supplierId, status: 'draft', limit: 1}).unwrap()).items;
      const request = draft
        ? updateOrder({id: draft.id, updatePurchaseOrderBody: {lines}})
        : createOrder({createPurchaseOrderBody: {clientId, supplierId, lines}});
      const {number} = await request.unwrap();
      showToast(`Draft order ${number} now has ${formatCopies(qtyOrdered)}`);
      onClose();
    },
  });

  function openSpecialOrderForm() {
    onClose();
    navigation.navigate('SpecialOrderForm', {titleId: title.id});
  }

  return (
    <Sheet
      title="Order"
      subtitle={title.title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Put on the next order"
            isLoading={isSubmitting}
            disabledReason={offlineReason}
            onPress={submitForm}
          />
          <Button
            variant="secondary"
            icon="bookmark-outline"
            label="Order for a customer"
            onPress={openSpecialOrderForm}
          />
        </>
      }>
      <OpenOrderList titleId={title.id} />
      <SupplierField control={control} name="supplierId" />
      <FormTextField
        control={control}
        name="qtyOrdered"
        kind="integer"
        label="Copies"
        hint="Replaces any quantity on this supplier’s draft."
        selectTextOnFocus
      />
      <Banner message={formError} />
    </Sheet>
  );
}
