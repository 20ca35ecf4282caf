import type {ErrorMessages} from './types';

export const customerMessages: ErrorMessages = {
  CREDIT_LIMIT_EXCEEDED: ({details, formatAmount}) =>
    `That’s ${formatAmount(details.excessMinor)} over this customer’s credit limit.`,
  PAYOUT_EXCEEDS_CREDIT: ({details, formatAmount}) => `They have only ${formatAmount(details.creditMinor)} in credit.`,
  BALANCE_TOO_LARGE: 'That would make the balance too large. Check the amount.',
  CUSTOMER_ERASED: 'This customer’s details were erased, so they can’t be changed.',
  STATEMENT_TOO_LONG: 'That period has too many transactions for one statement. Choose a shorter one.',
  PAYMENT_ALREADY_REVERSED: 'This payment has already been reversed.',
};
