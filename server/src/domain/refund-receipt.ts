import {formatMoney, sumBy} from './money.ts';
import {buildReceipt, getTaxLabel, type Receipt, type ReceiptShop} from './receipt.ts';
import {describeCard, TENDER_LABELS, type PaymentStatus, type Tender} from './sales.ts';

interface RefundPayment {
  tender: Tender;
  amount: number;
  status: PaymentStatus;
  cardName: string | null;
  cardLastFour: string | null;
}

interface ReceiptReturn {
  clientId: string;
  number: number;
  receiptNo: number | null;
  total: number;
  amountDue: number;
  createdAt: string;
  lines: {title: string; qty: number; taxRatePct: number; amount: number; tax: number}[];
  payments: RefundPayment[];
}

export function getRefundLabel(payment: Pick<RefundPayment, 'tender'> & Partial<RefundPayment>): string {
  if (payment.tender === 'card') return describeCard(payment);
  return payment.tender === 'account' ? 'Account credit' : TENDER_LABELS[payment.tender];
}

/** The barcode is the original sale's, so scanning either receipt finds the sale and its returns. */
export function buildRefundReceipt(saleReturn: ReceiptReturn, shop: ReceiptShop, formattedTime: string): Receipt {
  const {lines, payments, amountDue} = saleReturn;
  const createRow = (label: string, amount: number) => ({label, amount: formatMoney(amount, shop.currency)});
  const taxRates = [...new Set(lines.map(line => line.taxRatePct))].sort((left, right) => left - right);
  const sumTax = (rate: number) => sumBy(lines, line => (line.taxRatePct === rate ? line.tax : 0));
  const createPaymentRow = (payment: RefundPayment) =>
    createRow(getRefundLabel(payment) + (payment.status === 'pending' ? ' (not confirmed)' : ''), -payment.amount);
  return {
    ...buildReceipt({...saleReturn, lines: [], payments: []}, shop, formattedTime),
    heading: `Return ${saleReturn.number} · ${formattedTime}`,
    itemRows: lines.map(line => createRow(`${line.qty} × ${line.title}`, line.amount)),
    totalRow: createRow('Refund', saleReturn.total),
    detailRows: [
      ...taxRates.map(rate => createRow(getTaxLabel(rate), sumTax(rate))),
      ...payments.filter(payment => payment.status !== 'failed').map(createPaymentRow),
      ...(amountDue > 0 ? [createRow('Still to refund', amountDue)] : []),
    ],
  };
}
