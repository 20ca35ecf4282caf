import {formatDecimal, formatMoney, sumBy} from '#domain/money';
import type {Files, GeneratedFile} from '../../platform/Files';
import {formatDate} from '../../utils/dates';
import {formatCopies, formatCount, formatNumber} from '../../utils/text';
import type {LineTitle, PurchaseOrder, Shop, Supplier, SupplierReturn} from '../api';
import {createCsvFile} from './csv';
import {startLetter} from './letterhead';

interface DocumentLine {
  title: LineTitle;
  qty: number;
  unitCost: number;
}

interface SupplierDocument {
  fileName: string;
  heading: string;
  date: string;
  supplier: Supplier;
  /** Printed above the lines, unless blank. */
  note: string;
  lines: DocumentLine[];
  totalLabel: string;
}

function getCode({isbn, barcode}: LineTitle): string {
  return isbn ?? barcode ?? '';
}

function listOrderedLines({lines}: PurchaseOrder): DocumentLine[] {
  return lines.filter(line => line.qtyOrdered > 0).map(line => ({...line, qty: line.qtyOrdered}));
}

async function createDocumentPdf(files: Files, shop: Shop, content: SupplierDocument): Promise<GeneratedFile> {
  const {fileName, heading, date, supplier, note, lines, totalLabel} = content;
  const formatAmount = (amount: number) => formatMoney(amount, shop.currency);
  const accountDetails = supplier.accountRef ? [`Our account: ${supplier.accountRef}`] : [];
  const writer = await startLetter(files, shop, heading, [formatDate(date, shop.timeZone), ...accountDetails]);
  writer.writeText(`To ${supplier.name}`, {font: 'strong', size: 12});
  if (supplier.email) writer.writeText(supplier.email, {isSecondary: true});
  if (note) {
    writer.addSpace(8);
    writer.writeText(note);
  }
  writer.addSpace(16);
  writer.writeTable(
    [
      {text: 'ISBN', flex: 19, size: 9},
      {text: 'Title', flex: 33, size: 9},
      {text: 'Author', flex: 20, size: 9},
      {text: 'Qty', flex: 7, size: 9, align: 'right'},
      {text: 'Cost', flex: 11, size: 9, align: 'right'},
      {text: 'Total', flex: 13, size: 9, align: 'right'},
    ],
    lines.map(({title, qty, unitCost}) => [
      getCode(title),
      title.title,
      title.author,
      formatNumber(qty),
      formatAmount(unitCost),
      formatAmount(qty * unitCost),
    ]),
  );
  writer.writeRow([
    {
      text: `${formatCount(lines.length, 'title')}, ${formatCopies(sumBy(lines, line => line.qty))}`,
      isSecondary: true,
    },
    {
      text: `${totalLabel} ${formatAmount(sumBy(lines, line => line.qty * line.unitCost))}`,
      font: 'strong',
      align: 'right',
    },
  ]);
  writer.writePageNumbers();
  return writer.createFile(fileName);
}

export function createPurchaseOrderPdf(files: Files, shop: Shop, order: PurchaseOrder): Promise<GeneratedFile> {
  return createDocumentPdf(files, shop, {
    fileName: `order-${order.number}.pdf`,
    heading: `Purchase order ${order.number}`,
    date: order.sentAt ?? order.createdAt,
    supplier: order.supplier,
    note: order.note,
    lines: listOrderedLines(order),
    totalLabel: 'Total at cost',
  });
}

/** ISBN and quantity come first, because wholesalers' upload forms read those two columns. */
export function createPurchaseOrderCsv({currency}: Shop, order: PurchaseOrder): GeneratedFile {
  return createCsvFile(
    `order-${order.number}.csv`,
    ['ISBN', 'Quantity', 'Title', 'Author', `Unit cost (${currency})`, 'Order', 'Account'],
    listOrderedLines(order).map(({title, qty, unitCost}) => [
      getCode(title),
      qty,
      title.title,
      title.author,
      formatDecimal(unitCost, currency),
      order.number,
      order.supplier.accountRef,
    ]),
  );
}

export function createReturnsNotePdf(files: Files, shop: Shop, supplierReturn: SupplierReturn): Promise<GeneratedFile> {
  const {number, shippedAt, createdAt, supplier, authorisationRef, lines} = supplierReturn;
  return createDocumentPdf(files, shop, {
    fileName: `returns-note-${number}.pdf`,
    heading: `Returns note ${number}`,
    date: shippedAt ?? createdAt,
    supplier,
    note: authorisationRef ? `Authorisation number: ${authorisationRef}` : 'Please authorise and credit these returns.',
    lines,
    totalLabel: 'Credit expected',
  });
}
