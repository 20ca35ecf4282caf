import type {ErrorMessages} from './types';

export const onlineMessages: ErrorMessages = {
  WEB_ORDER_STATUS_CHANGED: 'This order has changed since you opened it. Check it and try again.',
  WEB_ORDER_OPEN: ({details}) =>
    `Their web order ${String(details.number)} is still open. Finish or cancel it in Online, then erase their details.`,
  REFUND_IN_REVIEW: 'Your payment provider is still reviewing this refund, so it can’t be sent again.',
  REFUND_PENDING: 'This refund is still on its way. Wait for its result.',
};
