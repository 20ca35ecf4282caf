import {getProvisionalReference} from '#domain/sales';
import type {StatusBadge} from '../../components/Badge';
import type {SaleSummary} from '../../services/api';

type SaleState = Pick<SaleSummary, 'receiptNo' | 'status' | 'refundDue' | 'itemCount' | 'returnedCount'>;

export function getSaleName({
  receiptNo,
  clientId,
  status,
}: Pick<SaleSummary, 'receiptNo' | 'clientId' | 'status'>): string {
  if (receiptNo === null && status !== 'paid') return 'Unfinished sale';
  return `Receipt ${receiptNo ?? getProvisionalReference(clientId)}`;
}

export function summarizeTitles(firstTitle: string, lineCount: number): string {
  return lineCount > 1 ? `${firstTitle} + ${lineCount - 1} more` : firstTitle;
}

/** Returns null for an ordinary paid sale. */
export function getSaleBadge(sale: SaleState): StatusBadge | null {
  if (sale.refundDue > 0) return {label: 'Refund due', tone: 'danger'};
  if (sale.status === 'voided') return {label: 'Voided', tone: 'danger'};
  if (sale.status !== 'paid') return {label: 'Part paid', tone: 'warning'};
  if (sale.receiptNo === null) return {label: 'Not synced', tone: 'neutral'};
  if (sale.returnedCount === 0) return null;
  return {label: sale.returnedCount === sale.itemCount ? 'Returned' : 'Part returned', tone: 'warning'};
}
