import moment from 'moment-timezone';
import {formatMoney} from '../domain/money.js';
import {NEW_ORDER_EXPIRY_MINUTES, type CancelReason, type WebOrderStatus} from '../domain/web-orders.js';
import type {WebOrder} from './web-order.entity.js';

/** What a shopper reads about an order, in an e-mail and on the order's page. */
export interface WebOrderMessage {
  heading: string;
  paragraphs: string[];
}

const CANCEL_EXPLANATIONS: Record<CancelReason, string> = {
  shop: 'We have cancelled this order.',
  shopper: 'You cancelled this order.',
  expired: `This order was not completed within ${NEW_ORDER_EXPIRY_MINUTES} minutes, so it has lapsed.`,
  outOfStock: 'We’re sorry: someone else bought the last copy just before your order went through.',
  notCollected: 'Your books were not collected in time, so they have gone back on the shelf.',
};

function formatTotal({total, shop}: WebOrder): string {
  return formatMoney(total, shop.currency);
}

function describeRefund(order: WebOrder): string {
  return `We are refunding ${formatTotal(order)} to your card. Banks usually take a few working days to show it.`;
}

function describeNewOrder(order: WebOrder): WebOrderMessage {
  const deadline = moment(order.createdAt).add(NEW_ORDER_EXPIRY_MINUTES, 'minutes').tz(order.shop.timeZone);
  const [heading, request] =
    order.paymentMethod === 'till'
      ? ['Please confirm your reservation', 'Confirm']
      : ['Your order is waiting for payment', 'Pay'];
  return {heading, paragraphs: [`${request} by ${deadline.format('H:mm')} and we’ll put your books aside.`]};
}

function describeAcceptedOrder(order: WebOrder): WebOrderMessage {
  const nextStep = `We’ll e-mail you when your books are ${order.fulfilment === 'ship' ? 'on their way' : 'ready to collect'}.`;
  if (order.paymentMethod === 'till') {
    return {
      heading: 'Your books are reserved',
      paragraphs: [`${nextStep} You pay ${formatTotal(order)} in the shop.`],
    };
  }
  return {
    heading: 'Thank you for your order',
    paragraphs: [`We have received your payment of ${formatTotal(order)}. ${nextStep}`],
  };
}

function describeReadyOrder(order: WebOrder): WebOrderMessage {
  if (order.fulfilment === 'ship') return describeAcceptedOrder(order);
  const payment = order.collectBy
    ? `There is ${formatTotal(order)} to pay. We’ll keep them until the end of ` +
      `${moment(order.collectBy).tz(order.shop.timeZone).format('dddd D MMMM')}.`
    : 'There is nothing more to pay.';
  return {
    heading: 'Your books are ready to collect',
    paragraphs: [`Just give your name or order number ${order.number} at the counter.`, payment],
  };
}

function describeShippedOrder({tracking}: WebOrder): WebOrderMessage {
  const paragraphs = ['We have posted your parcel.', ...(tracking ? [`Tracking: ${tracking}`] : [])];
  return {heading: 'Your books are on their way', paragraphs};
}

function describeCancelledOrder(order: WebOrder): WebOrderMessage {
  const explanation = CANCEL_EXPLANATIONS[order.cancelReason ?? 'shop'];
  return {
    heading: 'Your order is cancelled',
    paragraphs: [explanation, order.cancelNote, order.paymentRef ? describeRefund(order) : ''].filter(Boolean),
  };
}

const DESCRIBERS: Record<WebOrderStatus, (order: WebOrder) => WebOrderMessage> = {
  new: describeNewOrder,
  paid: describeAcceptedOrder,
  picking: describeAcceptedOrder,
  ready: describeReadyOrder,
  shipped: describeShippedOrder,
  collected: () => ({heading: 'Happy reading', paragraphs: ['You have collected this order. Thank you.']}),
  cancelled: describeCancelledOrder,
};

export function describeOrder(order: WebOrder): WebOrderMessage {
  return DESCRIBERS[order.status](order);
}

/** For a payment that arrived after the order was cancelled, or was already paid. */
export function describeSurplusPayment(order: WebOrder): WebOrderMessage {
  const explanation =
    order.status === 'cancelled'
      ? 'Your payment reached us after this order had been cancelled.'
      : 'We received a second payment for this order. The order itself is unchanged.';
  return {heading: 'We are refunding your payment', paragraphs: [explanation, describeRefund(order)]};
}
