import type {ErrorMessages} from './types';

const REPEATED_PAYMENT_MESSAGE = 'That payment has already been recorded. Go back and check before you try again.';

export const coreMessages: ErrorMessages = {
  SERVER_UNREACHABLE: 'The server isn’t answering. Check the connection and try again.',
  DATABASE_UNAVAILABLE: 'The server isn’t ready. Try again in a moment.',
  INVALID_RESPONSE: 'The server sent something unexpected. This app may need updating.',
  VALIDATION_FAILED: 'That can’t be saved as it is. Check what you entered.',
  VALUE_OUT_OF_RANGE: 'One of those numbers is too large.',
  PAYLOAD_TOO_LARGE: 'That is too large to send.',
  NOT_FOUND: 'That can’t be found. It may have been removed.',
  NOT_PERMITTED: 'Only a manager can do that.',
  RATE_LIMITED: 'Too many tries. Wait a few minutes and try again.',
  SESSION_INVALID: 'You’ve been signed out. Sign in again.',
  INVALID_CODE: 'That code isn’t right, or it has expired.',
  SIGN_IN_LOCKED: 'Too many wrong codes. Try again in 15 minutes.',
  UNKNOWN_STAFF: 'Ask your manager to add you',
  MAIL_UNAVAILABLE: 'The e-mail couldn’t be sent. Try again in a moment.',
  SHOP_REQUIRED: 'Set up your shop first.',
  SHOP_EXISTS: 'Someone has already set up this shop. Ask them to add you.',
  CURRENCY_LOCKED: 'The currency can’t be changed after the first sale.',
  DUPLICATE_ISBN: 'Another title already has this ISBN. It may be archived.',
  DUPLICATE_BARCODE: 'Another item already has this barcode. It may be archived.',
  TITLE_HAS_STOCK: 'Adjust the stock to zero before you stop counting it.',
  TITLE_UNTRACKED: 'Stock isn’t counted for this item.',
  PRICE_CHANGED: ({details, formatAmount}) => `${String(details.title)} now costs ${formatAmount(details.priceMinor)}.`,
  CLIENT_ID_IN_USE: REPEATED_PAYMENT_MESSAGE,
  CLIENT_ID_REUSED: REPEATED_PAYMENT_MESSAGE,
  OVERPAYMENT: 'That is more than is left to pay.',
  TOTAL_TOO_LARGE: 'This sale is too large. Split it into smaller ones.',
};
