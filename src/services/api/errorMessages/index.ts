import {formatMoney} from '#domain/money';
import {parseApiError} from '../apiError';
import {coreMessages} from './core';
import {customerMessages} from './customers';
import {deviceMessages} from './devices';
import {importMessages} from './imports';
import {onlineMessages} from './online';
import {orderingMessages} from './ordering';
import {paymentMessages} from './payments';
import {returnMessages} from './returns';
import {staffMessages} from './staff';
import {stocktakeMessages} from './stocktakes';
import type {ErrorMessages} from './types';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES: ErrorMessages = {
  ...coreMessages,
  ...customerMessages,
  ...deviceMessages,
  ...importMessages,
  ...onlineMessages,
  ...orderingMessages,
  ...paymentMessages,
  ...returnMessages,
  ...staffMessages,
  ...stocktakeMessages,
};

/** Returns the user's words for any thrown value. */
export function getErrorMessage(error: unknown, currency: string): string {
  const {code = '', details = {}} = parseApiError(error) ?? {};
  const message = MESSAGES[code] ?? FALLBACK_MESSAGE;
  if (typeof message === 'string') return message;
  return message({details, formatAmount: amountMinor => formatMoney(Number(amountMinor), currency)});
}
