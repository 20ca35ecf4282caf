import {useEffect, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import type {ReceiptSale} from '#domain/receipt';
import {useShopSync} from '../../context/ShopSyncContext';
import {reportCardPayments} from '../../features/cardPayments/reportCardPayments';
import {selectAmountDue, selectCheckout} from '../../features/checkout/checkoutSlice';
import {openSale, refreshSale, sendPayment} from '../../features/checkout/checkoutThunks';
import {completeCashSale} from '../../features/checkout/completeCashSale';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCardPayment} from '../../hooks/useCardPayment';
import {useReceiptPrinter} from '../../hooks/useReceiptPrinter';
import {useAppDispatch, useAppSelector, useAppStore} from '../../hooks/useStore';
import type {AddSalePaymentBody, Sale} from '../../services/api';

const SALE_CHANGED_MESSAGE = 'This sale has changed. Check what is left to pay.';

export type TenderRequest = Omit<AddSalePaymentBody, 'clientId'>;

/** Takes payments for the basket, one at a time. `onCashQueued` receives a sale that cash has completed. */
export function useCheckout(onCashQueued: (sale: ReceiptSale) => void) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const shopSync = useShopSync();
  const {openCashDrawer} = useReceiptPrinter();
  const {runCardPayment, recoverCardPayment, cardSheet} = useCardPayment();
  const {sale, unconfirmedPayment} = useAppSelector(selectCheckout);
  const amountDue = useAppSelector(selectAmountDue);
  const tillId = useAppSelector(state => state.preferences.tillId);
  const staffId = useAppSelector(state => state.session.staff?.id);
  const [notice, setNotice] = useState<string>();
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    (action: () => Promise<void>) => {
      setNotice(undefined);
      return action();
    },
    {errorDisplay: 'inline'},
  );

  const [resumedSaleId] = useState(sale?.id);
  useEffect(() => {
    // Offline, the stored sale stands.
    if (resumedSaleId) dispatch(refreshSale(resumedSaleId)).catch(() => undefined);
  }, [dispatch, resumedSaleId]);

  async function recoverCardPayments({payments}: Sale): Promise<void> {
    for (const payment of payments) await recoverCardPayment(payment);
  }

  /** Returns the server's sale with no card attempt unresolved, or null if it is no longer what the screen showed. */
  async function prepareSale(): Promise<Sale | null> {
    if (!sale) return dispatch(openSale());
    await dispatch(reportCardPayments());
    await recoverCardPayments(await dispatch(refreshSale(sale.id)));
    return selectAmountDue(store.getState()) === amountDue ? selectCheckout(store.getState()).sale : null;
  }

  async function payOnServer(request: TenderRequest): Promise<void> {
    const preparedSale = await prepareSale();
    if (!preparedSale) return setNotice(SALE_CHANGED_MESSAGE);
    const clientId = createUuid();
    // Cash keeps this time and seller if it reaches the server late.
    const origin = {tillId, staffId, createdAt: new Date().toISOString()};
    const body = {...request, ...origin, clientId, isPending: request.tender === 'card'};
    const {payments} = await dispatch(sendPayment(preparedSale.id, body));
    if (request.tender === 'cash') void openCashDrawer();
    const payment = payments.find(candidate => candidate.clientId === clientId);
    const outcome = payment && (await runCardPayment(payment));
    if (outcome?.status === 'failed') setNotice(outcome.message);
  }

  async function takePayment(request: TenderRequest): Promise<void> {
    const isCompletedByCash = request.tender === 'cash' && request.amount === amountDue;
    if (!isCompletedByCash) return payOnServer(request);
    onCashQueued(await dispatch(completeCashSale(request.tendered ?? amountDue, shopSync)));
    void openCashDrawer();
  }

  async function confirmLastPayment(): Promise<void> {
    if (!sale) return;
    await recoverCardPayments(sale);
    if (unconfirmedPayment) await dispatch(sendPayment(sale.id, unconfirmedPayment));
    if (unconfirmedPayment?.tender === 'cash') void openCashDrawer();
  }

  return {
    sale,
    amountDue,
    /** The payment whose outcome is unknown. While there is one, no other may be taken. */
    unresolvedPayment: unconfirmedPayment ?? sale?.payments.find(payment => payment.status === 'pending'),
    isRunning,
    failureMessage: errorMessage ?? notice,
    cardSheet,
    takePayment: (request: TenderRequest) => runAction(() => takePayment(request)),
    confirmLastPayment: () => runAction(confirmLastPayment),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
