import {PAYOUT_METHODS} from '#domain/accounts';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePayOutCreditMutation, type Customer} from '../../../services/api';
import {AccountPaymentSheet} from './AccountPaymentSheet';

const HINTS = {cash: 'The cash comes out of this till.', transfer: 'Send it from your bank yourself.'};
const SUBMIT_LABELS = {cash: 'Pay out cash', transfer: 'Record transfer'};

export function PayOutCreditSheet({customer, onClose}: {customer: Customer; onClose: () => void}) {
  const {formatMoney} = useFormatters();
  const [payOutCredit] = usePayOutCreditMutation();
  return (
    <AccountPaymentSheet
      title="Pay out credit"
      customerName={customer.name}
      methods={PAYOUT_METHODS}
      defaultAmount={-customer.balanceMinor}
      getAmountHint={(_amount, method) => HINTS[method]}
      getSuccessMessage={payment => `${formatMoney(-payment.amount)} paid out`}
      submitLabels={SUBMIT_LABELS}
      sendPayment={body => payOutCredit({id: customer.id, payOutCreditBody: body}).unwrap()}
      onClose={onClose}
    />
  );
}
