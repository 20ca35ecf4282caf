import type {AccountPaymentMethod} from '#domain/accounts';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useToast} from '../../../hooks/useToast';
import {useReverseAccountPaymentMutation, type AccountEntry} from '../../../services/api';
import {formatEntryReferences} from '../../../utils/accountEntries';
import {joinDetails} from '../../../utils/text';
import {useAccountPayment} from '../useAccountPayment';

const CONSEQUENCES: Record<AccountPaymentMethod, string> = {
  cash: 'The cash comes out of this till.',
  card: 'It is refunded to their card.',
  transfer: 'Nothing is sent to their bank.',
};

interface ReversePaymentSheetProps {
  customerId: string;
  entry: AccountEntry;
  onClose: () => void;
}

export function ReversePaymentSheet({customerId, entry, onClose}: ReversePaymentSheetProps) {
  const {formatMoney, formatDateTime} = useFormatters();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [reverseAccountPayment] = useReverseAccountPaymentMutation();
  const {runPayment, cardSheet, failureMessage} = useAccountPayment(() => {
    showToast('Payment reversed');
    onClose();
  });
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    () =>
      runPayment(reverseAccountPaymentBody =>
        reverseAccountPayment({id: customerId, paymentId: entry.id, reverseAccountPaymentBody}).unwrap(),
      ),
    {errorDisplay: 'inline'},
  );
  return (
    <Sheet
      title={`Payment of ${formatMoney(-entry.amount)}`}
      subtitle={joinDetails(formatEntryReferences(entry), formatDateTime(entry.at))}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Reverse payment"
          isLoading={isRunning}
          disabledReason={offlineReason}
          onPress={runAction}
        />
      }>
      <Text color="textSecondary">
        If this payment was a mistake, reverse it and the customer owes the amount again.{' '}
        {entry.method && CONSEQUENCES[entry.method]}
      </Text>
      <Banner message={errorMessage ?? failureMessage} />
      {cardSheet}
    </Sheet>
  );
}
