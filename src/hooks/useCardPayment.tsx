import {useEffect, useRef, useState} from 'react';
import {CardPaymentSheet, type CardStep, type RecoveryChoice} from '../components/CardPaymentSheet';
import {applyCardResult} from '../features/cardPayments/applyCardResult';
import {
  cardFlowEnded,
  cardFlowStarted,
  cardPaymentSettled,
  pendingPaymentFound,
} from '../features/cardPayments/cardPaymentsSlice';
import {reportCardPayments} from '../features/cardPayments/reportCardPayments';
import type {Payment} from '../services/api';
import type {CardResult} from '../services/cardReader/CardReader';
import {useCardReader} from './useCardReader';
import {useShop} from './useSession';
import {useAppDispatch, useAppSelector} from './useStore';

/**
 * Takes a card payment or refund that the server has recorded as pending to a known outcome, and reports it.
 * Each function resolves to the settled payment, even if the report must wait for a connection. The payment stays
 * pending only if it belongs to another till, or if the caller unmounts; CardRecovery then takes over.
 */
export function useCardPayment() {
  const dispatch = useAppDispatch();
  const shopId = useShop().id;
  const tillId = useAppSelector(state => state.preferences.tillId);
  const {reader, isStandalone, askStaffForOutcome, readerPrompt} = useCardReader();
  const [step, setStep] = useState<CardStep | null>(null);
  const isMountedRef = useRef(true);
  const resolveChoiceRef = useRef<(choice: RecoveryChoice | null) => void>(undefined);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      resolveChoiceRef.current?.(null);
    };
  }, []);

  function checkReader(payment: Payment): Promise<CardResult> {
    setStep({kind: 'running', payment, message: 'Checking whether it went through'});
    return reader.resolveAttempt(payment.clientId);
  }

  async function askReader(payment: Payment): Promise<CardResult> {
    const {id, clientId, saleId, amount, processorRef} = payment;
    const controller = new AbortController();
    const onCancel = () => {
      controller.abort();
      setStep({kind: 'running', payment, message: 'Asking the reader to stop'});
    };
    const onProgress = (message: string) =>
      setStep({kind: 'running', payment, message, onCancel: controller.signal.aborted ? undefined : onCancel});
    onProgress('Starting the card reader');

    const options = {attemptId: clientId, onProgress, signal: controller.signal};
    const result = await (amount < 0
      ? reader.refund(processorRef ?? '', -amount, options)
      : reader.charge(amount, saleId ?? id, options));
    if (result.status !== 'unknown' || isStandalone) return result;
    const resolution = await checkReader(payment);
    return resolution.status === 'cancelled'
      ? {...resolution, message: `${result.message} ${resolution.message}`}
      : resolution;
  }

  /** Keeps asking the reader or staff until the outcome is known. Returns null if the caller unmounts first. */
  async function resolveOutcome(payment: Payment, result: CardResult): Promise<CardResult | null> {
    if (result.status !== 'unknown') return result;
    if (!isMountedRef.current) return null;
    const choice = await new Promise<RecoveryChoice | null>(onChoose => {
      resolveChoiceRef.current = onChoose;
      setStep({kind: 'unresolved', payment, canAskReader: !isStandalone, onChoose});
    });
    if (choice === null) return null;
    const nextResult = choice === 'askReader' ? checkReader(payment) : askStaffForOutcome(payment.clientId);
    return resolveOutcome(payment, await nextResult);
  }

  async function runFlow(payment: Payment, getResult: (payment: Payment) => Promise<CardResult>): Promise<Payment> {
    // Only the till that recorded a payment knows whether its reader has already been asked.
    if (payment.status !== 'pending' || payment.isOnline || payment.tillId !== tillId) return payment;
    if (!isMountedRef.current) {
      // The caller closed while the payment was being recorded, so nobody would see or answer the reader.
      dispatch(pendingPaymentFound({shopId, payment}));
      return payment;
    }
    dispatch(cardFlowStarted(payment.id));
    dispatch(pendingPaymentFound({shopId, payment}));
    try {
      const result = await resolveOutcome(payment, await getResult(payment));
      if (!result) return payment;
      const settledPayment = applyCardResult(payment, result);
      dispatch(cardPaymentSettled(settledPayment));
      setStep({kind: 'running', payment, message: 'Saving the result'});
      await dispatch(reportCardPayments());
      return settledPayment;
    } finally {
      setStep(null);
      dispatch(cardFlowEnded(payment.id));
    }
  }

  return {
    /** Charges a positive `amount` and refunds a negative one. Repeating a payment never moves money twice. */
    runCardPayment: (payment: Payment) => runFlow(payment, askReader),
    /** Finds the outcome of an interrupted payment without moving money. */
    recoverCardPayment: (payment: Payment) => runFlow(payment, checkReader),
    /** The caller renders it. */
    cardSheet: step && (
      <>
        <CardPaymentSheet step={step} />
        {readerPrompt}
      </>
    ),
  };
}
