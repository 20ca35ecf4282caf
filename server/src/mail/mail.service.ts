import {Inject, Injectable} from '@nestjs/common';
import {createTransport} from 'nodemailer';
import type {EntityManager} from 'typeorm';
import {z} from 'zod';
import {OutboxService} from '../outbox/outbox.service.js';
import {SETTINGS, type Settings} from '../settings/settings.js';

const OUTBOX_KIND = 'mail';
/** Shorter than the app's 15 s request timeout, so that sign-in can report an SMTP failure. */
const SMTP_TIMEOUT_MS = 10_000;

const mailSchema = z.object({to: z.string(), subject: z.string(), text: z.string(), html: z.string().optional()});
export type Mail = z.infer<typeof mailSchema>;

@Injectable()
export class MailService {
  private readonly transport;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly outbox: OutboxService,
  ) {
    this.transport = createTransport(
      {
        url: settings.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      {from: settings.MAIL_FROM},
    );
    outbox.registerHandler(OUTBOX_KIND, payload => this.sendMail(mailSchema.parse(payload)));
  }

  /** Sends immediately and rejects on failure. Never call it inside a transaction. */
  async sendMail(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail).catch((error: unknown) => {
      // An SMTP refusal quotes the recipient, and callers log the error.
      throw new Error(String(error).replace(/[^\s<]+@[^\s>]+/g, '[address]'));
    });
  }

  /** Sends with retries after the transaction of `manager` commits. */
  enqueueMail(manager: EntityManager, mail: Mail): Promise<void> {
    return this.outbox.enqueueMessage(manager, OUTBOX_KIND, mail);
  }
}
