import {useNavigation} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {sumBy} from '#domain/money';
import {buildReceipt} from '#domain/receipt';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DetailHeading} from '../../../components/DetailHeading';
import {QueryView} from '../../../components/QueryView';
import {ReceiptActions} from '../../../components/ReceiptActions';
import {ReceiptCard} from '../../../components/ReceiptCard';
import {SaleReceiptOptions} from '../../../components/receipts/SaleReceiptOptions';
import {SectionLabel} from '../../../components/SectionLabel';
import {DETAIL_CONTENT_CLASS} from '../../../components/shell/ListDetailScreen';
import {VoidSaleButton} from '../../../components/voids/VoidSaleButton';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useShop} from '../../../hooks/useSession';
import {useGetSaleDetailsQuery, type SaleDetails} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import {ReturnRow} from '../../returns/components/ReturnRow';
import {getSaleBadge, getSaleName} from '../saleLabels';

function SaleOverview({details: {sale, returns, customerEmail}}: {details: SaleDetails}) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const {formatDateTime} = useFormatters();
  const receipt = buildReceipt(sale, useShop(), formatDateTime(sale.createdAt));
  const itemCount = sumBy(sale.lines, line => line.qty);
  const returnedCount = sumBy(sale.lines, line => line.returnedQty);
  const isPaid = sale.status === 'paid';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={DETAIL_CONTENT_CLASS}>
      <DetailHeading
        title={getSaleName(sale)}
        subtitle={joinDetails(
          `Sold by ${sale.staffName}`,
          sale.customerName,
          sale.voidReason && `Voided: ${sale.voidReason}`,
        )}
        badge={getSaleBadge({...sale, itemCount, returnedCount})}
      />
      {isPaid && returnedCount < itemCount && (
        <Button
          icon="keyboard-return"
          label="Return items"
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('NewReturn', {saleId: sale.id})}
        />
      )}
      <ReceiptCard receipt={receipt} />
      <View className="gap-3">
        {sale.receiptNo !== null && <ReceiptActions receipt={receipt} />}
        {isPaid && <SaleReceiptOptions receipt={receipt} saleClientId={sale.clientId} customerEmail={customerEmail} />}
        <VoidSaleButton sale={sale} />
      </View>
      {returns.length > 0 && <SectionLabel label="Returns" />}
      {returns.map(saleReturn => (
        <Card key={saleReturn.id}>
          <ReturnRow
            saleReturn={saleReturn}
            onPress={() => navigation.navigate('Returns', {returnId: saleReturn.id})}
          />
        </Card>
      ))}
    </ScrollView>
  );
}

export function SaleDetail({saleId}: {saleId: string}) {
  const detailsQuery = useGetSaleDetailsQuery({id: saleId});
  return <QueryView query={detailsQuery}>{details => <SaleOverview details={details} />}</QueryView>;
}
