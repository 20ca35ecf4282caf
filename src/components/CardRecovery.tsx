import {useEffect, useEffectEvent} from 'react';
import {
  cardPaymentClosed,
  pendingPaymentFound,
  selectCardEntries,
  selectInterruptedPayment,
} from '../features/cardPayments/cardPaymentsSlice';
import {reportCardPayments} from '../features/cardPayments/reportCardPayments';
import {useCardPayment} from '../hooks/useCardPayment';
import {useFormatters} from '../hooks/useFormatters';
import {useShop} from '../hooks/useSession';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {useToast} from '../hooks/useToast';
import {useListStalePaymentsQuery, type Payment} from '../services/api';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

const REPORT_INTERVAL_MS = 5_000;
const STALE_POLL_INTERVAL_MS = 300_000;

/** Adds this till's pending payments that only the server knows of. */
function useStalePaymentImport(): void {
  const dispatch = useAppDispatch();
  const shopId = useShop().id;
  const tillId = useAppSelector(state => state.preferences.tillId);
  const {data} = useListStalePaymentsQuery({tillId}, {pollingInterval: STALE_POLL_INTERVAL_MS});
  useEffect(() => {
    for (const payment of data?.items ?? []) dispatch(pendingPaymentFound({shopId, payment}));
  }, [data, dispatch, shopId]);
}

/** Resolves interrupted card payments, from app start onwards, and retries their reports. */
export function CardRecovery() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const {recoverCardPayment, cardSheet} = useCardPayment();
  const interruptedPayment = useAppSelector(selectInterruptedPayment);
  const refusedPayment = useAppSelector(selectCardEntries).find(entry => entry.isRefused)?.payment;
  useStalePaymentImport();

  function describeOutcome({amount, status}: Payment): string {
    const outcome = status === 'succeeded' ? 'went through' : 'didn’t go through';
    return `The card ${amount < 0 ? 'refund' : 'payment'} of ${formatMoney(Math.abs(amount))} ${outcome}.`;
  }

  const recoverPayment = useEffectEvent(async (pendingPayment: Payment) => {
    const payment = await recoverCardPayment(pendingPayment);
    if (payment.status === 'pending') return;
    showToast(describeOutcome(payment), payment.status === 'succeeded' ? 'success' : 'warning');
  });
  useEffect(() => {
    if (interruptedPayment) void recoverPayment(interruptedPayment);
  }, [interruptedPayment]);

  useEffect(() => {
    const timer = setInterval(() => void dispatch(reportCardPayments()), REPORT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  if (cardSheet || !refusedPayment) return cardSheet;
  return (
    <Sheet
      title="Tell a manager"
      footer={<Button label="I’ve made a note" onPress={() => dispatch(cardPaymentClosed(refusedPayment.id))} />}>
      <Text color="textSecondary">
        {describeOutcome(refusedPayment)} The shop’s records say otherwise, because the result was entered on another
        till. Keep the card machine’s receipt, so that it can be put right with the customer.
      </Text>
    </Sheet>
  );
}
