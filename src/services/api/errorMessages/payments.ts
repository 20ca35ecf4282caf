import type {ErrorMessages} from './types';

export const paymentMessages: ErrorMessages = {
  ACCOUNT_DIFFERS: 'Part of this sale is already on another customer’s account.',
  CARD_REFUND_REQUIRED: 'Try the refund on the card first.',
  CUSTOMER_REQUIRED: 'Choose a customer first.',
  NO_REFUND_DUE: 'This has already been paid back.',
  PAYMENT_PENDING: 'A card payment for this sale isn’t finished. Finish it on the till that started it.',
  PAYMENT_SETTLED: 'Another till has already recorded a different result for this card payment.',
  SALE_CLOSED: 'This sale has already been paid or cancelled.',
  SALE_HAS_RETURN: 'Part of this sale has been returned, so it can’t be voided. Return the rest instead.',
  SALE_NOT_PAID: 'This sale hasn’t been paid, so there is nothing to void.',
  SALE_PAID_ONLINE: 'This sale was paid online, so it can’t be voided. Make a return instead.',
  VOID_TOO_LATE: 'A sale can be voided only on the day it was made. Make a return instead.',
};
