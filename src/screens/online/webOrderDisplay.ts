import type {CancelReason, WebOrderState, WebOrderStatus} from '#domain/web-orders';
import type {StatusBadge} from '../../components/Badge';

export const STATUS_BADGES: Record<WebOrderStatus, StatusBadge> = {
  new: {label: 'New', tone: 'neutral'},
  paid: {label: 'Paid', tone: 'warning'},
  picking: {label: 'Picking', tone: 'warning'},
  ready: {label: 'Ready', tone: 'success'},
  shipped: {label: 'Shipped', tone: 'neutral'},
  collected: {label: 'Collected', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export const CANCEL_REASON_TEXTS: Record<CancelReason, string> = {
  shop: 'Cancelled by the shop.',
  shopper: 'Cancelled by the shopper.',
  expired: 'It wasn’t paid for or confirmed within an hour.',
  outOfStock: 'The stock had gone before the order was confirmed.',
  notCollected: 'It wasn’t collected in time.',
};

export function getFulfilmentLabel({fulfilment, paymentMethod}: WebOrderState): string {
  if (fulfilment === 'ship') return 'Delivery';
  return paymentMethod === 'till' ? 'Reservation' : 'Collection';
}
