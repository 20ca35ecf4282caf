import type {PurchaseOrderStatus, SpecialOrderStatus, SupplierReturnStatus} from '#domain/ordering';
import type {StatusBadge} from '../../components/Badge';
import type {PurchaseOrderSummary} from '../../services/api';
import {getToday} from '../../utils/dates';

export const ORDER_BADGES: Record<PurchaseOrderStatus, StatusBadge> = {
  draft: {label: 'Draft', tone: 'neutral'},
  sent: {label: 'Sent', tone: 'primary'},
  partReceived: {label: 'Part received', tone: 'warning'},
  received: {label: 'Received', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export const RETURN_BADGES: Record<SupplierReturnStatus, StatusBadge> = {
  draft: {label: 'Draft', tone: 'neutral'},
  shipped: {label: 'Awaiting credit', tone: 'warning'},
  credited: {label: 'Credited', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export const SPECIAL_ORDER_BADGES: Record<SpecialOrderStatus, StatusBadge> = {
  waiting: {label: 'Waiting', tone: 'warning'},
  ready: {label: 'Ready', tone: 'success'},
  collected: {label: 'Collected', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export function listStatusOptions<Status extends string>(badges: Record<Status, StatusBadge>) {
  return (Object.keys(badges) as Status[]).map(value => ({value, label: badges[value].label}));
}

export function getOrderBadge({status, qtyOutstanding, dueDate}: PurchaseOrderSummary, timeZone: string): StatusBadge {
  if (status === 'received' && qtyOutstanding > 0) return {label: 'Closed short', tone: 'success'};
  if (status === 'sent' && dueDate && dueDate < getToday(timeZone)) return {label: 'Overdue', tone: 'danger'};
  return ORDER_BADGES[status];
}
