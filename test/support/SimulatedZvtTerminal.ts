import {decodeApdu, encodeApdu, encodeBcd, formatHex} from '../../src/services/cardReader/zvt/apdu';
import {AsyncQueue} from '../../src/services/cardReader/zvt/AsyncQueue';
import {ACK, encodeFrame, FrameDecoder, NAK} from '../../src/services/cardReader/zvt/framing';

export const TERMINAL_ID = '52500295';
export const CARD_NUMBER = '4111111111111111';
const RESPONSE_TIMEOUT_MS = 30_000;

export function parseHex(text) {
  return [...Buffer.from(text.replace(/\s/g, ''), 'hex')];
}

/** The terminal's end of one connection. */
class TerminalConnection {
  readonly inbox = new AsyncQueue();
  isOpen = true;
  private readonly decoder = new FrameDecoder();
  /** The first frame is waiting for its ACK. */
  private readonly outgoingFrames = [];

  constructor(
    private readonly terminal,
    private readonly listener,
    private readonly isSerial,
  ) {}

  close() {
    this.isOpen = false;
    this.inbox.close();
  }

  sendApdu(command, data = []) {
    const apdu = encodeApdu({command, data});
    if (!this.isSerial) return this.sendBytes(apdu);
    if (this.outgoingFrames.push(encodeFrame(apdu)) === 1) this.sendFirstFrame();
  }

  private sendFirstFrame() {
    const [frame] = this.outgoingFrames;
    for (const bytes of frame ? this.terminal.distortFrame(frame) : []) this.sendBytes(bytes);
  }

  receiveBytes(bytes) {
    if (!this.passStep()) return;
    if (!this.isSerial) return this.receiveApdu([...bytes]);
    for (const event of this.decoder.decodeBytes(bytes)) {
      if (event.kind === 'nak') this.sendBytes(this.outgoingFrames[0]);
      if (event.kind === 'ack' && this.outgoingFrames.shift()) this.sendFirstFrame();
      if (event.kind !== 'frame') continue;
      const reply = this.terminal.chooseReply(decodeApdu(event.payload).apdu);
      if (reply !== null) this.sendBytes([reply]);
      if (reply !== NAK) this.receiveApdu(event.payload);
    }
  }

  private receiveApdu(bytes) {
    const {apdu} = decodeApdu(bytes);
    this.terminal.receivedApdus.push(formatHex(bytes));
    if (apdu.command === 0x06b0) this.terminal.handleAbort(this);
    else this.inbox.addItem(apdu);
  }

  private sendBytes(bytes) {
    if (!this.passStep()) return;
    const {chunkSize} = this.terminal;
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      setTimeout(() => this.listener.onData(Uint8Array.from(bytes.slice(offset, offset + chunkSize))));
    }
  }

  /** Counts one transmission in either direction. Returns false if it is lost. */
  private passStep() {
    if (this.isOpen && ++this.terminal.stepCount === this.terminal.disconnectionStep) {
      this.close();
      if (this.terminal.reportsDisconnection) setTimeout(this.listener.onClose);
    }
    return this.isOpen;
  }
}

/** A terminal that follows the ZVT specification: a payment that the till does not acknowledge is reversed. */
export class SimulatedZvtTerminal {
  isReachable = true;
  resultCode = 0;
  cardDelayMs = 2000;
  acceptsAbort = true;
  /** The specification does not say whether Repeat Receipt shows an automatic reversal. */
  reportsAutomaticReversal = true;
  supportsRepeatReceipt = true;
  chunkSize = Infinity;
  disconnectionStep = 0;
  reportsDisconnection = true;
  /** Returns what is transmitted for a frame. */
  distortFrame = frame => [frame];
  /** Returns ACK, NAK, or null for an ACK that is lost. */
  chooseReply = _apdu => ACK;

  stepCount = 0;
  readonly receivedApdus = [];
  /** Signed amounts. The terminal starts with one earlier payment of the amount that most tests charge. */
  private readonly transactions = [{amount: 1800, number: 1, isReversed: false}];
  private latestStatus = this.buildStatus(0, 1800, 1);
  private lastNumber = 1;
  private isBusy = false;
  private aborts = new AsyncQueue();

