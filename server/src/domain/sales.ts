export const TENDERS = ['card', 'cash', 'account', 'voucher'] as const;
export type Tender = (typeof TENDERS)[number];

export const TENDER_LABELS: Record<Tender, string> = {
  card: 'Card',
  cash: 'Cash',
  account: 'Account',
  voucher: 'Voucher',
};

export const SALE_STATUSES = ['open', 'parked', 'paid', 'voided'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** Returns the reference that identifies a sale on its receipt until the server assigns `receiptNo`. */
export function getProvisionalReference(clientId: string): string {
  return `T-${clientId.slice(0, 8).toUpperCase()}`;
}

/** Returns the text of a receipt's barcode. The prefix keeps it distinct from product barcodes. */
export function getReceiptCode({receiptNo, clientId}: {receiptNo: number | null; clientId: string}): string {
  return receiptNo === null ? getProvisionalReference(clientId) : `R-${receiptNo}`;
}
