import {TENDER_LABELS} from '#domain/sales';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Payment} from '../../../services/api';

interface UnconfirmedPaymentProps {
  payment: Pick<Payment, 'tender' | 'amount'>;
  onConfirm: () => void;
  onSetAside: () => void;
}

export function UnconfirmedPayment({payment: {tender, amount}, onConfirm, onSetAside}: UnconfirmedPaymentProps) {
  const {formatMoney} = useFormatters();
  return (
    <EmptyState
      icon="timer-sand"
      tone="warning"
      title="The last payment isn’t confirmed"
      message={`The ${TENDER_LABELS[tender].toLowerCase()} payment of ${formatMoney(amount)} may have gone through. Check it before taking another, so that the customer doesn’t pay twice.`}>
      <Button icon="refresh" label="Check again" onPress={onConfirm} />
      <Button variant="secondary" label="Set the sale aside" onPress={onSetAside} />
    </EmptyState>
  );
}
