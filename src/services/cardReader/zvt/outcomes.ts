import type {Attempt} from '../AttemptLog';
import {createCardResult, UNRESOLVED_RESULT, type CardResult} from '../CardReader';
import type {DialogueResult} from './dialogue';
import type {Fields} from './fields';
import {getResultMessage, RESULT_CODES} from './messages';

export function isApproval(status: Fields | undefined): status is Fields & {resultCode: 0} {
  return status?.resultCode === RESULT_CODES.approved;
}

/** The terminal's four-digit receipt number alone is not unique. */
export function createApproval(status: Fields, terminalId: string): CardResult {
  return createCardResult('approved', 'Approved', {
    processorRef: [terminalId, status.date, status.receiptNumber, status.traceNumber].join('-'),
    cardName: status.cardName ?? null,
    cardLast4: status.cardLast4 ?? null,
  });
}

export function getTransactionKey(status: Fields): string {
  const {date, time, receiptNumber, traceNumber, originalTraceNumber, resultCode} = status;
  return [date, time, receiptNumber, traceNumber, originalTraceNumber, resultCode].join('-');
}

export function getPaymentResult({isCompleted, ending, status}: DialogueResult, terminalId: string): CardResult {
  if (isCompleted) return isApproval(status) ? createApproval(status, terminalId) : UNRESOLVED_RESULT;
  const message = getResultMessage({resultCode: ending.resultCode, text: ending.text ?? status?.text});
  return createCardResult(ending.resultCode === RESULT_CODES.cancelled ? 'cancelled' : 'declined', message);
}

type RecoveryVerdict = 'charged' | 'notCharged' | 'needsReversal' | 'unknown';

/** Compares the terminal's latest transaction with what the device stored about `attempt`. */
export function getRecoveryVerdict(attempt: Attempt, terminalId: string, latest: Fields | undefined): RecoveryVerdict {
  const {baseline, approval, isAcknowledged, amount} = attempt;
  if (baseline?.terminalId !== terminalId || latest?.resultCode === undefined) return 'unknown';
  if (getTransactionKey(latest) === baseline.transactionKey || !isApproval(latest)) return 'notCharged';
  if (latest.originalTraceNumber !== undefined) {
    const isOtherPayment = approval && !approval.processorRef?.endsWith(`-${latest.originalTraceNumber}`);
    return isOtherPayment ? 'unknown' : 'notCharged';
  }

  // Without an approval or a baseline transaction to compare, `latest` could be an earlier customer's payment.
  const isThisAttempt = approval
    ? approval.processorRef === createApproval(latest, terminalId).processorRef
    : baseline.transactionKey !== null && latest.amount === amount;
  if (!isThisAttempt) return 'unknown';
  return isAcknowledged ? 'charged' : 'needsReversal';
}
