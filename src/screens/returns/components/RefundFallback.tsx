import {useState} from 'react';
import {View} from 'react-native';
import type {RefundMethod} from '#domain/refund-allocation';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {CustomerPickerSheet} from '../../../components/CustomerPickerSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useClientId} from '../../../hooks/useClientId';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useAppSelector} from '../../../hooks/useStore';
import {useRefundReturnMutation, type Payment, type SaleReturn} from '../../../services/api';

type Step = {name: 'cash' | 'customer'} | {name: 'account'; customerId: string; customerName: string | null};

interface RefundFallbackProps {
  saleReturn: SaleReturn;
  onRecorded: (refunds: Payment[]) => unknown;
}

/** Replaces a failed card refund with another try, cash or account credit. */
export function RefundFallback({saleReturn, onRecorded}: RefundFallbackProps) {
  const {id, payments, customerId, customerName} = saleReturn;
  const clientId = useClientId();
  const isOffline = Boolean(useOfflineReason());
  const tillId = useAppSelector(state => state.preferences.tillId);
  const amount = useFormatters().formatMoney(saleReturn.amountDue);
  const [refundReturn] = useRefundReturnMutation();
  const [step, setStep] = useState<Step | null>(null);
  const closeSheet = () => setStep(null);
  const failureMessage = payments.filter(payment => payment.status === 'failed').at(-1)?.message ?? '';

  async function recordRefund(refundMethod: RefundMethod, creditedCustomerId?: string) {
    const refundReturnBody = {clientId, refundMethod, tillId, customerId: creditedCustomerId};
    const updatedReturn = await refundReturn({id, refundReturnBody}).unwrap();
    void onRecorded(updatedReturn.payments.slice(payments.length));
  }
  const cardAction = useAsyncAction(() => recordRefund('card'));

  return (
    <View className="gap-3">
      <Banner message={`The customer is still owed ${amount}. The card refund didn’t go through. ${failureMessage}`} />
      <Button
        icon="credit-card-refund-outline"
        label="Try the card again"
        isLoading={cardAction.isRunning}
        isDisabled={isOffline}
        onPress={cardAction.runAction}
      />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          className="flex-1"
          label="Refund in cash"
          isDisabled={isOffline || cardAction.isRunning}
          onPress={() => setStep({name: 'cash'})}
        />
        <Button
          variant="secondary"
          className="flex-1"
          label="Credit account"
          isDisabled={isOffline || cardAction.isRunning}
          onPress={() => setStep(customerId ? {name: 'account', customerId, customerName} : {name: 'customer'})}
        />
      </View>
      {step?.name === 'cash' && (
        <ConfirmSheet
          title={`Refund ${amount} in cash?`}
          message="It comes out of this till’s drawer."
          confirmLabel="Give cash"
          onConfirm={() => recordRefund('cash')}
          onClose={closeSheet}
        />
      )}
      {step?.name === 'customer' && (
        <CustomerPickerSheet
          onSelect={customer => setStep({name: 'account', customerId: customer.id, customerName: customer.name})}
          onClose={() => setStep(current => (current?.name === 'customer' ? null : current))}
        />
      )}
      {step?.name === 'account' && (
        <ConfirmSheet
          title={`Credit ${amount}?`}
          message={`It goes to ${step.customerName}’s account.`}
          confirmLabel="Give credit"
          onConfirm={() => recordRefund('account', step.customerId)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
