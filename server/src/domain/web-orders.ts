export const WEB_ORDER_STATUSES = ['new', 'paid', 'picking', 'ready', 'shipped', 'collected', 'cancelled'] as const;
export type WebOrderStatus = (typeof WEB_ORDER_STATUSES)[number];

export const FULFILMENTS = ['collect', 'ship'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

/** `till` is a reservation, which is paid on collection. */
export const WEB_PAYMENT_METHODS = ['online', 'till'] as const;
export type WebPaymentMethod = (typeof WEB_PAYMENT_METHODS)[number];

export const CANCEL_REASONS = ['shop', 'shopper', 'expired', 'outOfStock', 'notCollected'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const ONLINE_REFUND_STATUSES = ['pending', 'succeeded', 'failed', 'review'] as const;
export type OnlineRefundStatus = (typeof ONLINE_REFUND_STATUSES)[number];

export const NEW_ORDER_EXPIRY_MINUTES = 60;

export interface WebOrderState {
  status: WebOrderStatus;
  fulfilment: Fulfilment;
  paymentMethod: WebPaymentMethod;
}

interface Transition {
  from: readonly WebOrderStatus[];
  to: WebOrderStatus;
  fulfilment?: Fulfilment;
  paymentMethod?: WebPaymentMethod;
}

export const WEB_ORDER_TRANSITIONS = {
  payOnline: {from: ['new'], to: 'paid', paymentMethod: 'online'},
  confirm: {from: ['new'], to: 'picking', paymentMethod: 'till'},
  markPicked: {from: ['paid'], to: 'picking'},
  markReady: {from: ['picking'], to: 'ready'},
  markShipped: {from: ['picking', 'ready'], to: 'shipped', fulfilment: 'ship'},
  markCollected: {from: ['picking', 'ready'], to: 'collected', fulfilment: 'collect', paymentMethod: 'online'},
  payAtTill: {from: ['picking', 'ready'], to: 'collected', paymentMethod: 'till'},
  voidSale: {from: ['collected'], to: 'ready', paymentMethod: 'till'},
  cancel: {from: ['new', 'paid', 'picking', 'ready'], to: 'cancelled'},
} as const satisfies Record<string, Transition>;

export type WebOrderAction = keyof typeof WEB_ORDER_TRANSITIONS;

export function isActionAllowed(order: WebOrderState, action: WebOrderAction): boolean {
  const transition: Transition = WEB_ORDER_TRANSITIONS[action];
  const {from, fulfilment = order.fulfilment, paymentMethod = order.paymentMethod} = transition;
  return from.includes(order.status) && fulfilment === order.fulfilment && paymentMethod === order.paymentMethod;
}

/** Returns whether the copies of an order in `status` count in their titles' `reserved`. */
export function isStockReserved(status: WebOrderStatus): boolean {
  return status === 'paid' || status === 'picking' || status === 'ready';
}
