import type {ErrorMessages} from './types';

export const returnMessages: ErrorMessages = {
  RECEIPT_UNAVAILABLE: 'This sale isn’t paid, so it has no receipt to send.',
  SALE_NOT_RETURNABLE: 'This sale was voided or never paid, so nothing can be returned.',
  RETURN_QTY_EXCEEDED: ({details}) =>
    details.returnableQty === 0
      ? `${String(details.title)} has already been returned.`
      : `Only ${String(details.returnableQty)} of ${String(details.title)} can still be returned.`,
  REFUND_CUSTOMER_REQUIRED: 'Choose the customer whose account gets the credit.',
  REFUND_NOT_DUE: 'This refund has already been dealt with.',
  CASH_UP_ALREADY_OPEN: 'This till already has a float. Close that cash-up first.',
  CASH_UP_CLOSED: 'This cash-up has already been closed.',
};
