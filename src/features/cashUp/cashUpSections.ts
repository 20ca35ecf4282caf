import {TENDER_LABELS} from '#domain/sales';
import type {CashUp} from '../../services/api';

interface CashUpSection {
  title: string;
  rows: {label: string; amount: number; isStrong?: boolean}[];
}

/** Returns `Balanced`, `£0.50 over` or `£0.50 short`. */
export function describeVariance(variance: number, formatMoney: (amount: number) => string): string {
  return variance === 0 ? 'Balanced' : `${formatMoney(Math.abs(variance))} ${variance > 0 ? 'over' : 'short'}`;
}

/** Returns the figures of a cash-up, as both the screen and the shared summary list them. */
export function buildCashUpSections(cashUp: CashUp): CashUpSection[] {
  const cash = cashUp.tenderTotals.find(({tender}) => tender === 'cash');
  const optionalRows = [
    {label: 'Cash refunds', amount: cash?.refunds ?? 0},
    {label: 'Account payments', amount: cash?.accountPayments ?? 0},
    {label: 'Paid back from accounts', amount: cash?.accountRefunds ?? 0},
    {label: 'Paid in', amount: cashUp.paidIn},
    {label: 'Paid out', amount: cashUp.paidOut},
  ];
  const sections: CashUpSection[] = [
    {
      title: 'Cash drawer',
      rows: [
        {label: 'Opening float', amount: cashUp.openingFloat},
        {label: 'Cash sales', amount: cash?.sales ?? 0},
        ...optionalRows.filter(row => row.amount !== 0),
        {label: 'Expected cash', amount: cashUp.expectedCash, isStrong: true},
      ],
    },
    {
      title: 'Other tenders, less refunds',
      rows: cashUp.tenderTotals
        .filter(({tender}) => tender !== 'cash')
        .map(({tender, total}) => ({label: TENDER_LABELS[tender], amount: total})),
    },
  ];
  return sections.filter(section => section.rows.length > 0);
}
