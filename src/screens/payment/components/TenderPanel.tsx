import {useState} from 'react';
import {SALE_TENDERS} from '#domain/sales';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import type {Checkout} from '../useCheckout';
import {AccountTender} from './AccountTender';
import {CardTender} from './CardTender';
import {CashTender} from './CashTender';
import {MethodTiles, type PaymentMethod} from './MethodTiles';
import {SplitTender} from './SplitTender';
import {VoucherTender} from './VoucherTender';

const METHODS: PaymentMethod[] = [...SALE_TENDERS, 'split'];

interface Selection {
  method: PaymentMethod;
  /** The amount chosen under Split. */
  partAmount?: number;
  /** The selection lapses once this many payments have been taken. */
  paymentCount: number;
}

/** Cash is preselected and choosing Card starts the reader, so that either takes one tap. */
export function TenderPanel({checkout}: {checkout: Checkout}) {
  const {sale, amountDue, takePayment} = checkout;
  // A paid sale stays on screen while its receipt number loads.
  const isBusy = checkout.isRunning || (sale !== null && amountDue === 0);
  const {formatMoney} = useFormatters();
  const isCashOnly = Boolean(useOfflineReason());
  const paymentCount = sale?.payments.filter(payment => payment.status === 'succeeded').length ?? 0;
  const [selection, setSelection] = useState<Selection>();
  const isCurrent = selection && !isCashOnly && (selection.paymentCount === paymentCount || amountDue === 0);
  const method = isCurrent ? selection.method : 'cash';
  const amount = Math.min((isCurrent && selection.partAmount) || amountDue, amountDue);
  const isPart = amount < amountDue;
  const tenderProps = {amount, isSubmitting: isBusy, onSubmit: takePayment};

  function selectMethod(newMethod: PaymentMethod) {
    if (newMethod === 'split' && method === 'split') return;
    setSelection({method: newMethod, partAmount: isPart && newMethod !== 'split' ? amount : undefined, paymentCount});
    if (newMethod === 'card') void takePayment({tender: 'card', amount});
  }

  return (
    <>
      <MethodTiles
        methods={METHODS}
        selectedMethod={method}
        isDisabled={other => isBusy || (other !== 'cash' && (isCashOnly || amountDue === 0))}
        onSelect={selectMethod}
      />
      {isPart && method !== 'split' && (
        <Banner
          tone="primary"
          icon="call-split"
          message={`Paying ${formatMoney(amount)} of ${formatMoney(amountDue)}`}
          trailing={
            <Button
              variant="ghost"
              label="Pay it all"
              isDisabled={isBusy}
              onPress={() => setSelection({method, paymentCount})}
            />
          }
        />
      )}
      {method === 'card' && <CardTender {...tenderProps} />}
      {method === 'cash' && <CashTender key={`${paymentCount}/${amount}`} {...tenderProps} isPart={isPart} />}
      {method === 'account' && <AccountTender {...tenderProps} sale={sale} />}
      {method === 'voucher' && <VoucherTender {...tenderProps} />}
      {method === 'split' && (
        <SplitTender
          amountDue={amountDue}
          onAmountChange={partAmount => setSelection({method, partAmount, paymentCount})}
          onSelect={selectMethod}
        />
      )}
    </>
  );
}
