import {COMMANDS, formatHex, type Apdu} from './apdu';
import {decodeTlv, readBerLength, type TlvEntry} from './tlv';

export const BITMAPS = {
  serviceByte: 0x03,
  amount: 0x04,
  tlv: 0x06,
  traceNumber: 0x0b,
  time: 0x0c,
  date: 0x0d,
  statusByte: 0x19,
  cardNumber: 0x22,
  resultCode: 0x27,
  terminalId: 0x29,
  originalTraceNumber: 0x37,
  additionalText: 0x3c,
  currency: 0x49,
  receiptNumber: 0x87,
  cardName: 0x8b,
} as const;

const TLV_TAGS = {textLine: 0x07, errorText: 0x1f17, traceNumber: 0x1f2b};

const BITMAPS_BY_FIXED_LENGTH: [length: number, bitmaps: number[]][] = [
  [1, [0x01, 0x02, 0x03, 0x19, 0x27, 0x8a, 0x8c, 0xa0]],
  [2, [0x0d, 0x0e, 0x17, 0x49, 0x87]],
  [3, [0x0b, 0x0c, 0x37, 0x88, 0xaa]],
  [4, [0x29]],
  [5, [0xba]],
  [6, [0x04]],
  [8, [0x3b]],
  [15, [0x2a]],
];
const LLVAR_BITMAPS = [0x22, 0x23, 0x2d, 0x4c, 0x8b, 0xa7];
const LLLVAR_BITMAPS = [0x24, 0x2e, 0x3c, 0x60, 0x9a, 0xaf];

const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■ ';

/** What the driver reads from a terminal's message. Terminals omit any of these. The card number never leaves this module. */
export interface Fields {
  resultCode?: number;
  intermediateStatus?: number;
  statusByte?: number;
  amount?: number;
  receiptNumber?: number;
  traceNumber?: number;
  /** Present only in a reversal. */
  originalTraceNumber?: number;
  terminalId?: string;
  /** MMDD. */
  date?: string;
  /** HHMMSS. */
  time?: string;
  cardName?: string;
  cardLast4?: string;
  text?: string;
}

/** Returns the position of the value of `bitmap`, whose length prefix, if it has one, starts at `offset`. */
function locateValue(bitmap: number, bytes: number[], offset: number): {length: number; valueOffset: number} | null {
  if (bitmap === BITMAPS.tlv) return readBerLength(bytes, offset);
  // Some terminals send the receipt number's bitmap without a value in a failed transaction.
  if (bitmap === BITMAPS.receiptNumber && bytes[offset] === BITMAPS.traceNumber)
    return {length: 0, valueOffset: offset};
  const fixedLength = BITMAPS_BY_FIXED_LENGTH.find(([, bitmaps]) => bitmaps.includes(bitmap))?.[0];
  if (fixedLength) return {length: fixedLength, valueOffset: offset};

  if (![...LLVAR_BITMAPS, ...LLLVAR_BITMAPS].includes(bitmap)) return null;
  const valueOffset = offset + (LLVAR_BITMAPS.includes(bitmap) ? 2 : 3);
  return {length: bytes.slice(offset, valueOffset).reduce((total, byte) => total * 10 + (byte & 0x0f), 0), valueOffset};
}

/** Stops at an unknown or truncated bitmap, whose length cannot be known, and keeps those before it. */
function splitBitmaps(bytes: number[]): Map<number, number[]> {
  const values = new Map<number, number[]>();
  let offset = 0;
  while (offset < bytes.length) {
    const bitmap = bytes[offset] ?? 0;
    const position = locateValue(bitmap, bytes, offset + 1);
    if (!position) break;
    offset = position.valueOffset + position.length;
    if (offset <= bytes.length) values.set(bitmap, bytes.slice(position.valueOffset, offset));
  }
  return values;
}

function decodeText(bytes: number[] = []): string | undefined {
  const characters = bytes.map(byte => CP437_UPPER_HALF[byte - 0x80] ?? String.fromCharCode(Math.max(byte, 0x20)));
  return characters.join('').replace(/\s+/g, ' ').trim() || undefined;
}

function decodeDigits(bytes: number[] = []): string | undefined {
  return /^\d+$/.exec(formatHex(bytes))?.[0];
}

function decodeNumber(bytes?: number[]): number | undefined {
  const digits = decodeDigits(bytes);
  return digits === undefined ? undefined : Number(digits);
}

function decodeTlvText(entries: TlvEntry[]): string | undefined {
  const textEntries = entries.filter(({tag}) => tag === TLV_TAGS.errorText || tag === TLV_TAGS.textLine);
  return decodeText(textEntries.flatMap(({value}) => [...value, 0x20]));
}

function decodeBitmaps(bytes: number[]): Fields {
  const values = splitBitmaps(bytes);
  const tlvEntries = decodeTlv(values.get(BITMAPS.tlv) ?? []);
  const longTraceNumber = tlvEntries.find(({tag}) => tag === TLV_TAGS.traceNumber)?.value;
  return {
    resultCode: values.get(BITMAPS.resultCode)?.[0],
    statusByte: values.get(BITMAPS.statusByte)?.[0],
    amount: decodeNumber(values.get(BITMAPS.amount)),
    receiptNumber: decodeNumber(values.get(BITMAPS.receiptNumber)),
    traceNumber: decodeNumber(longTraceNumber ?? values.get(BITMAPS.traceNumber)),
    originalTraceNumber: decodeNumber(values.get(BITMAPS.originalTraceNumber)),
    terminalId: decodeDigits(values.get(BITMAPS.terminalId)),
    date: decodeDigits(values.get(BITMAPS.date)),
    time: decodeDigits(values.get(BITMAPS.time)),
    cardName: decodeText(values.get(BITMAPS.cardName)),
    // Nibble E is a masked digit and F is padding.
    cardLast4: /(\d{4})F*$/.exec(formatHex(values.get(BITMAPS.cardNumber) ?? []))?.[1],
    text: decodeTlvText(tlvEntries) ?? decodeText(values.get(BITMAPS.additionalText)),
  };
}

/** Never throws. */
export function decodeFields({command, data}: Apdu): Fields {
  switch (command) {
    case COMMANDS.statusInformation:
    case COMMANDS.completion:
      return decodeBitmaps(data);
    case COMMANDS.abortedByTerminal:
      return {resultCode: data[0], text: decodeBitmaps(data.slice(1)).text};
    case COMMANDS.intermediateStatus:
      // The status byte is followed by a timeout byte and then by TLV.
      return {intermediateStatus: data[0], text: decodeBitmaps(data.slice(2)).text};
    default:
      return {};
  }
}
