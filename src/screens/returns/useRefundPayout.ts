import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCardPayment} from '../../hooks/useCardPayment';
import {useReceiptPrinter} from '../../hooks/useReceiptPrinter';
import type {Payment} from '../../services/api';

export type RefundPayout = ReturnType<typeof useRefundPayout>;

export function isAwaitingReader({status, isOnline}: Payment): boolean {
  return status === 'pending' && !isOnline;
}

/** Moves the money of refunds that the server has recorded. The caller renders `cardSheet`. */
export function useRefundPayout() {
  const {runCardPayment, cardSheet} = useCardPayment();
  const {openCashDrawer} = useReceiptPrinter();
  const {runAction: payOutRefunds, isRunning} = useAsyncAction(async (refunds: Payment[]) => {
    for (const refund of refunds.filter(isAwaitingReader)) await runCardPayment(refund);
    if (refunds.some(refund => refund.tender === 'cash')) await openCashDrawer();
  });
  return {payOutRefunds, isRunning, cardSheet};
}
