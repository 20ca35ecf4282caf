import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import type {Attempt} from './AttemptLog';
import {
  createCardResult,
  NOT_STARTED_RESULT,
  UNRESOLVED_RESULT,
  type AttemptOptions,
  type CardResult,
  type CardStatus,
  type ReaderAvailability,
} from './CardReader';
import {LoggedCardReader} from './LoggedCardReader';

export interface StaffQuestion {
  kind: Attempt['kind'];
  amount: number;
  /** True when the question is about an interrupted attempt. */
  isRecovery: boolean;
}

export interface StaffAnswer {
  status: CardStatus;
  /** From the card machine's receipt; may be blank. */
  reference?: string;
}

const RESULTS_BY_STATUS = {
  declined: createCardResult('declined', 'Declined on the card machine.'),
  cancelled: NOT_STARTED_RESULT,
  unknown: UNRESOLVED_RESULT,
};

/** Any card machine: staff key in the amount and report the outcome. It has no timeout, because a person answers. */
export class StandaloneTerminal extends LoggedCardReader {
  constructor(
    storage: KeyValueStorage,
    private readonly askStaff: (question: StaffQuestion) => Promise<StaffAnswer>,
  ) {
    super(storage);
  }

  async checkAvailability(): Promise<ReaderAvailability> {
    return {isAvailable: true};
  }

  protected async runAttempt(attempt: Attempt, {onProgress}: AttemptOptions): Promise<CardResult> {
    await this.attemptLog.addAttempt(attempt);
    onProgress?.('Use the card machine');
    return this.recordAnswer(attempt, false);
  }

  protected recoverAttempt(attempt: Attempt): Promise<CardResult> {
    return this.recordAnswer(attempt, true);
  }

  private async recordAnswer(attempt: Attempt, isRecovery: boolean): Promise<CardResult> {
    const {status, reference} = await this.askStaff({kind: attempt.kind, amount: attempt.amount, isRecovery});
    if (status !== 'approved') return this.attemptLog.recordResult(attempt, RESULTS_BY_STATUS[status]);
    const processorRef = reference || attempt.approval?.processorRef || `manual-${attempt.id.slice(0, 8)}`;
    return this.attemptLog.recordResult(
      attempt,
      createCardResult('approved', 'Approved', {...attempt.approval, processorRef}),
    );
  }
}
