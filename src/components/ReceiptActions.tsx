import {View} from 'react-native';
import type {Receipt} from '#domain/receipt';
import {useShareFile} from '../hooks/useShareFile';
import {createReceiptPdf} from '../services/documents/receiptPdf';
import {Button} from './Button';

export function ReceiptActions({receipt}: {receipt: Receipt}) {
  const printAction = useShareFile(files => createReceiptPdf(receipt, files));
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
