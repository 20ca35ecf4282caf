import {ACCOUNT_PAYMENT_METHODS} from '#domain/accounts';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRecordAccountPaymentMutation, type Customer} from '../../../services/api';
import {AccountPaymentSheet} from './AccountPaymentSheet';

const SUBMIT_LABELS = {cash: 'Record cash', card: 'Charge card', transfer: 'Record transfer'};

export function RecordPaymentSheet({customer, onClose}: {customer: Customer; onClose: () => void}) {
  const {formatMoney} = useFormatters();
  const [recordAccountPayment] = useRecordAccountPaymentMutation();

  function describeNewBalance(amount: number): string {
    const newBalance = customer.balanceMinor - amount;
    return `Leaves ${formatMoney(Math.abs(newBalance))} ${newBalance < 0 ? 'in credit' : 'to pay'}.`;
  }

  return (
    <AccountPaymentSheet
      title="Record payment"
      customerName={customer.name}
      methods={ACCOUNT_PAYMENT_METHODS}
      defaultAmount={customer.balanceMinor}
      getAmountHint={describeNewBalance}
      getSuccessMessage={payment => `Payment of ${formatMoney(payment.amount)} recorded`}
      submitLabels={SUBMIT_LABELS}
      sendPayment={body => recordAccountPayment({id: customer.id, recordAccountPaymentBody: body}).unwrap()}
      onClose={onClose}
    />
  );
}
