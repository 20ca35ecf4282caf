import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {calculateRefundDue} from '#domain/sales';
import {overrideCardPayment} from '../../features/cardPayments/overrideCardPayment';
import {refreshSale} from '../../features/checkout/checkoutThunks';
import {useCardPayment} from '../../hooks/useCardPayment';
import {useReceiptPrinter} from '../../hooks/useReceiptPrinter';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  useAbandonSaleMutation,
  useRefundSaleMutation,
  useVoidSaleMutation,
  type Payment,
  type RefundSaleBody,
  type Sale,
  type SettlePaymentBody,
  type VoidSaleBody,
} from '../../services/api';

function getStage(sale: Sale, hasRefunded: boolean) {
  if (calculateRefundDue(sale) > 0) return 'refund' as const;
  if (sale.status === 'open') return 'abandon' as const;
  return sale.status === 'voided' || hasRefunded ? ('done' as const) : ('void' as const);
}

/** Voids, abandons or refunds `initialSale`, and takes each resulting card refund through the reader. */
export function useSaleReversal(initialSale: Sale) {
  const dispatch = useAppDispatch();
  const tillId = useAppSelector(state => state.preferences.tillId);
  const {runCardPayment, recoverCardPayment, cardSheet} = useCardPayment();
  const {openCashDrawer} = useReceiptPrinter();
  const [sendVoid] = useVoidSaleMutation();
  const [sendAbandon] = useAbandonSaleMutation();
  const [sendRefund] = useRefundSaleMutation();
  const [sale, setSale] = useState(initialSale);
  const [knownPaymentIds] = useState(() => initialSale.payments.map(payment => payment.id));
  const [refundClientId, setRefundClientId] = useState(() => createUuid());
  const {id} = initialSale;
  const newRefunds = sale.payments.filter(payment => payment.amount < 0 && !knownPaymentIds.includes(payment.id));

  async function runCardRefunds(reversedSale: Sale): Promise<void> {
    const newPayments = reversedSale.payments.slice(sale.payments.length);
    if (newPayments.some(payment => payment.tender === 'cash')) void openCashDrawer();
    const payments = [];
    for (const payment of reversedSale.payments)
      payments.push(payment.amount < 0 ? await runCardPayment(payment) : payment);
    setSale({...reversedSale, payments});
  }

  function requestVoid(body: VoidSaleBody): Promise<Sale> {
    return sendVoid({id, voidSaleBody: {...body, tillId}}).unwrap();
  }

  async function refundSale(cardRefundTender: RefundSaleBody['cardRefundTender']): Promise<void> {
    const refundedSale = await sendRefund({
      id,
      refundSaleBody: {clientId: refundClientId, cardRefundTender, tillId},
    }).unwrap();
    setRefundClientId(createUuid());
    await runCardRefunds(refundedSale);
  }

  async function recoverPayment(payment: Payment): Promise<void> {
    await recoverCardPayment(payment);
    setSale(await dispatch(refreshSale(id)));
  }

  async function overridePayment(payment: Payment, status: SettlePaymentBody['status']): Promise<void> {
    await dispatch(overrideCardPayment(payment, status));
    setSale(await dispatch(refreshSale(id)));
  }

  return {
    sale,
    stage: getStage(sale, newRefunds.length > 0),
    /** The refunds recorded since the hook was mounted. */
    newRefunds,
    cardSheet,
    requestVoid,
    runCardRefunds,
    voidSale: async (body: VoidSaleBody) => runCardRefunds(await requestVoid(body)),
    abandonSale: async () => runCardRefunds(await sendAbandon({id, abandonSaleBody: {tillId}}).unwrap()),
    refundSale,
    recoverPayment,
    overridePayment,
  };
}

export type SaleReversal = ReturnType<typeof useSaleReversal>;
