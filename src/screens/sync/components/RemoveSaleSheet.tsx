import {useState} from 'react';
import {buildReceipt} from '#domain/receipt';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ReceiptCard} from '../../../components/ReceiptCard';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {createReceiptPdf} from '../../../services/documents/receiptPdf';
import type {QueuedSale} from '../../../sync/SaleQueue';

/** The queue holds the only record of a refused sale, so removal is disabled until its receipt has been exported. */
export function RemoveSaleSheet({entry: {body, receiptSale}, onClose}: {entry: QueuedSale; onClose: () => void}) {
  const {files} = useServices();
  const {saleQueue} = useShopSync();
  const {formatDateTime} = useFormatters();
  const showToast = useToast();
  const receipt = buildReceipt(receiptSale, useShop(), formatDateTime(receiptSale.createdAt));
  const [isExported, setIsExported] = useState(false);
  const exportAction = useAsyncAction(
    async () => {
      await files.shareFile(await createReceiptPdf(receipt, files));
      setIsExported(true);
    },
    {errorDisplay: 'inline'},
  );
  const removeAction = useAsyncAction(
    async () => {
      await saleQueue.removeRefusedSale(body.clientId);
      showToast(`${receipt.code} removed`);
    },
    {errorDisplay: 'inline'},
  );

  return (
    <Sheet
      title="Remove this sale?"
      onClose={onClose}
      footer={
        <>
          <Banner message={removeAction.errorMessage ?? exportAction.errorMessage} />
          <Button
            variant={isExported ? 'secondary' : 'primary'}
            icon="export-variant"
            label="Save a copy"
            isLoading={exportAction.isRunning}
            onPress={exportAction.runAction}
          />
          <Button
            variant="danger"
            label="Remove for good"
            isLoading={removeAction.isRunning}
            disabledReason={isExported ? undefined : 'Save a copy first'}
            onPress={removeAction.runAction}
          />
        </>
      }>
      <Text color="textSecondary">
        This device may hold the only record of this cash. Save a copy and remove the sale. Then, unless Sales lists it
        as paid, ring it up again so that takings and stock are right.
      </Text>
      <ReceiptCard receipt={receipt} />
    </Sheet>
  );
}
