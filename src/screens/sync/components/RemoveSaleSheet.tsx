import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {buildReceipt} from '#domain/receipt';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {ReceiptCard} from '../../../components/ReceiptCard';
import {Text} from '../../../components/Text';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useAppForm} from '../../../hooks/useAppForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useRecordRemovedSaleMutation, type RecordRemovedSaleBody} from '../../../services/api';
import {getQueuedAmount, type QueuedSale} from '../../../sync/SaleQueue';
import {createTextSchema} from '../../../utils/fieldSchemas';

const formSchema = z.object({reason: createTextSchema(LIMITS.noteLength, 'Say why the sale is removed.')});

function buildRemovalRecord(entry: QueuedSale, reason: string): RecordRemovedSaleBody {
  return {
    clientId: entry.receiptSale.clientId,
    queueEntryJson: JSON.stringify(entry),
    lines: entry.receiptSale.lines.map(({title, qty}) => ({title, qty})),
    amount: getQueuedAmount(entry),
    soldAt: entry.receiptSale.createdAt,
    reason,
  };
}

/** The queue holds the only record of a refused sale, so the sale leaves it only once the server has stored a copy. */
export function RemoveSaleSheet({entry, onClose}: {entry: QueuedSale; onClose: () => void}) {
  const {saleQueue} = useShopSync();
  const {formatDateTime} = useFormatters();
  const showToast = useToast();
  const [recordRemovedSale] = useRecordRemovedSaleMutation();
  const receipt = buildReceipt(entry.receiptSale, useShop(), formatDateTime(entry.receiptSale.createdAt));
  const {control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {reason: ''},
    async onSubmit({reason}) {
      await recordRemovedSale({recordRemovedSaleBody: buildRemovalRecord(entry, reason)}).unwrap();
      await saleQueue.removeRefusedSale(entry.body.clientId);
      showToast(`${receipt.code} moved to Removed`);
    },
  });

  return (
    <FormSheet title="Remove this sale?" form={formStatus} submitLabel="Remove sale" onClose={onClose}>
      <Text color="textSecondary">
        It stays on record under Removed, with your name and reason, but isn’t counted. Unless Sales lists it as paid,
        ring it up again so that takings and stock are right.
      </Text>
      <FormTextField control={control} name="reason" label="Reason" />
      <ReceiptCard receipt={receipt} />
    </FormSheet>
  );
}
