import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {Mutex} from '../../utils/Mutex';
import {CARD_STATUSES, type CardResult} from './CardReader';

const STORAGE_KEY = 'cardAttempts';
const RETAINED_ATTEMPT_COUNT = 200;

const writeMutex = new Mutex();

const resultSchema = z.object({
  status: z.enum(CARD_STATUSES),
  processorRef: z.string().nullable(),
  message: z.string(),
  cardName: z.string().nullable(),
  cardLast4: z.string().nullable(),
});

const attemptSchema = z.object({
  id: z.string(),
  kind: z.enum(['charge', 'refund']),
  amount: z.number(),
  /** The `saleId` of a charge, or the `processorRef` that a refund returns. */
  reference: z.string(),
  /** The terminal's latest transaction before this attempt. Absent when only staff can resolve the attempt. */
  baseline: z.object({terminalId: z.string(), transactionKey: z.string().nullable()}).optional(),
  /** An approval that the terminal has reported but not completed. */
  approval: resultSchema.optional(),
  /** Whether the positive response to `approval` was sent, which commits the payment. */
  isAcknowledged: z.boolean().optional(),
  /** The final outcome; never `unknown`. */
  result: resultSchema.optional(),
});

/** A change to this shape needs a higher `version` and a migration from this one. */
const logSchema = z.object({version: z.literal(1), attempts: z.array(attemptSchema)});

export type Attempt = z.infer<typeof attemptSchema>;

/** The device's durable record of card attempts. Every kind of reader shares it, so each can resolve another's. */
export class AttemptLog {
  constructor(private readonly storage: KeyValueStorage) {}

  async listAttempts(): Promise<Attempt[]> {
    const text = await this.storage.getItem(STORAGE_KEY);
    return text === null ? [] : logSchema.parse(JSON.parse(text)).attempts;
  }

  async findAttempt(attemptId: string): Promise<Attempt | undefined> {
    return (await this.listAttempts()).find(attempt => attempt.id === attemptId);
  }

  /** Evicts the oldest attempts, except those without a result. */
  addAttempt(attempt: Attempt): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const attempts = [attempt, ...(await this.listAttempts())];
      await this.storeAttempts(attempts.filter((other, index) => index < RETAINED_ATTEMPT_COUNT || !other.result));
    });
  }

  /** Returns the updated attempt. The first `result` is kept, because a caller may have acted on it. */
  updateAttempt(attemptId: string, changes: Partial<Attempt>): Promise<Attempt> {
    return writeMutex.runExclusive(async () => {
      const attempts = await this.listAttempts();
      const attempt = attempts.find(({id}) => id === attemptId);
      if (!attempt) throw new Error(`attemptId ${attemptId} is not in the log`);
      Object.assign(attempt, changes, {result: attempt.result ?? changes.result});
      await this.storeAttempts(attempts);
      return attempt;
    });
  }

  /** Stores `result` if it is final. Returns the attempt's outcome. */
  async recordResult({id}: Attempt, result: CardResult): Promise<CardResult> {
    if (result.status === 'unknown') return result;
    return (await this.updateAttempt(id, {result})).result ?? result;
  }

  private storeAttempts(attempts: Attempt[]): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify({version: 1, attempts}));
  }
}
