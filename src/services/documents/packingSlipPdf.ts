import {formatMoney} from '#domain/money';
import type {Files, GeneratedFile} from '../../platform/Files';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import type {Shop, WebOrder} from '../api';
import {startLetter} from './letterhead';
import type {Cell} from './PdfWriter';

const LINE_COLUMNS: Cell[] = [
  {text: 'Qty', flex: 0.4},
  {text: 'Title', flex: 3.2},
  {text: 'ISBN', flex: 1.4},
  {text: 'Shelf', flex: 1.2},
];

/** The slip goes in the parcel, which may be a present, so it shows no prices. */
export async function createPackingSlipPdf(files: Files, shop: Shop, order: WebOrder): Promise<GeneratedFile> {
  const details = [`Order ${order.number}`, formatDate(order.createdAt, shop.timeZone)];
  const writer = await startLetter(files, shop, 'Packing slip', details);

  writer.writeText(order.fulfilment === 'ship' ? 'Deliver to' : 'For collection by', {isSecondary: true});
  writer.writeText(order.shopperName, {font: 'strong', size: 16});
  if (order.address) writer.writeText(order.address, {size: 13});
  writer.addSpace(20);
  writer.writeTable(
    LINE_COLUMNS,
    order.lines.map(line => [String(line.qty), joinDetails(line.title, line.author), line.isbn ?? '', line.location]),
  );

  const isUnpaid = order.paymentMethod === 'till' && order.saleId === null;
  writer.writeText(isUnpaid ? `To pay on collection: ${formatMoney(order.total, shop.currency)}` : 'Paid, thank you.', {
    font: 'strong',
  });
  writer.addSpace(16);
  writer.writeText(shop.receiptFooter, {isSecondary: true});
  writer.writePageNumbers();
  return writer.createFile(`packing-slip-${order.number}.pdf`);
}
