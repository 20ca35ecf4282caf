import {COMMANDS, isResponse, type Apdu} from './apdu';
import {decodeFields, type Fields} from './fields';
import type {Link} from './links';
import {getProgressMessage} from './messages';

/** T3. */
const RESPONSE_TIMEOUT_MS = 5000;
/** T4. */
const MESSAGE_TIMEOUT_MS = 180_000;

const POSITIVE_RESPONSE: Apdu = {command: COMMANDS.positiveResponse, data: []};
const ABORT_COMMAND: Apdu = {command: COMMANDS.abort, data: []};

interface DialogueOptions {
  onProgress?: (message: string) => void;
  /** Runs before status information is acknowledged. If it throws, the terminal gets no acknowledgement. */
  onStatus?: (status: Fields) => Promise<void>;
  onStatusAcknowledged?: (status: Fields) => Promise<void>;
  signal?: AbortSignal;
}

export interface DialogueResult {
  /** False if the terminal rejected or aborted the command. */
  isCompleted: boolean;
  /** The fields of the rejection, abort or completion. */
  ending: Fields;
  /** The last status information. */
  status?: Fields;
}

/** Skips other messages, which are left over from an earlier dialogue. Answering one could commit its payment. */
async function receiveResponse(link: Link): Promise<Apdu> {
  for (;;) {
    const apdu = await link.receiveApdu(RESPONSE_TIMEOUT_MS);
    if (isResponse(apdu)) return apdu;
  }
}

async function followTerminal(link: Link, options: DialogueOptions): Promise<DialogueResult> {
  let status: Fields | undefined;
  for (;;) {
    const apdu = await link.receiveApdu(MESSAGE_TIMEOUT_MS);
    // A repeat, or the response to an abort, which says nothing about the payment.
    if (isResponse(apdu)) continue;

    const fields = decodeFields(apdu);
    if (apdu.command === COMMANDS.completion || apdu.command === COMMANDS.abortedByTerminal) {
      // The outcome stands whether or not this response arrives.
      await link.sendApdu(POSITIVE_RESPONSE).catch(() => undefined);
      return {isCompleted: apdu.command === COMMANDS.completion, ending: fields, status};
    }
    if (apdu.command === COMMANDS.statusInformation) {
      status = fields;
      await options.onStatus?.(status);
      await link.sendApdu(POSITIVE_RESPONSE);
      await options.onStatusAcknowledged?.(status);
    } else {
      if (apdu.command === COMMANDS.intermediateStatus) options.onProgress?.(getProgressMessage(fields));
      await link.sendApdu(POSITIVE_RESPONSE);
    }
  }
}

/** Sends `command` once and answers the terminal until it ends the dialogue. Rejects if the connection fails first. */
export async function runDialogue(link: Link, command: Apdu, options: DialogueOptions = {}): Promise<DialogueResult> {
  await link.sendApdu(command);
  const resultCode = (await receiveResponse(link)).command & 0xff;
  if (resultCode !== 0) return {isCompleted: false, ending: {resultCode}};

  // An abort is best effort: the terminal may ignore it and approve.
  const sendAbort = () => void link.sendApdu(ABORT_COMMAND).catch(() => undefined);
  if (options.signal?.aborted) sendAbort();
  options.signal?.addEventListener('abort', sendAbort);
  try {
    return await followTerminal(link, options);
  } finally {
    options.signal?.removeEventListener('abort', sendAbort);
  }
}
