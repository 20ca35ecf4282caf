import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {Text} from '../../../components/Text';
import {useAppForm} from '../../../hooks/useAppForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useToast} from '../../../hooks/useToast';
import {useCancelWebOrderMutation, useMarkWebOrderShippedMutation, type WebOrder} from '../../../services/api';
import {createTextSchema} from '../../../utils/fieldSchemas';

interface OrderSheetProps {
  order: WebOrder;
  onClose: () => void;
}

const shipFormSchema = z.object({tracking: createTextSchema(LIMITS.noteLength)});
const cancelFormSchema = z.object({note: createTextSchema(LIMITS.noteLength)});

export function ShipOrderSheet({order, onClose}: OrderSheetProps) {
  const showToast = useToast();
  const [markShipped] = useMarkWebOrderShippedMutation();
  const {control, ...formStatus} = useAppForm({
    schema: shipFormSchema,
    defaultValues: {tracking: ''},
    async onSubmit(shipWebOrderBody) {
      await markShipped({id: order.id, shipWebOrderBody}).unwrap();
      showToast(`Order ${order.number} is shipped`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Ship order ${order.number}`}
      subtitle={order.shopperName}
      onClose={onClose}
      form={formStatus}
      submitLabel="Mark shipped">
      <FormTextField
        control={control}
        name="tracking"
        label="Tracking (optional)"
        hint="The carrier and number, or a link. It is e-mailed to the shopper."
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}

export function CancelOrderSheet({order, onClose}: OrderSheetProps) {
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const [cancelOrder] = useCancelWebOrderMutation();
  const {control, ...formStatus} = useAppForm({
    schema: cancelFormSchema,
    defaultValues: {note: ''},
    async onSubmit(cancelWebOrderBody) {
      await cancelOrder({id: order.id, cancelWebOrderBody}).unwrap();
      showToast(`Order ${order.number} is cancelled`);
      onClose();
    },
  });
  const isPaid = order.paymentRef !== null;
  return (
    <FormSheet
      title={`Cancel order ${order.number}?`}
      subtitle={order.shopperName}
      onClose={onClose}
      form={formStatus}
      isDestructive
      submitLabel={isPaid ? `Cancel and refund ${formatMoney(order.total)}` : 'Cancel order'}>
      <Text color="textSecondary">
        {isPaid ? 'The payment goes back to the shopper’s card.' : 'Nothing has been paid.'} Any reserved books go back
        on sale.
      </Text>
      <FormTextField control={control} name="note" kind="multiline" label="Message to the shopper (optional)" />
    </FormSheet>
  );
}
