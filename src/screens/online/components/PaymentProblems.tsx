import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {usePermission} from '../../../hooks/useSession';
import {
  useDismissPaymentWarningMutation,
  useRetryOnlineRefundMutation,
  useSettleOnlineRefundMutation,
  type OnlineRefund,
  type WebOrder,
} from '../../../services/api';

const PROBLEM_TEXTS: Record<OnlineRefund['status'], string> = {
  failed: 'failed. The shopper is still owed it.',
  review: 'is held for review. Check it with your payment provider.',
  pending: 'is delayed.',
  succeeded: 'has been paid.',
};

function hasProblem({status, errorMessage}: OnlineRefund): boolean {
  return status === 'pending' ? errorMessage !== null : status !== 'succeeded';
}

function RefundProblem({orderId, refund}: {orderId: string; refund: OnlineRefund}) {
  const {formatMoney} = useFormatters();
  const offlineReason = useOfflineReason();
  const canResolve = usePermission('website:write') && refund.status !== 'pending';
  const [retryRefund] = useRetryOnlineRefundMutation();
  const [settleRefund] = useSettleOnlineRefundMutation();
  const [isConfirmingSettlement, setIsConfirmingSettlement] = useState(false);
  const refundArgs = {id: orderId, refundId: refund.id};
  const retry = useAsyncAction(() => retryRefund(refundArgs).unwrap());
  const buttonProps = {variant: 'secondary', className: 'grow', disabledReason: offlineReason} as const;
  return (
    <View className="gap-2">
      <Banner message={`The refund of ${formatMoney(refund.amount)} ${PROBLEM_TEXTS[refund.status]}`} />
      {refund.errorMessage ? (
        <Text selectable variant="footnote" color="textSecondary">
          {refund.errorMessage}
        </Text>
      ) : null}
      {canResolve && (
        <View className="flex-row flex-wrap gap-2">
          {refund.status === 'failed' && (
            <Button {...buttonProps} label="Retry refund" isLoading={retry.isRunning} onPress={retry.runAction} />
          )}
          <Button {...buttonProps} label="Paid another way" onPress={() => setIsConfirmingSettlement(true)} />
        </View>
      )}
      {isConfirmingSettlement && (
        <ConfirmSheet
          title="Has the shopper been refunded?"
          message={`Confirm only if you have sent them ${formatMoney(refund.amount)} yourself, for example from your payment provider’s dashboard.`}
          confirmLabel="Mark refunded"
          onConfirm={() => settleRefund(refundArgs).unwrap()}
          onClose={() => setIsConfirmingSettlement(false)}
        />
      )}
    </View>
  );
}

function PaymentWarning({orderId}: {orderId: string}) {
  const offlineReason = useOfflineReason();
  const canDismiss = usePermission('website:write');
  const [dismissWarning] = useDismissPaymentWarningMutation();
  const {runAction, isRunning} = useAsyncAction(() => dismissWarning({id: orderId}).unwrap());
  return (
    <View className="gap-2">
      <Banner message="A payment for this order didn’t finish as expected, and money may have been taken. Check it with your payment provider." />
      {canDismiss && (
        <Button
          variant="secondary"
          label="I’ve checked it"
          isLoading={isRunning}
          disabledReason={offlineReason}
          onPress={runAction}
        />
      )}
    </View>
  );
}

export function PaymentProblems({order}: {order: WebOrder}) {
  return (
    <>
      {order.paymentWarning !== null && <PaymentWarning orderId={order.id} />}
      {order.refunds.filter(hasProblem).map(refund => (
        <RefundProblem key={refund.id} orderId={order.id} refund={refund} />
      ))}
    </>
  );
}
