import {useNavigation} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {sumBy} from '#domain/money';
import {RETURN_REASON_LABELS} from '#domain/returns';
import {Button} from '../../../components/Button';
import {DetailHeading} from '../../../components/DetailHeading';
import {DetailRow} from '../../../components/DetailRow';
import {QueryView} from '../../../components/QueryView';
import {DETAIL_CONTENT_CLASS} from '../../../components/shell/ListDetailScreen';
import {Text} from '../../../components/Text';
import {useGetReturnQuery, type SaleReturn} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import {REFUND_BADGES} from '../returnLabels';
import {useRefundPayout} from '../useRefundPayout';
import {RefundReceipt} from './RefundReceipt';
import {UnfinishedRefund} from './UnfinishedRefund';

function ReturnOverview({saleReturn, isFetching}: {saleReturn: SaleReturn; isFetching: boolean}) {
  const navigation = useNavigation();
  const payout = useRefundPayout();
  const {lines, approverName, note, saleId} = saleReturn;
  const restockedCount = sumBy(lines, line => (line.restock ? line.qty : 0));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={DETAIL_CONTENT_CLASS}>
      <DetailHeading
        title={`Return ${saleReturn.number}`}
        subtitle={joinDetails(`Taken by ${saleReturn.staffName}`, saleReturn.customerName)}
        badge={REFUND_BADGES[saleReturn.refundStatus]}
      />
      <UnfinishedRefund saleReturn={saleReturn} payout={payout} isFetching={isFetching} />
      <View className="gap-2 rounded-control bg-surfaceElevated p-4">
        <DetailRow label="Reason" value={RETURN_REASON_LABELS[saleReturn.reason]} />
        <DetailRow label="Back in stock" value={`${restockedCount} of ${sumBy(lines, line => line.qty)}`} />
        {approverName !== null && <DetailRow label="Approved by" value={approverName} />}
        {note !== '' && <Text>{note}</Text>}
      </View>
      <RefundReceipt saleReturn={saleReturn} />
      <Button
        variant="ghost"
        label={`Open receipt ${saleReturn.receiptNo}`}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Sales', {saleId})}
      />
      {payout.cardSheet}
    </ScrollView>
  );
}

export function SaleReturnDetail({returnId}: {returnId: string}) {
  const returnQuery = useGetReturnQuery({id: returnId});
  return (
    <QueryView query={returnQuery}>
      {saleReturn => <ReturnOverview saleReturn={saleReturn} isFetching={returnQuery.isFetching} />}
    </QueryView>
  );
}
