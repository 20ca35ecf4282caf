import type {StatusBadge} from '../../components/Badge';
import {describeVariance} from '../../features/cashUp/cashUpSections';

/** `variance` is null while the cash-up is open. */
export function getVarianceBadge(variance: number | null, formatMoney: (amount: number) => string): StatusBadge {
  if (variance === null) return {label: 'Open', tone: 'primary'};
  const label = describeVariance(variance, formatMoney);
  if (variance === 0) return {label, tone: 'success'};
  return {label, tone: variance > 0 ? 'warning' : 'danger'};
}
