import crc16kermit from 'crc/calculators/crc16kermit';

export const ACK = 0x06;
export const NAK = 0x15;
const DLE = 0x10;
const STX = 0x02;
const ETX = 0x03;

/** The specification calls the checksum XModem, but terminals use CRC-16/KERMIT. */
function calculateChecksum(payload: number[]): number {
  return crc16kermit(Uint8Array.from([...payload, ETX]));
}

export function encodeFrame(payload: number[]): number[] {
  const checksum = calculateChecksum(payload);
  const escapedPayload = payload.flatMap(byte => (byte === DLE ? [DLE, DLE] : [byte]));
  return [DLE, STX, ...escapedPayload, DLE, ETX, checksum & 0xff, checksum >> 8];
}

export type FrameEvent = {kind: 'ack' | 'nak' | 'corrupt'} | {kind: 'frame'; payload: number[]};

type DecoderState = 'idle' | 'start' | 'payload' | 'escape' | 'discard' | 'checksumLow' | 'checksumHigh';

/** Decodes the serial byte stream, however it is split. */
export class FrameDecoder {
  private state: DecoderState = 'idle';
  private payload: number[] = [];
  private checksumLow = 0;

  get isInsideFrame(): boolean {
    return this.state !== 'idle';
  }

  decodeBytes(bytes: Iterable<number>): FrameEvent[] {
    return [...bytes].flatMap(byte => this.decodeByte(byte) ?? []);
  }

  private decodeByte(byte: number): FrameEvent | undefined {
    switch (this.state) {
      case 'idle':
        if (byte === ACK) return {kind: 'ack'};
        if (byte === NAK) return {kind: 'nak'};
        // The rest of a frame with a damaged start can contain the values of ACK and NAK.
        this.state = byte === DLE ? 'start' : 'discard';
        return undefined;
      case 'discard':
        if (byte === DLE) this.state = 'start';
        return undefined;
      case 'start':
        this.payload = [];
        if (byte !== DLE) this.state = byte === STX ? 'payload' : 'discard';
        return undefined;
      case 'payload':
        if (byte === DLE) this.state = 'escape';
        else this.payload.push(byte);
        return undefined;
      case 'escape':
        this.decodeEscapedByte(byte);
        return undefined;
      case 'checksumLow':
        this.checksumLow = byte;
        this.state = 'checksumHigh';
        return undefined;
      case 'checksumHigh': {
        this.state = 'idle';
        const isIntact = this.checksumLow + (byte << 8) === calculateChecksum(this.payload);
        return isIntact ? {kind: 'frame', payload: this.payload} : {kind: 'corrupt'};
      }
    }
  }

  private decodeEscapedByte(byte: number): void {
    if (byte === ETX) {
      this.state = 'checksumLow';
    } else if (byte === DLE || byte === STX) {
      if (byte === DLE) this.payload.push(DLE);
      else this.payload = [];
      this.state = 'payload';
    } else {
      this.state = 'discard';
    }
  }
}
