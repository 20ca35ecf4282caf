import {View} from 'react-native';
import type {Receipt} from '#domain/receipt';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useReceiptPrinter} from '../hooks/useReceiptPrinter';
import {useShareFile} from '../hooks/useShareFile';
import {createReceiptPdf} from '../services/documents/receiptPdf';
import {Button} from './Button';

export function ReceiptActions({receipt}: {receipt: Receipt}) {
  const {hasPrinter, printReceipt} = useReceiptPrinter();
  const printerAction = useAsyncAction(() => printReceipt(receipt));
  const pdfAction = useShareFile(files => createReceiptPdf(receipt, files));
  const printAction = hasPrinter ? printerAction : pdfAction;
  const shareAction = useShareFile(files => createReceiptPdf(receipt, files));
  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        className="flex-1"
        icon="printer-outline"
        label="Print"
        isLoading={printAction.isRunning}
        onPress={printAction.runAction}
      />
      <Button
        variant="secondary"
        className="flex-1"
        icon="export-variant"
        label="Share"
        isLoading={shareAction.isRunning}
        onPress={shareAction.runAction}
      />
    </View>
  );
}
