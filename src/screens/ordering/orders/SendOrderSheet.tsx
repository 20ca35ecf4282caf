import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {createOptions} from '../../../components/form/SelectField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useSendPurchaseOrderMutation, type PurchaseOrder} from '../../../services/api';
import {createPurchaseOrderCsv, createPurchaseOrderPdf} from '../../../services/documents/supplierDocuments';
import {joinDetails} from '../../../utils/text';

type FileFormat = 'pdf' | 'csv' | 'none';

const FORMAT_OPTIONS = createOptions<FileFormat>({pdf: 'PDF', csv: 'CSV', none: 'No file'});
const FORMAT_HINTS: Record<FileFormat, string> = {
  pdf: 'A printable order, to e-mail to your supplier or rep.',
  csv: 'ISBNs and quantities, to upload to a wholesaler’s website.',
  none: 'For an order that you placed by phone or in person.',
};

/** Shares an order. A draft is marked as sent first, so that the file cannot differ from the record. */
export function SendOrderSheet({order, onClose}: {order: PurchaseOrder; onClose: () => void}) {
  const shop = useShop();
  const {files} = useServices();
  const showToast = useToast();
  const [sendOrder] = useSendPurchaseOrderMutation();
  const [isDraft] = useState(order.status === 'draft');
  const [format, setFormat] = useState<FileFormat>('pdf');
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => {
      const sentOrder = isDraft ? await sendOrder({id: order.id}).unwrap() : order;
      if (format === 'pdf') await files.shareFile(await createPurchaseOrderPdf(files, shop, sentOrder));
      if (format === 'csv') await files.shareFile(createPurchaseOrderCsv(shop, sentOrder));
      if (isDraft) showToast(`Order ${order.number} is marked as sent`);
      onClose();
    },
    {errorDisplay: 'inline'},
  );
  return (
    <Sheet
      title={`${isDraft ? 'Send' : 'Share'} order ${order.number}`}
      subtitle={joinDetails(order.supplier.name, order.supplier.email)}
      footer={
        <Button
          label={format === 'none' ? 'Mark as sent' : `Share ${format.toUpperCase()}`}
          isLoading={isRunning}
          onPress={runAction}
        />
      }
      onClose={onClose}>
      <ChipGroup
        options={FORMAT_OPTIONS.filter(option => isDraft || option.value !== 'none')}
        value={format}
        onChange={setFormat}
      />
      <Text color="textSecondary">
        {FORMAT_HINTS[format]}
        {isDraft && ' Once it is sent, the order can’t be edited.'}
      </Text>
      <Banner message={errorMessage} />
    </Sheet>
  );
}
