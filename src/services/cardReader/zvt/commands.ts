import {code as findCurrency} from 'currency-codes';
import type {TerminalOptions} from '../CardReader';
import {COMMANDS, encodeBcd, type Apdu} from './apdu';
import {BITMAPS} from './fields';

/** Sends intermediate status (0x08) and refuses amounts keyed on the terminal (0x10), which would confuse recovery. */
const CONFIG_BYTE = 0x18;
/** Asks Repeat Receipt for the status information (0x01), without printing (0x02). */
const STATUS_ONLY_SERVICE_BYTE = 0x03;

/** Returns a builder for each command that the till sends. */
export function createCommands(options: Pick<TerminalOptions, 'password' | 'currency'>) {
  const password = encodeBcd(options.password, 3);
  const currency = encodeBcd(findCurrency(options.currency)?.number ?? 0, 2);
  const encodeAmount = (amount: number) => [BITMAPS.amount, ...encodeBcd(amount, 6), BITMAPS.currency, ...currency];
  const createApdu = (command: number, ...data: number[]): Apdu => ({command, data});
  return {
    createRegistration: () => createApdu(COMMANDS.registration, ...password, CONFIG_BYTE, ...currency, BITMAPS.tlv, 0),
    createInitialisation: () => createApdu(COMMANDS.initialisation, ...password),
    createDiagnosis: () => createApdu(COMMANDS.diagnosis),
    createAuthorisation: (amount: number) => createApdu(COMMANDS.authorisation, ...encodeAmount(amount)),
    createRefund: (amount: number) => createApdu(COMMANDS.refund, ...password, ...encodeAmount(amount)),
    createReversal: (receiptNumber: number, amount: number) =>
      createApdu(
        COMMANDS.reversal,
        ...password,
        BITMAPS.receiptNumber,
        ...encodeBcd(receiptNumber, 2),
        ...encodeAmount(amount),
      ),
    createRepeatReceipt: () =>
      createApdu(COMMANDS.repeatReceipt, ...password, BITMAPS.serviceByte, STATUS_ONLY_SERVICE_BYTE),
    createEndOfDay: () => createApdu(COMMANDS.endOfDay, ...password),
  };
}
