import {overrideCardPayment} from '../../features/cardPayments/overrideCardPayment';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCardPayment} from '../../hooks/useCardPayment';
import {useReceiptPrinter} from '../../hooks/useReceiptPrinter';
import {useAppDispatch} from '../../hooks/useStore';
import type {Payment} from '../../services/api';

export type RefundPayout = ReturnType<typeof useRefundPayout>;

/** Moves the money of refunds that the server has recorded. The caller renders `cardSheet`. */
export function useRefundPayout() {
  const dispatch = useAppDispatch();
  const {runCardPayment, recoverCardPayment, cardSheet} = useCardPayment();
  const {openCashDrawer} = useReceiptPrinter();
  const {runAction, isRunning} = useAsyncAction((action: () => Promise<void>) => action());

  async function payOutRefunds(refunds: Payment[]): Promise<void> {
    for (const refund of refunds) await runCardPayment(refund);
    if (refunds.some(refund => refund.tender === 'cash')) await openCashDrawer();
  }

  return {
    runAction,
    isRunning,
    cardSheet,
    payOutRefunds: (refunds: Payment[]) => runAction(() => payOutRefunds(refunds)),
    async recoverPayment(refund: Payment): Promise<void> {
      await recoverCardPayment(refund);
    },
    overridePayment: (refund: Payment, status: 'succeeded' | 'failed') => dispatch(overrideCardPayment(refund, status)),
  };
}
