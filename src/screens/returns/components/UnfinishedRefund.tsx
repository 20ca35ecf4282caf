import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {UnfinishedPaymentActions} from '../../../components/voids/UnfinishedPaymentActions';
import type {SaleReturn} from '../../../services/api';
import type {RefundPayout} from '../useRefundPayout';
import {RefundFallback} from './RefundFallback';

const ONLINE_REFUND_MESSAGE =
  'The refund is on its way to the card used online. Any problem with it shows on the order, under Online.';

interface UnfinishedRefundProps {
  saleReturn: SaleReturn;
  payout: RefundPayout;
  /** A refund that the reader has just settled is still pending in `saleReturn` meanwhile. */
  isFetching: boolean;
}

/** Says what the customer is still owed, and offers the next step. Shows nothing once the refund is complete. */
export function UnfinishedRefund({saleReturn, payout, isFetching}: UnfinishedRefundProps) {
  const {refundStatus, payments} = saleReturn;
  if (refundStatus === 'refunded' || payout.isRunning) return null;
  if (refundStatus === 'due') {
    // Each attempt adds a payment, so the key gives the next attempt a new clientId.
    return <RefundFallback key={payments.length} saleReturn={saleReturn} onRecorded={payout.payOutRefunds} />;
  }

  const readerRefund = payments.find(({status, isOnline}) => status === 'pending' && !isOnline);
  if (!readerRefund) return <Banner tone="primary" icon="web" message={ONLINE_REFUND_MESSAGE} />;
  if (isFetching) return null;
  return (
    <View className="gap-3">
      <UnfinishedPaymentActions payment={readerRefund} reversal={payout} runAction={payout.runAction} />
    </View>
  );
}
