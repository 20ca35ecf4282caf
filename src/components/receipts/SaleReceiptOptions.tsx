import {useState} from 'react';
import {View} from 'react-native';
import {convertToGiftReceipt} from '#domain/gift-receipt';
import type {Receipt} from '#domain/receipt';
import {Button} from '../Button';
import {ReceiptActions} from '../ReceiptActions';
import {ReceiptCard} from '../ReceiptCard';
import {Sheet} from '../Sheet';
import {EmailReceiptSheet} from './EmailReceiptSheet';

interface SaleReceiptOptionsProps {
  receipt: Receipt;
  saleClientId: string;
  customerEmail?: string;
}

/** The e-mail and gift receipt buttons of a paid sale. */
export function SaleReceiptOptions({receipt, saleClientId, customerEmail = ''}: SaleReceiptOptionsProps) {
  const [openSheet, setOpenSheet] = useState<'email' | 'gift' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const giftReceipt = convertToGiftReceipt(receipt);
  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        className="flex-1"
        icon="email-outline"
        label="E-mail"
        onPress={() => setOpenSheet('email')}
      />
      <Button
        variant="secondary"
        className="flex-1"
        icon="gift-outline"
        label="Gift receipt"
        onPress={() => setOpenSheet('gift')}
      />
      {openSheet === 'email' && (
        <EmailReceiptSheet saleClientId={saleClientId} defaultEmail={customerEmail} onClose={closeSheet} />
      )}
      {openSheet === 'gift' && (
        <Sheet title="Gift receipt" onClose={closeSheet} footer={<ReceiptActions receipt={giftReceipt} />}>
          <ReceiptCard receipt={giftReceipt} />
        </Sheet>
      )}
    </View>
  );
}
