import type {DeviceAddress} from '../../platform/Transport';

export const CARD_TIMEOUT_MS = 60_000;

/**
 * `declined` and `cancelled` guarantee that no money moved. `unknown` guarantees nothing: resolve the attempt before
 * a retry or another tender.
 */
export const CARD_STATUSES = ['approved', 'declined', 'cancelled', 'unknown'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

export interface CardResult {
  status: CardStatus;
  /** Set when `status` is `approved`. */
  processorRef: string | null;
  /** In the user's words. */
  message: string;
  cardName: string | null;
  cardLast4: string | null;
}

export interface AttemptOptions {
  /** Identifies the attempt in `resolveAttempt`. The caller stores it first. A repeated id resolves and never charges. */
  attemptId: string;
  /** Receives messages in the user's words. */
  onProgress?: (message: string) => void;
  /** Asks the reader to stop. The result can still be `approved`. */
  signal?: AbortSignal;
}

export type ReaderAvailability = {isAvailable: true} | {isAvailable: false; message: string};

/** Amounts are positive minor units. No method rejects. A final result is stored on the device before it is returned. */
export interface CardReader {
  charge(amount: number, saleId: string, options: AttemptOptions): Promise<CardResult>;
  refund(processorRef: string, amount: number, options: AttemptOptions): Promise<CardResult>;
  /**
   * Finds the outcome of an attempt that this device started, also after a restart. The result is `cancelled` if the
   * attempt never reached the reader, and `unknown` if the reader cannot say.
   */
  resolveAttempt(attemptId: string): Promise<CardResult>;
  checkAvailability(): Promise<ReaderAvailability>;
}

export interface TerminalOptions {
  address: DeviceAddress;
  /** Six digits, set by the terminal's provider. */
  password: string;
  /** ISO 4217 alphabetic code. */
  currency: string;
}

/** A reader that the till controls over a connection. Its own methods reject with a DeviceError. */
export interface CardTerminal extends CardReader {
  readTerminalId(): Promise<string>;
  /** Sends the day's transactions to the bank. `total` is null if the terminal does not report it. */
  runEndOfDay(): Promise<{total: number | null}>;
}

export function createCardResult(status: CardStatus, message: string, fields: Partial<CardResult> = {}): CardResult {
  return {status, message, processorRef: null, cardName: null, cardLast4: null, ...fields};
}

export const NOT_STARTED_RESULT = createCardResult('cancelled', 'Nothing was taken from the card.');
export const TIMEOUT_RESULT = createCardResult('unknown', 'The card reader didn’t answer in time.');
export const UNRESOLVED_RESULT = createCardResult(
  'unknown',
  'It isn’t clear whether this went through. Check the card machine’s last receipt.',
);
