import {sumBy} from './money.ts';

/** The tenders that can pay for a sale. */
export const SALE_TENDERS = ['card', 'cash', 'account', 'voucher'] as const;
export type SaleTender = (typeof SALE_TENDERS)[number];

/** `transfer` is a bank transfer towards an account balance. */
export const TENDERS = [...SALE_TENDERS, 'transfer'] as const;
export type Tender = (typeof TENDERS)[number];

export const TENDER_LABELS: Record<Tender, string> = {
  card: 'Card',
  cash: 'Cash',
  account: 'Account',
  voucher: 'Voucher',
  transfer: 'Bank transfer',
};

export const SALE_STATUSES = ['open', 'parked', 'paid', 'voided'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const RESERVATION_KINDS = ['webOrder', 'specialOrder'] as const;
export type ReservationKind = (typeof RESERVATION_KINDS)[number];

/** An order whose reserved copies are paid for at the till. */
export interface Reservation {
  kind: ReservationKind;
  id: string;
}

interface PaymentAmount {
  amount: number;
  status: PaymentStatus;
}

/** Returns the succeeded payments less the succeeded refunds. */
export function calculatePaidAmount(payments: readonly PaymentAmount[]): number {
  return sumBy(payments, payment => (payment.status === 'succeeded' ? payment.amount : 0));
}

/** Returns the money that the shop holds beyond what the sale costs. A voided sale costs nothing. */
export function calculateRefundDue(sale: {
  status: SaleStatus;
  total: number;
  payments: readonly PaymentAmount[];
}): number {
  return Math.max(calculatePaidAmount(sale.payments) - (sale.status === 'voided' ? 0 : sale.total), 0);
}

/** Returns "Visa ending 4417", or as much of it as the reader reported. */
export function describeCard({
  cardName,
  cardLastFour,
}: {
  cardName?: string | null;
  cardLastFour?: string | null;
}): string {
  const name = cardName || TENDER_LABELS.card;
  return cardLastFour ? `${name} ending ${cardLastFour}` : name;
}

/** Returns the reference that identifies a sale on its receipt until the server assigns `receiptNo`. */
export function getProvisionalReference(clientId: string): string {
  return `T-${clientId.slice(0, 8).toUpperCase()}`;
}

/** Returns the text of a receipt's barcode. The prefix keeps it distinct from product barcodes. */
export function getReceiptCode({receiptNo, clientId}: {receiptNo: number | null; clientId: string}): string {
  return receiptNo === null ? getProvisionalReference(clientId) : `R-${receiptNo}`;
}

export type VoidObstacle = 'SALE_HAS_RETURN' | 'SALE_PAID_ONLINE' | 'VOID_TOO_LATE';

/** Returns why a paid sale cannot be voided, or null. `isToday` refers to the shop's day. */
export function findVoidObstacle(
  sale: {webOrderId: string | null; lines: readonly {returnedQty: number}[]},
  isToday: boolean,
): VoidObstacle | null {
  if (sale.lines.some(line => line.returnedQty > 0)) return 'SALE_HAS_RETURN';
  if (sale.webOrderId !== null) return 'SALE_PAID_ONLINE';
  return isToday ? null : 'VOID_TOO_LATE';
}
