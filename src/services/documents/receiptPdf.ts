import type {Receipt, ReceiptRow} from '#domain/receipt';
import type {Files, GeneratedFile} from '../../platform/Files';
import {PdfWriter, type PageFormat, type TextStyle} from './PdfWriter';

/** An 80 mm till roll. */
const ROLL_FORMAT: PageFormat = {width: 227, height: 2000, margin: 14, fontSize: 9};

export async function createReceiptPdf(receipt: Receipt, files: Files): Promise<GeneratedFile> {
  const writer = await PdfWriter.create(files, ROLL_FORMAT);
  const writeRow = ({label, note, amount}: ReceiptRow, style: TextStyle = {}) =>
    writer.writeRow([
      {...style, text: note ? `${label} (${note})` : label, flex: 3},
      {...style, text: amount, align: 'right', flex: 2},
    ]);

  writer.writeText(receipt.shopName, {font: 'book', size: 15, align: 'center'});
  for (const detail of receipt.shopDetails) writer.writeText(detail, {size: 8, align: 'center', isSecondary: true});
  writer.addSpace(6);
  writer.writeText(receipt.heading, {align: 'center'});
  writer.drawRule();
  for (const row of receipt.itemRows) writeRow(row);
  writer.drawRule();
  if (receipt.totalRow) writeRow(receipt.totalRow, {font: 'strong', size: 11});
  for (const row of receipt.detailRows) writeRow(row, {isSecondary: true});
  writer.addSpace(12);
  writer.drawBarcode(receipt.code);
  writer.writeText(receipt.code, {size: 8, align: 'center'});
  writer.addSpace(6);
  writer.writeText(receipt.footer, {align: 'center', isSecondary: true});
  writer.trimLastPage();
  return writer.createFile(`receipt-${receipt.code}.pdf`);
}
