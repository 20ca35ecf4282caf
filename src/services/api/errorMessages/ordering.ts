import {MAX_DOCUMENT_LINE_COUNT} from '#domain/ordering';
import type {ErrorMessages} from './types';

export const orderingMessages: ErrorMessages = {
  DOCUMENT_STATUS_CONFLICT: 'Someone has already moved this on. Go back to see where it stands.',
  DOCUMENT_EMPTY: 'Add a title before you send this order.',
  TOO_MANY_ORDER_LINES: `An order holds up to ${MAX_DOCUMENT_LINE_COUNT} titles. Start another for the rest.`,
  DELIVERY_EXCEEDS_ORDER: 'That is more than is still due. Someone may have booked in part of this order already.',
  NOT_ENOUGH_AVAILABLE: ({details}) =>
    `${String(details.title)} has ${String(details.availableQty)} free in stock, which isn’t enough.`,
};
