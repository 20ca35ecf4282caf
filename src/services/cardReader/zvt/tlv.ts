const MAX_DEPTH = 8;
const CONSTRUCTED_BIT = 0x20;

export interface TlvEntry {
  tag: number;
  value: number[];
}

/** Reads a BER length at `offset`. Returns it with the offset of the value. */
export function readBerLength(bytes: number[], offset: number): {length: number; valueOffset: number} {
  const [first = 0, second = 0, third = 0] = bytes.slice(offset, offset + 3);
  if (first === 0x81) return {length: second, valueOffset: offset + 2};
  if (first === 0x82) return {length: (second << 8) + third, valueOffset: offset + 3};
  return {length: first, valueOffset: offset + 1};
}

/** Returns the primitive entries of a container, in order, up to the first one that is truncated. */
export function decodeTlv(bytes: number[], depth = 0): TlvEntry[] {
  const entries: TlvEntry[] = [];
  let offset = 0;
  while (offset < bytes.length && depth < MAX_DEPTH) {
    const firstByte = bytes[offset++] ?? 0;
    let tag = firstByte;
    let isTagContinued = (firstByte & 0x1f) === 0x1f;
    while (isTagContinued) {
      const nextByte = bytes[offset++] ?? 0;
      tag = tag * 0x100 + nextByte;
      isTagContinued = nextByte >= 0x80;
    }
    const {length, valueOffset} = readBerLength(bytes, offset);
    offset = valueOffset + length;
    if (offset > bytes.length) break;
    const value = bytes.slice(valueOffset, offset);
    entries.push(...(firstByte & CONSTRUCTED_BIT ? decodeTlv(value, depth + 1) : [{tag, value}]));
  }
  return entries;
}
