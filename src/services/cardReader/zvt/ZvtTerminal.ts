import {DeviceError} from '../../../platform/DeviceError';
import type {KeyValueStorage} from '../../../platform/KeyValueStorage';
import type {OpenConnection} from '../../../platform/Transport';
import {Mutex} from '../../../utils/Mutex';
import {getErrorMessage} from '../../api/errorMessages';
import type {Attempt} from '../AttemptLog';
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
  type TerminalOptions,
} from '../CardReader';
import {LoggedCardReader} from '../LoggedCardReader';
import type {Apdu} from './apdu';
import {createCommands} from './commands';
import {runDialogue, type DialogueResult} from './dialogue';
import type {Fields} from './fields';
import {openLink, type Link} from './links';
import {BUSY_RESULT_CODES, getResultMessage, RESULT_CODES} from './messages';
import {createApproval, getPaymentResult, getRecoveryVerdict, getTransactionKey, isApproval} from './outcomes';

const RECOVERY_TIMEOUT_MS = 20_000;
const STATUS_BITS = {needsInitialisation: 0x01, needsDiagnosis: 0x02};
const UNREACHABLE_MESSAGE = 'The card reader can’t be reached. Check that it’s switched on and connected.';
const CONNECTION_LOST_RESULT = createCardResult('unknown', 'The connection to the card reader was lost.');

interface Session {
  link: Link;
  terminalId: string;
}

function createRefusal(ending: Fields): DeviceError {
  const reason = getResultMessage(ending);
  return new DeviceError('TERMINAL_REFUSED', `Terminal returned resultCode ${ending.resultCode}`, {reason});
}

async function runToCompletion(link: Link, command: Apdu): Promise<DialogueResult> {
  const result = await runDialogue(link, command);
  if (!result.isCompleted) throw createRefusal(result.ending);
  return result;
}

/** Resolves to the result of `getFallback` if `task` takes longer than `timeoutMs`. `task` keeps running. */
function raceTimeout(task: Promise<CardResult>, timeoutMs: number, getFallback: () => CardResult): Promise<CardResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(getFallback()), timeoutMs);
    void task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Drives a ZVT terminal. Each operation has its own connection, so none inherits a dead socket or a stray message. */
export class ZvtTerminal extends LoggedCardReader implements CardTerminal {
  private readonly mutex = new Mutex();
  private readonly commands: ReturnType<typeof createCommands>;

  constructor(
    private readonly options: TerminalOptions,
    private readonly openConnection: OpenConnection,
    storage: KeyValueStorage,
  ) {
    super(storage);
    this.commands = createCommands(options);
  }

  readTerminalId(): Promise<string> {
    return this.runSession(async ({terminalId}) => terminalId);
  }

  checkAvailability(): Promise<ReaderAvailability> {
    return this.readTerminalId().then(
      () => ({isAvailable: true}),
      error => ({isAvailable: false, message: this.getFailureMessage(error)}),
    );
  }

  runEndOfDay(): Promise<{total: number | null}> {
    return this.runSession(async session => {
      await this.settleOpenAttempts(session);
      const {status} = await runToCompletion(session.link, this.commands.createEndOfDay());
      return {total: status?.amount ?? null};
    });
  }

  protected async runAttempt(attempt: Attempt, {onProgress, signal}: AttemptOptions): Promise<CardResult> {
    const controller = new AbortController();
    if (signal?.aborted) controller.abort();
    signal?.addEventListener('abort', () => controller.abort());
    onProgress?.('Connecting to the card reader');

    const options = {onProgress, signal: controller.signal};
    const payment = this.runSession(session => this.runPayment(session, attempt, options)).catch(async error => {
      const wasSent = await this.attemptLog.findAttempt(attempt.id);
      return wasSent ? CONNECTION_LOST_RESULT : createCardResult('cancelled', this.getFailureMessage(error));
    });
    // The terminal can still approve after the timeout, so the dialogue goes on and records its result.
    return raceTimeout(payment, CARD_TIMEOUT_MS, () => {
      controller.abort();
      return TIMEOUT_RESULT;
    });
  }

  protected recoverAttempt({id}: Attempt): Promise<CardResult> {
    const recovery = this.mutex.runExclusive(async () => {
      // The attempt's own dialogue may have ended during the wait for the mutex.
      const attempt = await this.attemptLog.findAttempt(id);
      if (!attempt?.baseline || attempt.result) return attempt?.result ?? UNRESOLVED_RESULT;
      return this.runConnected(session => this.settleAttempt(session, attempt));
    });
    return raceTimeout(recovery, RECOVERY_TIMEOUT_MS, () => UNRESOLVED_RESULT);
  }

