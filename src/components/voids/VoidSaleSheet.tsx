import {useState} from 'react';
import {LIMITS} from '#domain/limits';
import {calculateRefundDue} from '#domain/sales';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {usePermission} from '../../hooks/useSession';
import type {Sale} from '../../services/api';
import {ApprovalSheet} from '../ApprovalSheet';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {TextField} from '../form/TextField';
import {PaymentRow} from '../PaymentRow';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {describeHandBack} from './describeHandBack';
import {UnfinishedPaymentActions} from './UnfinishedPaymentActions';
import {useSaleReversal} from './useSaleReversal';

const WORDING = {
  void: {title: 'Void this sale?', message: 'Every payment is given back and the books go back into stock.'},
  abandon: {title: 'Cancel this sale?', message: 'Everything paid so far is given back.'},
  refund: {title: 'Money to pay back', message: 'The shop is holding money that belongs to the customer.'},
};

function getOutcomeWording({status, receiptNo}: Sale) {
  if (status !== 'voided') return {title: 'Refund recorded', message: 'The sale itself stands.'};
  return receiptNo === null
    ? {title: 'Sale cancelled', message: 'Nothing was sold.'}
    : {title: 'Sale voided', message: 'The books are back in stock.'};
}

interface VoidSaleSheetProps {
  sale: Sale;
  /** Receives the sale as it now stands. */
  onClose: (sale: Sale) => void;
}

export function VoidSaleSheet({sale: initialSale, onClose}: VoidSaleSheetProps) {
  const {formatMoney} = useFormatters();
  const offlineReason = useOfflineReason();
  const canVoid = usePermission('sales:void');
  const reversal = useSaleReversal(initialSale);
  const {runAction, isRunning, errorMessage} = useAsyncAction((action: () => Promise<void>) => action(), {
    errorDisplay: 'inline',
  });
  const [reason, setReason] = useState('');
  const [needsApproval, setNeedsApproval] = useState(false);
  const {sale, stage} = reversal;
  const wording = stage === 'done' ? getOutcomeWording(sale) : WORDING[stage];
  const refundDue = calculateRefundDue(sale);
  const failedRefund = sale.payments.filter(payment => payment.amount < 0 && payment.status === 'failed').at(-1);
  const pendingPayment = sale.payments.find(payment => payment.status === 'pending');
  const buttonProps = {isLoading: isRunning, disabledReason: offlineReason};

  function renderActions() {
    if (pendingPayment)
      return <UnfinishedPaymentActions payment={pendingPayment} reversal={reversal} runAction={runAction} />;
    if (stage === 'done') return <Button label="Done" onPress={() => onClose(sale)} />;
    if (stage === 'abandon') {
      return (
        <Button
          {...buttonProps}
          variant="danger"
          label="Cancel the sale"
          onPress={() => runAction(reversal.abandonSale)}
        />
      );
    }
    if (stage === 'void') {
      const onPress = () => (canVoid ? runAction(() => reversal.voidSale({reason})) : setNeedsApproval(true));
      return (
        <Button
          {...buttonProps}
          variant="danger"
          label={`Void and refund ${formatMoney(sale.total)}`}
          onPress={onPress}
        />
      );
    }
    const otherTenderProps = {variant: 'secondary', isDisabled: isRunning || Boolean(offlineReason)} as const;
    return (
      <>
        <Button
          {...buttonProps}
          label={failedRefund ? 'Try the card again' : `Pay back ${formatMoney(refundDue)}`}
          onPress={() => runAction(() => reversal.refundSale('card'))}
        />
        {failedRefund && (
          <Button
            {...otherTenderProps}
            label="Refund in cash"
            onPress={() => runAction(() => reversal.refundSale('cash'))}
          />
        )}
        {failedRefund && sale.customerId && (
          <Button
            {...otherTenderProps}
            label="Credit their account"
            onPress={() => runAction(() => reversal.refundSale('account'))}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={wording.title}
      subtitle={stage === 'refund' ? `${formatMoney(refundDue)} is owed` : undefined}
      onClose={isRunning ? undefined : () => onClose(sale)}
      footer={renderActions()}>
      <Text color="textSecondary">{wording.message}</Text>
      {sale.payments
        .filter(payment => payment.status !== 'failed' && (stage !== 'done' || payment.amount < 0))
        .map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      {stage === 'void' && (
        <TextField label="Reason (optional)" maxLength={LIMITS.noteLength} value={reason} onChangeText={setReason} />
      )}
      <Banner tone="primary" icon="hand-coin-outline" message={describeHandBack(reversal.newRefunds, formatMoney)} />
      <Banner message={errorMessage ?? (stage === 'refund' ? failedRefund?.message : undefined)} />
      {needsApproval ? (
        <ApprovalSheet
          permission="sales:void"
          reason={`Void this sale of ${formatMoney(sale.total)}.`}
          onApprove={approval =>
            reversal
              .requestVoid({reason, approval})
              .then(voidedSale => void runAction(() => reversal.runCardRefunds(voidedSale)))
          }
          onClose={() => setNeedsApproval(false)}
        />
      ) : (
        reversal.cardSheet
      )}
    </Sheet>
  );
}