  /** The net amount taken since the terminal was created. */
  get chargedAmount() {
    return this.transactions.slice(1).reduce((total, {amount, isReversed}) => total + (isReversed ? 0 : amount), 0);
  }

  readonly openConnection = async (address, listener) => {
    if (!this.isReachable) throw new Error('Connection refused');
    const connection = new TerminalConnection(this, listener, address.kind === 'bluetooth');
    void this.serveConnection(connection);
    return {
      write: async bytes => {
        connection.receiveBytes(bytes);
        if (!connection.isOpen && this.reportsDisconnection) throw new Error('Broken pipe');
      },
      close: async () => connection.close(),
    };
  };

  handleAbort(connection) {
    connection.sendApdu(this.acceptsAbort ? 0x8000 : 0x8483);
    if (this.acceptsAbort) this.aborts.addItem(true);
  }

  private async serveConnection(connection) {
    while (connection.isOpen) {
      const apdu = await connection.inbox.takeItem(3_600_000);
      if (!apdu || apdu.command === 0x8000) continue;
      if (this.isBusy) connection.sendApdu(0x849c);
      else if (apdu.command === 0x0620 && !this.supportsRepeatReceipt) connection.sendApdu(0x8483);
      else await this.runCommand(connection, apdu);
    }
  }

  private async runCommand(connection, {command, data}) {
    const readNumber = (start, end) => Number(formatHex(data.slice(start, end)));
    connection.sendApdu(0x8000);
    this.isBusy = true;
    let ending = [0x060f, []];
    if (command === 0x0600) ending = [0x060f, parseHex(`19 00 29 ${TERMINAL_ID} 49 0826`)];
    if (command === 0x0620) await this.sendCommand(connection, 0x040f, this.latestStatus);
    if (command === 0x0601) ending = await this.runPayment(connection, readNumber(1, 7));
    if (command === 0x0631) ending = await this.runPayment(connection, -readNumber(4, 10));
    if (command === 0x0630) ending = this.runReversal(readNumber(4, 6));
    if (command === 0x0650)
      await this.sendCommand(connection, 0x040f, [0x27, 0, 0x04, ...encodeBcd(this.chargedAmount, 6)]);
    this.isBusy = false;
    connection.sendApdu(...ending);
  }

  /** Returns whether the till responded. */
  private async sendCommand(connection, command, data) {
    connection.sendApdu(command, data);
    return (await connection.inbox.takeItem(RESPONSE_TIMEOUT_MS))?.command === 0x8000;
  }

  private async runPayment(connection, amount) {
    this.aborts = new AsyncQueue();
    await this.sendCommand(connection, 0x04ff, [0x0a]);
    const resultCode = (await this.aborts.takeItem(this.cardDelayMs)) ? 0x6c : this.resultCode;
    const transaction = {amount, number: ++this.lastNumber, isReversed: false};
    this.latestStatus = this.buildStatus(resultCode, amount, transaction.number);
    if (resultCode === 0) this.transactions.push(transaction);

    const isAcknowledged = await this.sendCommand(connection, 0x040f, this.latestStatus);
    if (resultCode !== 0) return [0x061e, [resultCode]];
    if (isAcknowledged) return [0x060f, []];
    if (this.reportsAutomaticReversal) this.runReversal(transaction.number);
    transaction.isReversed = true;
    return [0x061e, [0x6c]];
  }

  private runReversal(receiptNumber) {
    const transaction = this.transactions.find(({number}) => number === receiptNumber);
    if (transaction.isReversed) return [0x061e, [0xb4]];
    transaction.isReversed = true;
    this.latestStatus = [
      ...this.buildStatus(0, transaction.amount, ++this.lastNumber),
      0x37,
      ...encodeBcd(receiptNumber, 3),
    ];
    return [0x060f, []];
  }

  private buildStatus(resultCode, amount, number) {
    return [
      [0x27, resultCode],
      [0x04, ...encodeBcd(Math.abs(amount), 6)],
      parseHex(`0C 101010 0D 0111 29 ${TERMINAL_ID} 22 F0F8 ${CARD_NUMBER} 8B F0F5 5649534100`),
      [0x87, ...encodeBcd(number, 2)],
      [0x0b, ...encodeBcd(number, 3)],
    ].flat();
  }
}
