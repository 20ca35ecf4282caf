export interface Apdu {
  /** The two command bytes, big-endian. */
  command: number;
  data: number[];
}

export const COMMANDS = {
  registration: 0x0600,
  authorisation: 0x0601,
  completion: 0x060f,
  abortedByTerminal: 0x061e,
  repeatReceipt: 0x0620,
  reversal: 0x0630,
  refund: 0x0631,
  endOfDay: 0x0650,
  diagnosis: 0x0670,
  initialisation: 0x0693,
  abort: 0x06b0,
  statusInformation: 0x040f,
  intermediateStatus: 0x04ff,
  positiveResponse: 0x8000,
} as const;

const RESPONSE_CLASSES = [0x80, 0x84];
const EXTENDED_LENGTH_MARKER = 0xff;

export function isResponse({command}: Apdu): boolean {
  return RESPONSE_CLASSES.includes(command >> 8);
}

export function encodeApdu({command, data}: Apdu): number[] {
  const {length} = data;
  const lengthBytes = length < EXTENDED_LENGTH_MARKER ? [length] : [EXTENDED_LENGTH_MARKER, length & 0xff, length >> 8];
  return [command >> 8, command & 0xff, ...lengthBytes, ...data];
}

/** Returns the first APDU in `bytes` and its size, or null if it is incomplete. */
export function decodeApdu(bytes: number[]): {apdu: Apdu; byteCount: number} | null {
  const [commandClass = 0, instruction = 0, shortLength = 0, lengthLow = 0, lengthHigh = 0] = bytes;
  const isExtended = shortLength === EXTENDED_LENGTH_MARKER;
  const headerLength = isExtended ? 5 : 3;
  const byteCount = headerLength + (isExtended ? lengthLow + (lengthHigh << 8) : shortLength);
  if (bytes.length < byteCount) return null;
  return {apdu: {command: (commandClass << 8) | instruction, data: bytes.slice(headerLength, byteCount)}, byteCount};
}

export function formatHex(bytes: number[]): string {
  return bytes.map(byte => byte.toString(16).padStart(2, '0').toUpperCase()).join('');
}

export function encodeBcd(value: number | string, byteCount: number): number[] {
  const digits = String(value).padStart(byteCount * 2, '0');
  if (!/^\d+$/.test(digits) || digits.length > byteCount * 2) {
    throw new RangeError(`value does not fit byteCount ${byteCount} as BCD`);
  }
  return Array.from({length: byteCount}, (_, index) => parseInt(digits.slice(index * 2, index * 2 + 2), 16));
}
