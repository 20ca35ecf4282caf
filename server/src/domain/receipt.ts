import {formatMoney, sumBy} from './money.ts';
import {calculateTotals} from './pricing.ts';
import {
  describeCard,
  getProvisionalReference,
  getReceiptCode,
  TENDER_LABELS,
  type PaymentStatus,
  type SaleStatus,
  type Tender,
} from './sales.ts';

export interface ReceiptPayment {
  tender: Tender;
  amount: number;
  tendered: number | null;
  status: PaymentStatus;
  cardName?: string | null;
  cardLastFour?: string | null;
  reference?: string;
}

/** The part of a sale that a receipt shows. A queued sale has it before the server does. */
export interface ReceiptSale {
  clientId: string;
  receiptNo: number | null;
  createdAt: string;
  status?: SaleStatus;
  customerId?: string | null;
  customerName?: string | null;
  orderReference?: string;
  lines: {title: string; qty: number; discountPct: number; taxRatePct: number; lineTotal: number}[];
  payments: ReceiptPayment[];
}

export interface ReceiptShop {
  name: string;
  currency: string;
  address: string;
  phone: string;
  taxNumber: string;
  receiptFooter: string;
}

export interface ReceiptRow {
  label: string;
  note?: string;
  amount: string;
}

/** A receipt as text, laid out alike on screen, in a PDF, on a printer and in an e-mail. */
export interface Receipt {
  shopName: string;
  shopDetails: string[];
  heading: string;
  /** The text of the barcode. */
  code: string;
  itemRows: ReceiptRow[];
  /** Null on a receipt without prices. */
  totalRow: ReceiptRow | null;
  detailRows: ReceiptRow[];
  footer: string;
}

export function calculateChange(payments: ReceiptPayment[]): number {
  return sumBy(payments, ({tendered, amount}) => (tendered ?? amount) - amount);
}

/** Returns "Cash", "Visa ending 4417" or "Voucher 00912". */
export function describeTender(payment: ReceiptPayment): string {
  return payment.tender === 'card'
    ? describeCard(payment)
    : `${TENDER_LABELS[payment.tender]} ${payment.reference ?? ''}`.trim();
}

function getPaymentLabel(payment: ReceiptPayment, {customerName}: ReceiptSale): string {
  const isNamedAccount = payment.tender === 'account' && customerName;
  const label = isNamedAccount ? `${TENDER_LABELS.account}: ${customerName}` : describeTender(payment);
  return payment.amount < 0 ? `Refund · ${label}` : label;
}

export function getTaxLabel(taxRatePct: number): string {
  return `Includes tax (${taxRatePct}%)`;
}

/** `formattedTime` is the sale's time in the shop's time zone. */
export function buildReceipt(sale: ReceiptSale, shop: ReceiptShop, formattedTime: string): Receipt {
  const createRow = (label: string, amount: number) => ({label, amount: formatMoney(amount, shop.currency)});
  const {total, taxBands} = calculateTotals(sale.lines);
  const payments = sale.payments.filter(payment => payment.status === 'succeeded');
  const change = calculateChange(payments);
  return {
    shopName: shop.name,
    shopDetails: [...shop.address.split('\n'), shop.phone, shop.taxNumber && `Tax no. ${shop.taxNumber}`].filter(
      Boolean,
    ),
    heading: `${sale.status === 'voided' ? 'Voided receipt' : 'Receipt'} ${sale.receiptNo ?? getProvisionalReference(sale.clientId)} · ${formattedTime}`,
    code: getReceiptCode(sale),
    itemRows: sale.lines.map(line => ({
      ...createRow(`${line.qty} × ${line.title}`, line.lineTotal),
      note: line.discountPct > 0 ? `${line.discountPct}% off` : undefined,
    })),
    totalRow: createRow('Total', total),
    detailRows: [
      ...taxBands.map(band => createRow(getTaxLabel(band.taxRatePct), band.tax)),
      ...payments.map(payment => createRow(getPaymentLabel(payment, sale), payment.tendered ?? payment.amount)),
      ...(change > 0 ? [createRow('Change', change)] : []),
      ...(sale.orderReference ? [{label: 'Your order', amount: sale.orderReference}] : []),
    ],
    footer: shop.receiptFooter,
  };
}
