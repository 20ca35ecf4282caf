import {useEffect, useEffectEvent} from 'react';
import {ScrollView, View} from 'react-native';
import {calculatePaidAmount, type Tender} from '#domain/sales';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {OutcomeSummary} from '../../components/receipts/OutcomeSummary';
import {Pane} from '../../components/shell/Pane';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayout} from '../../hooks/useLayout';
import type {RouteProps} from '../../navigation/types';
import {useGetReturnQuery, type SaleReturn} from '../../services/api';
import {RefundReceipt} from './components/RefundReceipt';
import {UnfinishedRefund} from './components/UnfinishedRefund';
import {useRefundPayout} from './useRefundPayout';

/** A pending online refund needs nothing more from staff. */
function isFinishedAtTill({amountDue, payments}: SaleReturn): boolean {
  return amountDue === 0 && payments.every(({status, isOnline}) => status !== 'pending' || isOnline);
}

/** Names the tender, so that staff do not take the amount for cash to hand back. */
function describeCompletedRefund({payments}: SaleReturn): string {
  const refunds = payments.filter(payment => payment.status === 'succeeded');
  const hasOnlyTender = (tender: Tender) => refunds.length > 0 && refunds.every(refund => refund.tender === tender);
  if (hasOnlyTender('card')) return 'Refunded to their card';
  return hasOnlyTender('account') ? 'Credited to their account' : 'Refunded';
}

function getOutcomeLabel(saleReturn: SaleReturn): string {
  const cashRefundCount = saleReturn.payments.filter(payment => payment.tender === 'cash').length;
  if (cashRefundCount > 0) return cashRefundCount > 1 ? 'Cash to hand back, in total' : 'Cash to hand back';
  if (saleReturn.refundStatus === 'refunded') return describeCompletedRefund(saleReturn);
  return isFinishedAtTill(saleReturn) ? 'Refund sent' : 'Refund not finished';
}

function RefundOutcome({saleReturn}: {saleReturn: SaleReturn}) {
  const {payments, total} = saleReturn;
  const {formatMoney} = useFormatters();
  const sumRefunds = (tender: Tender) => -calculatePaidAmount(payments.filter(payment => payment.tender === tender));
  const cashAmount = sumRefunds('cash');
  const voucherAmount = sumRefunds('voucher');
  return (
    <View className="gap-3">
      <OutcomeSummary
        label={getOutcomeLabel(saleReturn)}
        value={cashAmount > 0 ? cashAmount : total}
        isFinished={isFinishedAtTill(saleReturn)}
      />
      {voucherAmount > 0 && (
        <Banner tone="primary" icon="ticket-outline" message={`Hand back ${formatMoney(voucherAmount)} in vouchers.`} />
      )}
    </View>
  );
}

export function RefundScreen({navigation, route}: RouteProps<'Refund'>) {
  const {isWide} = useLayout();
  const recordedReturn = route.params.saleReturn;
  const {data: saleReturn = recordedReturn, isFetching} = useGetReturnQuery({id: recordedReturn.id});
  const payout = useRefundPayout();
  const startPayout = useEffectEvent(() => payout.payOutRefunds(recordedReturn.payments));
  useEffect(() => void startPayout(), []);
  const isFinished = isFinishedAtTill(saleReturn);

  return (
    <Pane className="flex-1 bg-background">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow items-center justify-center p-4">
        <View
          className={`w-full ${isWide ? 'max-w-[908px] flex-row-reverse items-center gap-16' : 'max-w-[488px] gap-6'}`}>
          <View className={isWide ? 'flex-1 gap-6' : 'gap-4'}>
            <RefundOutcome saleReturn={saleReturn} />
            <UnfinishedRefund saleReturn={saleReturn} payout={payout} isFetching={isFetching} />
            <Button
              size="large"
              variant={isFinished ? 'primary' : 'ghost'}
              label={isFinished ? 'Done' : 'Leave it for now'}
              onPress={navigation.goBack}
            />
          </View>
          <View className={isWide ? 'flex-1 gap-3' : 'gap-3'}>
            <RefundReceipt saleReturn={saleReturn} />
          </View>
        </View>
      </ScrollView>
      {payout.cardSheet}
    </Pane>
  );
}
