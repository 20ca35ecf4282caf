import moment from 'moment';
import {OutboxMessage} from '../../src/outbox/outbox-message.entity.js';
import {OutboxService} from '../../src/outbox/outbox.service.js';
import {WebOrder} from '../../src/web-orders/web-order.entity.js';
import {createTitle} from '../support/factories.js';

export function createWebTitle(client, fields = {}) {
  return createTitle(client, {onWeb: true, onHand: 1, ...fields});
}

export async function getOrder(client, {id}) {
  const response = await client.get(`/web-orders/${id}`).expect(200);
  return response.body;
}

/** Resolves when every queued e-mail and refund has been handled. */
export async function drainOutbox(server) {
  await server.app.get(OutboxService).deliverDueMessages();
  await expect.poll(() => server.dataSource.manager.count(OutboxMessage), {timeout: 20_000}).toBe(0);
}

export function createEmailAddress() {
  return `shopper-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

export async function listMails(server, to) {
  await drainOutbox(server);
  return server.mailCatcher.mails.filter(mail => mail.to === to);
}

export function setOrderAge(server, {id}, minutes) {
  return server.dataSource.manager.update(WebOrder, id, {createdAt: moment().subtract(minutes, 'minutes').toDate()});
}
