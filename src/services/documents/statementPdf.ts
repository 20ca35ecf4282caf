import {formatMoney} from '#domain/money';
import type {Files, GeneratedFile} from '../../platform/Files';
import {formatEntryReferences, getEntryLabel} from '../../utils/accountEntries';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import type {Shop, Statement} from '../api';
import {startLetter} from './letterhead';
import type {Cell} from './PdfWriter';

const ENTRY_COLUMNS: Cell[] = [
  {text: 'Date', flex: 1.2},
  {text: 'Details', flex: 3.8},
  {text: 'Charges', align: 'right'},
  {text: 'Credits', align: 'right'},
  {text: 'Balance', align: 'right', flex: 1.1},
];

function buildEntryRows(statement: Statement, {currency, timeZone}: Shop): string[][] {
  const buildRow = (time: string, details: string, amount: number, balance: number) => [
    formatDate(time, timeZone),
    details,
    amount > 0 ? formatMoney(amount, currency) : '',
    amount < 0 ? formatMoney(-amount, currency) : '',
    formatMoney(balance, currency),
  ];
  let balance = statement.openingBalanceMinor;
  const rows = [buildRow(statement.from, 'Opening balance', 0, balance)];
  for (const entry of statement.entries) {
    balance += entry.amount;
    const details = joinDetails(getEntryLabel(entry), formatEntryReferences(entry));
    rows.push(buildRow(entry.at, details, entry.amount, balance));
  }
  return [...rows, buildRow(statement.to, 'Closing balance', 0, statement.closingBalanceMinor)];
}

function getBandLabel({fromDays, toDays}: Statement['ageing'][number]): string {
  return toDays === null ? `Over ${fromDays - 1} days` : `${fromDays}–${toDays} days`;
}

export async function createStatementPdf(files: Files, shop: Shop, statement: Statement): Promise<GeneratedFile> {
  const {customer, from, to, closingBalanceMinor, ageing} = statement;
  const period = `${formatDate(from, shop.timeZone)} to ${formatDate(to, shop.timeZone)}`;
  const writer = await startLetter(files, shop, 'Statement', [period]);

  writer.writeText(customer.name, {font: 'strong', size: 12});
  writer.writeText([customer.address, customer.email].filter(Boolean).join('\n'), {isSecondary: true});
  writer.addSpace(20);
  writer.writeTable(ENTRY_COLUMNS, buildEntryRows(statement, shop));
  writer.writeRow([
    {text: closingBalanceMinor < 0 ? 'In credit' : 'Amount due', font: 'strong', size: 14},
    {text: formatMoney(Math.abs(closingBalanceMinor), shop.currency), font: 'strong', size: 14, align: 'right'},
  ]);

  writer.addSpace(28);
  writer.writeText('Amount due by age', {font: 'strong'});
  writer.addSpace(4);
  writer.writeTable(
    ageing.map(band => ({text: getBandLabel(band)})),
    [ageing.map(band => formatMoney(band.amount, shop.currency))],
  );
  writer.writePageNumbers();
  return writer.createFile(`statement-${from}-to-${to}.pdf`);
}
