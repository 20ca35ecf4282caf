import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';
import type {Attempt} from '../../src/services/cardReader/AttemptLog';
import {
  CARD_TIMEOUT_MS,
  createCardResult,
  NOT_STARTED_RESULT,
  TIMEOUT_RESULT,
  UNRESOLVED_RESULT,
  type AttemptOptions,
  type CardResult,
  type CardTerminal,
  type ReaderAvailability,
} from '../../src/services/cardReader/CardReader';
import {LoggedCardReader} from '../../src/services/cardReader/LoggedCardReader';

export const FAKE_OUTCOME_LABELS = {
  approve: 'Approve',
  decline: 'Decline',
  timeout: 'Time out',
  chargeThenTimeout: 'Charge, then time out',
};
export type FakeOutcome = keyof typeof FAKE_OUTCOME_LABELS;

export const FAKE_TERMINAL_ID = '52500001';
const TRANSACTIONS_KEY = 'fakeCardReader.transactions';
const UNAVAILABLE_MESSAGE = 'The card reader can’t be reached. Check that it’s switched on.';

type FakeTransaction = Pick<Attempt, 'id' | 'kind' | 'amount'>;

function createApproval({id}: FakeTransaction): CardResult {
  const processorRef = `${FAKE_TERMINAL_ID}-${id.slice(0, 8)}`;
  return createCardResult('approved', 'Approved', {processorRef, cardName: 'Visa', cardLast4: '4242'});
}

function waitForDelayOrAbort(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, signal?.aborted ? 0 : delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Approves unless another outcome is queued. Like a real terminal, it remembers transactions when the app restarts. */
export class FakeCardReader extends LoggedCardReader implements CardTerminal {
  /** While false, new attempts fail and open ones stay unknown. */
  isAvailable = true;
  private readonly queuedOutcomes: {outcome: FakeOutcome; delayMs: number}[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly answerDelayMs = 0,
  ) {
    super(storage);
  }

  /** Scripts the next attempt, which ends after `delayMs`. Without it, a timeout takes the real 60 s. */
  queueOutcome(outcome: FakeOutcome, delayMs?: number): void {
    const isTimeout = outcome === 'timeout' || outcome === 'chargeThenTimeout';
    this.queuedOutcomes.push({outcome, delayMs: delayMs ?? (isTimeout ? CARD_TIMEOUT_MS : this.answerDelayMs)});
  }

  /** Returns the charges and refunds that moved money. */
  async listTransactions(): Promise<FakeTransaction[]> {
    return JSON.parse((await this.storage.getItem(TRANSACTIONS_KEY)) ?? '[]');
  }

  async checkAvailability(): Promise<ReaderAvailability> {
    return this.isAvailable ? {isAvailable: true} : {isAvailable: false, message: UNAVAILABLE_MESSAGE};
  }

  async readTerminalId(): Promise<string> {
    return FAKE_TERMINAL_ID;
  }

  async runEndOfDay(): Promise<{total: number}> {
    const transactions = await this.listTransactions();
    await this.storage.removeItem(TRANSACTIONS_KEY);
    return {total: transactions.reduce((total, {kind, amount}) => total + (kind === 'charge' ? amount : -amount), 0)};
  }

  protected async runAttempt(attempt: Attempt, {onProgress, signal}: AttemptOptions): Promise<CardResult> {
    if (!this.isAvailable) return createCardResult('cancelled', UNAVAILABLE_MESSAGE);
    const {outcome, delayMs} = this.queuedOutcomes.shift() ?? {outcome: 'approve', delayMs: this.answerDelayMs};
    await this.attemptLog.addAttempt(attempt);
    if (outcome === 'chargeThenTimeout') await this.addTransaction(attempt);
    onProgress?.('Waiting for the card');
    await waitForDelayOrAbort(delayMs, signal);
    return this.attemptLog.recordResult(attempt, await this.finishAttempt(attempt, outcome, signal));
  }

  protected async recoverAttempt(attempt: Attempt): Promise<CardResult> {
    if (!this.isAvailable) return UNRESOLVED_RESULT;
    const isCharged = (await this.listTransactions()).some(({id}) => id === attempt.id);
    return this.attemptLog.recordResult(attempt, isCharged ? createApproval(attempt) : NOT_STARTED_RESULT);
  }

  private async finishAttempt(attempt: Attempt, outcome: FakeOutcome, signal?: AbortSignal): Promise<CardResult> {
    if (outcome === 'chargeThenTimeout') return TIMEOUT_RESULT;
    if (signal?.aborted) return createCardResult('cancelled', 'Cancelled on the card reader.');
    if (outcome === 'timeout') return TIMEOUT_RESULT;
    if (outcome === 'decline') return createCardResult('declined', 'Not enough funds on the card.');
    await this.addTransaction(attempt);
    return createApproval(attempt);
  }

  private async addTransaction({id, kind, amount}: Attempt): Promise<void> {
    const transactions = [...(await this.listTransactions()), {id, kind, amount}];
    await this.storage.setItem(TRANSACTIONS_KEY, JSON.stringify(transactions));
  }
}
