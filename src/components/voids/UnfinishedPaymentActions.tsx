import {usePermission} from '../../hooks/useSession';
import {useAppSelector} from '../../hooks/useStore';
import type {Payment} from '../../services/api';
import {Banner} from '../Banner';
import {Button} from '../Button';
import type {SaleReversal} from './useSaleReversal';

interface UnfinishedPaymentActionsProps {
  payment: Payment;
  reversal: Pick<SaleReversal, 'recoverPayment' | 'overridePayment'>;
  runAction: (action: () => Promise<void>) => unknown;
}

/** A pending payment blocks every reversal. A manager may settle one whose till is lost or broken. */
export function UnfinishedPaymentActions({payment, reversal, runAction}: UnfinishedPaymentActionsProps) {
  const isOwnPayment = useAppSelector(state => state.preferences.tillId === payment.tillId);
  const canOverride = usePermission('sales:review');
  if (isOwnPayment) {
    return (
      <Button
        label="Check the unfinished card payment"
        onPress={() => runAction(() => reversal.recoverPayment(payment))}
      />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        message="Another till hasn’t finished this card payment. If that till is out of action, a manager can enter the result from the card machine’s receipt."
      />
      {canOverride && (
        <>
          <Button
            variant="secondary"
            label="It went through"
            onPress={() => runAction(() => reversal.overridePayment(payment, 'succeeded'))}
          />
          <Button
            variant="secondary"
            label="It didn’t go through"
            onPress={() => runAction(() => reversal.overridePayment(payment, 'failed'))}
          />
        </>
      )}
    </>
  );
}
