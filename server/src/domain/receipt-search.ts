export type ReceiptReference = {receiptNo: number} | {clientIdPrefix: string};

/** Parses the text of a receipt's barcode, `R-123` or `T-1A2B3C4D`; null for anything else. */
export function parseReceiptCode(input: string): ReceiptReference | null {
  const receiptNo = /^r-?\s*(\d{1,9})$/i.exec(input.trim())?.[1];
  if (receiptNo) return {receiptNo: Number(receiptNo)};
  const clientIdPrefix = /^t-?([\da-f]{8})$/i.exec(input.trim())?.[1];
  return clientIdPrefix ? {clientIdPrefix: clientIdPrefix.toLowerCase()} : null;
}
