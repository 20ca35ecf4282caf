import {getOutstandingQty} from '#domain/ordering';
import type {StatusBadge} from '../../../components/Badge';
import type {DeliveryCount} from '../../../features/deliveries/deliveryCountsSlice';
import type {PurchaseOrder} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import type {LineDescription} from '../lineEditor/DraftLineRow';
import type {DraftLine} from '../lineEditor/draftLines';

/** Returns the counted titles that are not on `order`, then its lines that are still due, then the rest. */
export function listDeliveryLines(order: PurchaseOrder | undefined, count: DeliveryCount | undefined): DraftLine[] {
  const countedLinesById = new Map(count?.lines.map(line => [line.title.id, {...line, id: line.title.id}]));
  const orderLines = (order?.lines ?? []).map(line => ({
    id: line.titleId,
    title: line.title,
    qty: countedLinesById.get(line.titleId)?.qty ?? 0,
    unitCost: countedLinesById.get(line.titleId)?.unitCost ?? line.unitCost,
    outstandingQty: getOutstandingQty(line),
  }));
  const orderedIds = new Set(orderLines.map(line => line.id));
  return [
    ...[...countedLinesById.values()].filter(line => !orderedIds.has(line.id)),
    ...orderLines.filter(line => line.outstandingQty > 0),
    ...orderLines.filter(line => line.outstandingQty === 0),
  ];
}

export function listCountedLines(lines: DraftLine[]): DeliveryCount['lines'] {
  return lines.filter(line => line.qty > 0).map(({title, qty, unitCost}) => ({title, qty, unitCost}));
}

export function fillOutstandingQty(lines: DraftLine[]): DraftLine[] {
  return lines.map(line => ({...line, qty: Math.max(line.qty, line.outstandingQty ?? 0)}));
}

function getProgressBadge({qty, outstandingQty}: DraftLine): StatusBadge {
  if (outstandingQty === undefined) return {tone: 'warning', label: 'Not on this order'};
  if (qty > outstandingQty) return {tone: 'warning', label: `${qty - outstandingQty} too many`};
  if (qty === outstandingQty) return {tone: 'success', label: 'All here'};
  return {tone: 'primary', label: qty === 0 ? `${outstandingQty} due` : `${qty} of ${outstandingQty}`};
}

export function describeDeliveryLine(line: DraftLine, order: PurchaseOrder | undefined): LineDescription {
  const {author, isbn, location} = line.title;
  return {subtitle: joinDetails(author, isbn, location), badges: order ? [getProgressBadge(line)] : []};
}
