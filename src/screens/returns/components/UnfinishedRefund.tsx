import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useAppSelector} from '../../../hooks/useStore';
import type {SaleReturn} from '../../../services/api';
import {isAwaitingReader, type RefundPayout} from '../useRefundPayout';
import {RefundFallback} from './RefundFallback';

interface UnfinishedRefundProps {
  saleReturn: SaleReturn;
  payout: RefundPayout;
}

/** Says what the customer is still owed, and offers the next step. Shows nothing once the refund is complete. */
export function UnfinishedRefund({saleReturn, payout}: UnfinishedRefundProps) {
  const offlineReason = useOfflineReason();
  const tillId = useAppSelector(state => state.preferences.tillId);
  const {refundStatus, payments} = saleReturn;
  const readerRefunds = payments.filter(isAwaitingReader);
  const ownRefunds = readerRefunds.filter(refund => refund.tillId === tillId);

  if (refundStatus === 'refunded' || payout.isRunning) return null;
  if (refundStatus === 'due') {
    // Each attempt adds a payment, so the key gives the next attempt a new clientId.
    return <RefundFallback key={payments.length} saleReturn={saleReturn} onRecorded={payout.payOutRefunds} />;
  }
  if (readerRefunds.length === 0) {
    return <Banner tone="primary" icon="web" message="The refund is on its way to the card used online." />;
  }
  if (ownRefunds.length === 0) {
    return <Banner tone="warning" message="This card refund was started on another till. Finish it there." />;
  }
  return (
    <View className="gap-3">
      <Banner tone="warning" message="The card refund hasn’t been confirmed yet." />
      <Button
        icon="credit-card-refund-outline"
        label="Finish card refund"
        disabledReason={offlineReason}
        onPress={() => payout.payOutRefunds(ownRefunds)}
      />
    </View>
  );
}
