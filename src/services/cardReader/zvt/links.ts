import {DeviceError} from '../../../platform/DeviceError';
import type {Connection, DeviceAddress, OpenConnection} from '../../../platform/Transport';
import {Mutex} from '../../../utils/Mutex';
import {decodeApdu, encodeApdu, isResponse, type Apdu} from './apdu';
import {AsyncQueue} from './AsyncQueue';
import {ACK, encodeFrame, FrameDecoder, NAK, type FrameEvent} from './framing';

/** T1. The specification's 200 ms is too short for Bluetooth, which delivers bytes in bursts. */
const BYTE_TIMEOUT_MS = 1000;
/** T2. */
const ACK_TIMEOUT_MS = 5000;
const MAX_SEND_COUNT = 3;

/** Carries whole APDUs over a byte stream. */
export abstract class Link {
  protected readonly inbox = new AsyncQueue<Apdu>();
  private connection?: Connection;

  abstract sendApdu(apdu: Apdu): Promise<void>;
  protected abstract handleData(bytes: Uint8Array): void;

  async open(openConnection: OpenConnection, address: DeviceAddress): Promise<void> {
    this.connection = await openConnection(address, {
      onData: bytes => this.handleData(bytes),
      onClose: () => this.handleClose(),
    });
  }

  async receiveApdu(timeoutMs: number): Promise<Apdu> {
    const apdu = await this.inbox.takeItem(timeoutMs);
    if (!apdu) throw new DeviceError('DEVICE_UNREACHABLE', `Connection closed, or no APDU in timeoutMs ${timeoutMs}`);
    return apdu;
  }

  async close(): Promise<void> {
    this.handleClose();
    await this.connection?.close();
  }

  protected handleClose(): void {
    this.inbox.close();
  }

  protected async writeBytes(bytes: number[]): Promise<void> {
    await this.connection?.write(Uint8Array.from(bytes));
  }
}

/** APDUs back to back, without framing. */
class TcpLink extends Link {
  private pendingBytes: number[] = [];

  sendApdu(apdu: Apdu): Promise<void> {
    return this.writeBytes(encodeApdu(apdu));
  }

  protected handleData(bytes: Uint8Array): void {
    this.pendingBytes = [...this.pendingBytes, ...bytes];
    for (let next = decodeApdu(this.pendingBytes); next; next = decodeApdu(this.pendingBytes)) {
      this.pendingBytes = this.pendingBytes.slice(next.byteCount);
      this.inbox.addItem(next.apdu);
    }
  }
}

/** Framed APDUs, each answered with ACK or NAK. */
class SerialLink extends Link {
  private readonly sendMutex = new Mutex();
  private decoder = new FrameDecoder();
  private byteTimer?: ReturnType<typeof setTimeout>;
  private activeSend?: {apdu: Apdu; replies: AsyncQueue<'ack' | 'nak'>};
  /** Frames have no sequence number. An identical frame is a repeat until the terminal has received our next one. */
  private unansweredPayload?: string;

  sendApdu(apdu: Apdu): Promise<void> {
    return this.sendMutex.runExclusive(async () => {
      for (let sendCount = 0; sendCount < MAX_SEND_COUNT; sendCount++) {
        const replies = new AsyncQueue<'ack' | 'nak'>();
        this.activeSend = {apdu, replies};
        await this.writeBytes(encodeFrame(encodeApdu(apdu)));
        if ((await replies.takeItem(ACK_TIMEOUT_MS)) === 'ack') return;
      }
      throw new DeviceError('DEVICE_UNREACHABLE', `No ACK after MAX_SEND_COUNT ${MAX_SEND_COUNT} transmissions`);
    });
  }

  protected handleData(bytes: Uint8Array): void {
    clearTimeout(this.byteTimer);
    for (const event of this.decoder.decodeBytes(bytes)) this.handleEvent(event);
    if (!this.decoder.isInsideFrame) return;
    this.byteTimer = setTimeout(() => {
      this.decoder = new FrameDecoder();
      this.sendReply(NAK);
    }, BYTE_TIMEOUT_MS);
  }

  protected handleClose(): void {
    super.handleClose();
    clearTimeout(this.byteTimer);
    this.activeSend?.replies.close();
  }

  private handleEvent(event: FrameEvent): void {
    if (event.kind === 'frame') return this.handleFrame(event.payload);
    if (event.kind === 'corrupt') return this.sendReply(NAK);
    if (event.kind === 'ack') this.unansweredPayload = undefined;
    this.activeSend?.replies.addItem(event.kind);
  }

  private handleFrame(payload: number[]): void {
    const apdu = decodeApdu(payload)?.apdu;
    this.sendReply(apdu ? ACK : NAK);
    if (!apdu || payload.join() === this.unansweredPayload) return;
    this.unansweredPayload = payload.join();
    // A response proves that the command arrived. Repeating it for a lost ACK could start a second payment.
    if (isResponse(apdu) && this.activeSend && !isResponse(this.activeSend.apdu))
      this.activeSend.replies.addItem('ack');
    this.inbox.addItem(apdu);
  }

  private sendReply(byte: number): void {
    this.writeBytes([byte]).catch(() => this.handleClose());
  }
}

export async function openLink(openConnection: OpenConnection, address: DeviceAddress): Promise<Link> {
  const link = address.kind === 'tcp' ? new TcpLink() : new SerialLink();
  await link.open(openConnection, address);
  return link;
}
