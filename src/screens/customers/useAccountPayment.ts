import {useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useCardPayment} from '../../hooks/useCardPayment';
import {useReceiptPrinter} from '../../hooks/useReceiptPrinter';
import {useAppSelector} from '../../hooks/useStore';
import type {Payment} from '../../services/api';

type SendRequest = (request: {clientId: string; tillId: string}) => Promise<Payment>;

/** Completes a payment, a reversal or a payout on this till. Render `cardSheet`, and show `failureMessage` when a card fails. */
export function useAccountPayment(onSucceeded: (payment: Payment) => void) {
  const tillId = useAppSelector(state => state.preferences.tillId);
  const {runCardPayment, cardSheet} = useCardPayment();
  const {openCashDrawer} = useReceiptPrinter();
  const clientIdRef = useRef(createUuid());
  const [failureMessage, setFailureMessage] = useState<string>();

  async function runPayment(sendRequest: SendRequest): Promise<void> {
    setFailureMessage(undefined);
    const recorded = await sendRequest({clientId: clientIdRef.current, tillId});
    const payment = await runCardPayment(recorded);
    if (payment.status === 'succeeded') {
      if (payment.tender === 'cash') void openCashDrawer();
      onSucceeded(payment);
      return;
    }
    // A retry after a lost response keeps its clientId. A retry after a failed card is a new payment.
    clientIdRef.current = createUuid();
    setFailureMessage(payment.message || 'The card didn’t go through. No money has moved.');
  }

  return {runPayment, cardSheet, failureMessage};
}
