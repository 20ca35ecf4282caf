import {Injectable, Logger} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {DataSource, IsNull, LessThan, type EntityManager} from 'typeorm';
import {OutboxMessage} from './outbox-message.entity.js';

const MAX_ATTEMPT_COUNT = 30;
const FAILED_RETENTION_MS = 30 * 24 * 3_600_000;
const LEASE_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 3_600_000;

type OutboxHandler = (payload: unknown) => Promise<void>;
type ClaimedMessage = Pick<OutboxMessage, 'id' | 'kind' | 'payload' | 'attemptCount'>;

function getNextAttemptAt(attemptCount: number): Date | null {
  if (attemptCount >= MAX_ATTEMPT_COUNT) return null;
  return new Date(Date.now() + Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS));
}

/** Runs network calls after the transaction that requested them has committed, at least once, with retries. */
@Injectable()
export class OutboxService {
  private readonly logger = new Logger(OutboxService.name);
  private readonly handlers = new Map<string, OutboxHandler>();

  constructor(private readonly dataSource: DataSource) {}

  registerHandler(kind: string, handler: OutboxHandler): void {
    this.handlers.set(kind, handler);
  }

  async enqueueMessage(manager: EntityManager, kind: string, payload: object): Promise<void> {
    await manager.insert(OutboxMessage, {kind, payload, nextAttemptAt: new Date()});
  }

  @Cron(CronExpression.EVERY_SECOND, {waitForCompletion: true})
  async deliverDueMessages(): Promise<void> {
    for (let message = await this.claimMessage(); message; message = await this.claimMessage()) {
      await this.deliverMessage(message);
    }
  }

  /** A message that has used all its attempts can hold a customer's details and an order's token. */
  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async deleteFailedMessages(): Promise<void> {
    const createdAt = LessThan(new Date(Date.now() - FAILED_RETENTION_MS));
    await this.dataSource.manager.delete(OutboxMessage, {nextAttemptAt: IsNull(), createdAt});
  }

  /** Leases one due message, so that another instance takes it only if this one dies. */
  private async claimMessage(): Promise<ClaimedMessage | undefined> {
    const [messages] = await this.dataSource.query<[ClaimedMessage[], number]>(
      `UPDATE outbox_message SET attempt_count = attempt_count + 1, next_attempt_at = $2
       WHERE id = (
         SELECT id FROM outbox_message WHERE next_attempt_at <= $1
         ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
       )
       RETURNING id, kind, payload, attempt_count AS "attemptCount"`,
      [new Date(), new Date(Date.now() + LEASE_MS)],
    );
    return messages[0];
  }

  private async deliverMessage({id, kind, payload, attemptCount}: ClaimedMessage): Promise<void> {
    const {manager} = this.dataSource;
    try {
      const handler = this.handlers.get(kind);
      if (!handler) throw new Error(`No handler is registered for kind ${kind}`);
      await handler(payload);
      await manager.delete(OutboxMessage, id);
    } catch (error) {
      const lastError = String(error);
      this.logger.warn(`Outbox message ${id} of kind ${kind} failed on attempt ${attemptCount}: ${lastError}`);
      await manager.update(OutboxMessage, id, {lastError, nextAttemptAt: getNextAttemptAt(attemptCount)});
    }
  }
}
