import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {CARD_STATUSES, type CardResult} from './CardReader';

const STORAGE_KEY = 'cardAttempts';
const RETAINED_ATTEMPT_COUNT = 200;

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

  /** Inserts or replaces `attempt`. An attempt without a result is never evicted. */
  async saveAttempt(attempt: Attempt): Promise<void> {
    const allAttempts = [attempt, ...(await this.listAttempts()).filter(other => other.id !== attempt.id)];
    const attempts = allAttempts.filter((other, index) => index < RETAINED_ATTEMPT_COUNT || !other.result);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify({version: 1, attempts}));
  }

  /** Stores `result` if it is final, and returns it. */
  async recordResult(attempt: Attempt, result: CardResult): Promise<CardResult> {
    if (result.status !== 'unknown') await this.saveAttempt({...attempt, result});
    return result;
  }
}
