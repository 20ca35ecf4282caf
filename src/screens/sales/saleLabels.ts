import type {Tone} from '../../theme/tones';
import type {SaleSummary} from '../../services/api';

type SaleState = Pick<SaleSummary, 'status' | 'refundDue' | 'itemCount' | 'returnedCount'>;

export function getSaleName({receiptNo}: Pick<SaleSummary, 'receiptNo'>): string {
  return receiptNo === null ? 'Unfinished sale' : `Receipt ${receiptNo}`;
}

export function summarizeTitles(firstTitle: string, lineCount: number): string {
  return lineCount > 1 ? `${firstTitle} + ${lineCount - 1} more` : firstTitle;
}

/** Returns null for an ordinary paid sale. */
export function getSaleBadge(sale: SaleState): {label: string; tone: Tone} | null {
  if (sale.refundDue > 0) return {label: 'Refund due', tone: 'danger'};
  if (sale.status === 'voided') return {label: 'Voided', tone: 'danger'};
  if (sale.status !== 'paid') return {label: 'Part paid', tone: 'warning'};
  if (sale.returnedCount === 0) return null;
  return {label: sale.returnedCount === sale.itemCount ? 'Returned' : 'Part returned', tone: 'warning'};
}
