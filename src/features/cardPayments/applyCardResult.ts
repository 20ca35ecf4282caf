import {LIMITS} from '#domain/limits';
import type {Payment} from '../../services/api';
import type {CardResult} from '../../services/cardReader/CardReader';

/** Returns `payment` settled by a final `result`, cut to the server's limits so that its report cannot be refused. */
export function applyCardResult(payment: Payment, result: CardResult): Payment {
  return {
    ...payment,
    status: result.status === 'approved' ? 'succeeded' : 'failed',
    processorRef: result.processorRef?.slice(0, LIMITS.nameLength) ?? payment.processorRef,
    cardName: result.cardName?.slice(0, LIMITS.shortTextLength) ?? payment.cardName,
    cardLastFour: result.cardLast4?.match(/^\d{4}$/)?.[0] ?? payment.cardLastFour,
    message: result.message.slice(0, LIMITS.noteLength),
  };
}
