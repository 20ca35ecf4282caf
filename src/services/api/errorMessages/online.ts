import type {ErrorMessages} from './types';

export const onlineMessages: ErrorMessages = {
  WEB_ORDER_STATUS_CHANGED: 'This order has changed since you opened it. Check it and try again.',
  REFUND_IN_REVIEW: 'Your payment provider is still reviewing this refund, so it can’t be sent again.',
  REFUND_PENDING: 'This refund is still on its way. Wait for its result.',
};