  private async runPayment(
    session: Session,
    attempt: Attempt,
    options: Omit<AttemptOptions, 'attemptId'>,
  ): Promise<CardResult> {
    const {link, terminalId} = session;
    await this.settleOpenAttempts(session);
    const latest = await this.readLatestTransaction(link);
    if (options.signal?.aborted) return NOT_STARTED_RESULT;

    const {createAuthorisation, createRefund} = this.commands;
    const command = attempt.kind === 'charge' ? createAuthorisation(attempt.amount) : createRefund(attempt.amount);
    const baseline = {terminalId, transactionKey: latest ? getTransactionKey(latest) : null};
    await this.attemptLog.addAttempt({...attempt, baseline});
    const dialogue = await runDialogue(link, command, {
      ...options,
      onStatus: async status => {
        if (isApproval(status)) await this.storeApproval(attempt, createApproval(status, terminalId));
      },
      onStatusAcknowledged: async status => {
        if (isApproval(status)) await this.attemptLog.updateAttempt(attempt.id, {isAcknowledged: true});
      },
    });
    return this.attemptLog.recordResult(attempt, getPaymentResult(dialogue, terminalId));
  }

  /** Throws if staff have recorded the attempt as not taken. The terminal reverses an unacknowledged approval. */
  private async storeApproval({id}: Attempt, approval: CardResult): Promise<void> {
    const {result} = await this.attemptLog.updateAttempt(id, {approval});
    if (result && result.status !== 'approved') throw new Error(`Attempt ${id} already has status ${result.status}`);
  }

  /** Only the latest transaction can be read back, so an open attempt must be settled before the next one. */
  private async settleOpenAttempts(session: Session): Promise<void> {
    for (const attempt of await this.attemptLog.listAttempts()) {
      if (attempt.result || attempt.baseline?.terminalId !== session.terminalId) continue;
      const {status} = await this.settleAttempt(session, attempt);
      if (status === 'unknown') await this.attemptLog.updateAttempt(attempt.id, {baseline: undefined});
    }
  }

  private async settleAttempt({link, terminalId}: Session, attempt: Attempt): Promise<CardResult> {
    const latest = await this.readLatestTransaction(link);
    const verdict = getRecoveryVerdict(attempt, terminalId, latest);
    if (!latest || verdict === 'unknown') return UNRESOLVED_RESULT;
    if (verdict === 'needsReversal' && !(await this.reverseTransaction(link, latest, attempt)))
      return UNRESOLVED_RESULT;
    const result = verdict === 'charged' ? createApproval(latest, terminalId) : NOT_STARTED_RESULT;
    return this.attemptLog.recordResult(attempt, result);
  }

  /** Returns whether `transaction`, which must be the latest, is now reversed. */
  private async reverseTransaction(link: Link, {receiptNumber}: Fields, {amount}: Attempt): Promise<boolean> {
    if (receiptNumber === undefined) return false;
    const {isCompleted, ending} = await runDialogue(link, this.commands.createReversal(receiptNumber, amount));
    return isCompleted || ending.resultCode === RESULT_CODES.alreadyReversed;
  }

  /** Returns undefined if the terminal has no transaction or does not support the query. */
  private async readLatestTransaction(link: Link): Promise<Fields | undefined> {
    const {ending, status} = await runDialogue(link, this.commands.createRepeatReceipt());
    if (BUSY_RESULT_CODES.includes(ending.resultCode ?? 0)) throw createRefusal(ending);
    // A failure that identifies no transaction is the result of the query itself.
    return status && (isApproval(status) || status.time || status.traceNumber) ? status : undefined;
  }

  private runSession<Result>(task: (session: Session) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.runConnected(task));
  }

  private async runConnected<Result>(task: (session: Session) => Promise<Result>): Promise<Result> {
    let link: Link | undefined;
    try {
      link = await openLink(this.openConnection, this.options.address);
      return await task({link, terminalId: await this.registerTill(link)});
    } catch (error) {
      throw error instanceof DeviceError ? error : new DeviceError('DEVICE_UNREACHABLE', String(error));
    } finally {
      await link?.close();
    }
  }

  /** Returns the terminal's id, or its address if it reports none. */
  private async registerTill(link: Link): Promise<string> {
    const {statusByte = 0, terminalId} = (await runToCompletion(link, this.commands.createRegistration())).ending;
    if (statusByte & STATUS_BITS.needsInitialisation) await runToCompletion(link, this.commands.createInitialisation());
    if (statusByte & STATUS_BITS.needsDiagnosis) await runToCompletion(link, this.commands.createDiagnosis());
    const {address} = this.options;
    return terminalId ?? (address.kind === 'tcp' ? address.host : address.address);
  }

  private getFailureMessage(error: unknown): string {
    const isSpecific = error instanceof DeviceError && error.code !== 'DEVICE_UNREACHABLE';
    return isSpecific ? getErrorMessage(error, this.options.currency) : UNREACHABLE_MESSAGE;
  }
}
