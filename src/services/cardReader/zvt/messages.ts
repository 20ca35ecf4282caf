import {formatHex} from './apdu';
import type {Fields} from './fields';

export const RESULT_CODES = {approved: 0x00, cancelled: 0x6c, alreadyReversed: 0xb4};
export const BUSY_RESULT_CODES = [0x9c, 0xa0, 0xe0];
const LAST_HOST_RESULT_CODE = 0x63;

type MessageTable = [codes: number[], message: string][];

const RESULT_MESSAGES: MessageTable = [
  [[0x64, 0x65, 0x72, 0x73], 'The card couldn’t be read. Try again.'],
  [[0x67, 0x68, 0x7a, 0xc5, 0xea], 'This card can’t be used for this.'],
  [[RESULT_CODES.cancelled], 'Cancelled or timed out on the card reader.'],
  [[0x71], 'Not enough funds on the card.'],
  [[0x78], 'The card has expired.'],
  [[0x79], 'The card isn’t valid yet.'],
  [[0x6f, 0xc6, 0xcb], 'The card reader doesn’t accept this currency.'],
  [[0xc3], 'The amount is too high.'],
  [[0xc8], 'The amount is too low.'],
  [[0x7d, 0x9b, 0xa1, 0xa3], 'The card reader can’t reach the bank.'],
  [BUSY_RESULT_CODES, 'The card reader is busy.'],
  [[0x6a, 0xb1, 0xb2, 0xf0], 'The card reader is full or has an unfinished day. Run end of day.'],
  [[RESULT_CODES.alreadyReversed], 'Already cancelled.'],
  [[0xb5], 'This payment can’t be cancelled.'],
  [[0xcc], 'Check the card reader’s paper.'],
  [[0xdc], 'Remove the card.'],
  [[0x6b, 0xc2, 0xe4], 'The card reader needs setting up.'],
  [[0x83], 'The card reader can’t do this.'],
];

const PROGRESS_MESSAGES: MessageTable = [
  [[0x00], 'Waiting for the customer to confirm'],
  [[0x01, 0x02], 'Waiting for the customer at the PIN pad'],
  [[0x04, 0xd2, 0xd3], 'Contacting the bank'],
  [[0x05], 'Cancelling the payment'],
  [[0x0a], 'Waiting for the card'],
  [[0x0b], 'Remove the card'],
  [[0x0c], 'The card couldn’t be read'],
  [[0x15], 'Wrong PIN'],
  [[0x18], 'Too many wrong PINs'],
];

function findMessage(table: MessageTable, code: number): string | undefined {
  return table.find(([codes]) => codes.includes(code))?.[1];
}

/** Includes the terminal's own text and the code, which its provider's helpline asks for. */
export function getResultMessage({resultCode = 0xff, text}: Fields): string {
  const fallback = resultCode <= LAST_HOST_RESULT_CODE ? 'Card declined.' : 'Card reader error.';
  const detail = [text, `code ${formatHex([resultCode])}`].filter(Boolean).join(', ');
  return `${findMessage(RESULT_MESSAGES, resultCode) ?? fallback} (${detail})`;
}

/** Statuses 0x1C and 0x1D, "approved" and "declined", are not final, so they are shown as processing. */
export function getProgressMessage({intermediateStatus = 0xff, text}: Fields): string {
  if (intermediateStatus >= 0x41 && intermediateStatus <= 0x5d) return 'Remove the card';
  if (intermediateStatus === 0xff && text) return text;
  return findMessage(PROGRESS_MESSAGES, intermediateStatus) ?? 'Processing';
}
