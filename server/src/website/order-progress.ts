import type {WebOrderState, WebOrderStatus} from '../domain/web-orders.js';

const COMPLETED_STEP_COUNTS: Record<WebOrderStatus, number> = {
  new: 1,
  paid: 2,
  picking: 2,
  ready: 3,
  shipped: 4,
  collected: 4,
  cancelled: 0,
};

/** Returns the steps that a shopper sees, or none for a cancelled order. */
export function listProgressSteps({status, fulfilment, paymentMethod}: WebOrderState) {
  if (status === 'cancelled') return [];
  const labels = [
    'Ordered',
    paymentMethod === 'online' ? 'Paid' : 'Reserved',
    ...(fulfilment === 'ship' ? ['Packed', 'Posted'] : ['Ready', 'Collected']),
  ];
  const doneCount = COMPLETED_STEP_COUNTS[status];
  return labels.map((label, index) => ({label, isDone: index < doneCount, isCurrent: index === doneCount - 1}));
}
