import {formatMoney} from '#domain/money';
import type {Files, GeneratedFile} from '../../platform/Files';
import type {CashUp, Shop} from '../../services/api';
import {startLetter} from '../../services/documents/letterhead';
import {formatDate, formatDateTime} from '../../utils/dates';
import {buildCashUpSections, describeVariance} from './cashUpSections';

export async function createCashUpPdf(cashUp: CashUp, shop: Shop, files: Files): Promise<GeneratedFile> {
  const {closedAt, closedBy, countedCash, variance, lateCash, movements} = cashUp;
  const formatAmount = (amount: number) => formatMoney(amount, shop.currency);
  const formatTime = (time: string) => formatDateTime(time, shop.timeZone);
  const writer = await startLetter(files, shop, 'Cash-up', [
    cashUp.tillName,
    `Opened ${formatTime(cashUp.openedAt)} by ${cashUp.openedBy.name}`,
    closedAt ? `Closed ${formatTime(closedAt)} by ${closedBy?.name}` : 'Still open',
  ]);

  function writeSection(title: string, rows: string[][]) {
    writer.writeTable(
      [
        {text: title, flex: 3},
        {text: '', align: 'right'},
      ],
      rows,
    );
    writer.addSpace(12);
  }

  if (countedCash !== null && variance !== null) {
    writeSection('Count', [
      ['Expected cash', formatAmount(cashUp.expectedCash)],
      ['Counted cash', formatAmount(countedCash)],
      ['Difference', describeVariance(variance, formatAmount)],
    ]);
  }
  for (const {title, rows} of buildCashUpSections(cashUp)) {
    writeSection(
      title,
      rows.map(row => [row.label, formatAmount(row.amount)]),
    );
  }
  if (movements.length > 0) {
    writeSection(
      'Paid in and out',
      movements.map(({at, reason, staff, amount}) => [
        `${formatTime(at)} · ${reason} · ${staff.name}`,
        formatAmount(amount),
      ]),
    );
  }
  if (lateCash !== 0) writer.writeText(`Includes ${formatAmount(lateCash)} of cash sales that synced after closing.`);
  if (cashUp.note !== '') writer.writeText(`Note: ${cashUp.note}`);
  return writer.createFile(`cash-up-${formatDate(cashUp.openedAt, shop.timeZone).replaceAll(' ', '-')}.pdf`);
}
