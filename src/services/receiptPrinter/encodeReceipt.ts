import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type {Receipt, ReceiptRow} from '#domain/receipt';

/** 80 mm printers have 42 or 48 columns; 42 fits both. */
const COLUMN_COUNTS = {58: 32, 80: 42};
export type PaperWidthMm = keyof typeof COLUMN_COUNTS;

function createEncoder(paperWidthMm: PaperWidthMm): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMN_COUNTS[paperWidthMm],
    feedBeforeCut: 4,
    // Western and Central European, and Cyrillic: the code pages that inexpensive printers number as Epson does.
    codepageCandidates: ['cp437', 'cp858', 'windows1252', 'cp852', 'cp866'],
  });
}

/** Control characters in a title would be commands to the printer. No code page has the narrow spaces in amounts. */
function sanitizeText(text: string): string {
  return text.normalize('NFC').replace(/[\p{Cc}\s]/gu, ' ');
}

function writeRows(encoder: ReceiptPrinterEncoder, rows: ReceiptRow[]): void {
  if (rows.length === 0) return;
  const amountWidth = Math.max(1, ...rows.map(row => row.amount.length));
  encoder.table(
    [
      {width: encoder.columns - amountWidth - 1, marginRight: 1, align: 'left'},
      {width: amountWidth, align: 'right'},
    ],
    rows.map(({label, note, amount}) => [note ? `${label} (${note})` : label, amount].map(sanitizeText)),
  );
}

export function encodeReceipt(receipt: Receipt, paperWidthMm: PaperWidthMm): Uint8Array {
  const encoder = createEncoder(paperWidthMm).initialize().codepage('auto').align('center');
  encoder.bold(true).height(2).line(sanitizeText(receipt.shopName)).height(1).bold(false);
  for (const detail of receipt.shopDetails) encoder.line(sanitizeText(detail));
  encoder.newline().line(sanitizeText(receipt.heading)).align('left').rule();
  writeRows(encoder, receipt.itemRows);
  encoder.rule().bold(true);
  writeRows(encoder, receipt.totalRow ? [receipt.totalRow] : []);
  encoder.bold(false);
  writeRows(encoder, receipt.detailRows);
  encoder.newline().align('center').barcode(receipt.code, 'code128', {height: 60, width: 1}).line(receipt.code);
  for (const line of receipt.footer.split('\n')) encoder.line(sanitizeText(line));
  return encoder.cut('partial').encode();
}

export function encodeReset(): Uint8Array {
  return createEncoder(80).initialize().encode();
}

export function encodeDrawerPulse(): Uint8Array {
  return createEncoder(80).pulse().encode();
}
