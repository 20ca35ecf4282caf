import {ScrollView, View} from 'react-native';
import {buildReceipt, type ReceiptSale} from '#domain/receipt';
import {DetailHeading} from '../../../components/DetailHeading';
import {ReceiptActions} from '../../../components/ReceiptActions';
import {ReceiptCard} from '../../../components/ReceiptCard';
import {SaleReceiptOptions} from '../../../components/receipts/SaleReceiptOptions';
import {DETAIL_CONTENT_CLASS} from '../../../components/shell/ListDetailScreen';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {getSaleName} from '../saleLabels';

export function QueuedSaleDetail({sale}: {sale: ReceiptSale}) {
  const {formatDateTime} = useFormatters();
  const receipt = buildReceipt(sale, useShop(), formatDateTime(sale.createdAt));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={DETAIL_CONTENT_CLASS}>
      <DetailHeading
        title={getSaleName({...sale, status: 'paid'})}
        subtitle="It can be returned or voided once it has synced."
      />
      <ReceiptCard receipt={receipt} />
      <View className="gap-3">
        <ReceiptActions receipt={receipt} />
        <SaleReceiptOptions receipt={receipt} saleClientId={sale.clientId} />
      </View>
    </ScrollView>
  );
}
