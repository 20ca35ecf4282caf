import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {AttemptLog, type Attempt} from './AttemptLog';
import {
  NOT_STARTED_RESULT,
  UNRESOLVED_RESULT,
  type AttemptOptions,
  type CardReader,
  type CardResult,
  type ReaderAvailability,
} from './CardReader';

/** The part of a CardReader that all drivers share: an attempt runs once, and an exception means `unknown`. */
export abstract class LoggedCardReader implements CardReader {
  protected readonly attemptLog: AttemptLog;

  constructor(storage: KeyValueStorage) {
    this.attemptLog = new AttemptLog(storage);
  }

  abstract checkAvailability(): Promise<ReaderAvailability>;

  /** Must log `attempt` before any money can move, and record a final result before returning it. */
  protected abstract runAttempt(attempt: Attempt, options: AttemptOptions): Promise<CardResult>;

  /** Receives a logged attempt that has no result. Must record a final result before returning it. */
  protected abstract recoverAttempt(attempt: Attempt): Promise<CardResult>;

  charge(amount: number, saleId: string, options: AttemptOptions): Promise<CardResult> {
    return this.startAttempt({id: options.attemptId, kind: 'charge', amount, reference: saleId}, options);
  }

  refund(processorRef: string, amount: number, options: AttemptOptions): Promise<CardResult> {
    return this.startAttempt({id: options.attemptId, kind: 'refund', amount, reference: processorRef}, options);
  }

  async resolveAttempt(attemptId: string): Promise<CardResult> {
    try {
      const attempt = await this.attemptLog.findAttempt(attemptId);
      if (!attempt) return NOT_STARTED_RESULT;
      return attempt.result ?? (await this.recoverAttempt(attempt));
    } catch {
      return UNRESOLVED_RESULT;
    }
  }

  private async startAttempt(attempt: Attempt, options: AttemptOptions): Promise<CardResult> {
    try {
      if (await this.attemptLog.findAttempt(attempt.id)) return await this.resolveAttempt(attempt.id);
      return await this.runAttempt(attempt, options);
    } catch {
      return UNRESOLVED_RESULT;
    }
  }
}
