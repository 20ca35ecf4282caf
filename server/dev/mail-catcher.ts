import {simpleParser} from 'mailparser';
import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** An SMTP server on loopback that keeps what it receives. */
export class MailCatcher extends EventEmitter<{mail: [CaughtMail]}> {
  readonly mails: CaughtMail[] = [];
  readonly refusedAddresses = new Set<string>();

  private readonly smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, callback) =>
      callback(this.refusedAddresses.has(address) ? new Error(`<${address}> is unknown`) : undefined),
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        const mail = {to: session.envelope.rcptTo[0]?.address ?? '', subject, text, html: html || ''};
        this.mails.push(mail);
        this.emit('mail', mail);
        callback();
      }, callback);
    },
  });

  /** Returns the value for `SMTP_URL`. */
  async startServer(): Promise<string> {
    // A sender that is killed resets its connection, which must not stop the catcher.
    this.smtpServer.on('error', error => console.warn(`Mail catcher: ${error.message}`));
    const listener = this.smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stopServer(): Promise<void> {
    return new Promise(resolve => this.smtpServer.close(resolve));
  }

  findLatestMail(to: string): CaughtMail | undefined {
    return this.mails.findLast(mail => mail.to === to);
  }

  getSignInCode(to: string): string {
    const code = /\d{6}/.exec(this.findLatestMail(to)?.subject ?? '')?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${to}`);
    return code;
  }
}
