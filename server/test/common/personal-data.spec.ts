import moment from 'moment';
import {SignInCode} from '../../src/auth/sign-in-code.entity.js';
import {SignInService} from '../../src/auth/sign-in.service.js';
import {MailService} from '../../src/mail/mail.service.js';
import {OutboxMessage} from '../../src/outbox/outbox-message.entity.js';
import {OutboxService} from '../../src/outbox/outbox.service.js';
import {setUpServer} from '../support/test-server.js';

const server = setUpServer();

function subtractDays(dayCount) {
  return moment().subtract(dayCount, 'days').toDate();
}

describe('personal data', () => {
  it('is left out of the error of a refused e-mail, which is logged', async () => {
    server.mailCatcher.refusedAddresses.add('ida@example.com');

    const delivery = server.app.get(MailService).sendMail({to: 'ida@example.com', subject: 'Hello', text: 'Hello'});

    await expect(delivery).rejects.toThrow('550 <[address]> is unknown');
  });

  it('is deleted with an expired sign-in code, unless the address is locked', async () => {
    const {manager} = server.dataSource;
    const expiredCode = {codeHash: '', expiresAt: subtractDays(2)};
    await manager.insert(SignInCode, [
      {...expiredCode, email: 'expired@example.com'},
      {...expiredCode, email: 'locked@example.com', lockedUntil: moment().add(15, 'minutes').toDate()},
    ]);

    await server.app.get(SignInService).deleteExpiredCodes();

    expect(await manager.find(SignInCode)).toMatchObject([{email: 'locked@example.com'}]);
  });

  it('is deleted with a failed outbox message after 30 days', async () => {
    const {manager} = server.dataSource;
    await manager.insert(OutboxMessage, [
      {kind: 'mail', payload: {to: 'old@example.com'}, createdAt: subtractDays(31)},
      {kind: 'mail', payload: {to: 'recent@example.com'}, createdAt: subtractDays(29)},
    ]);

    await server.app.get(OutboxService).deleteFailedMessages();

    expect(await manager.find(OutboxMessage)).toMatchObject([{payload: {to: 'recent@example.com'}}]);
  });
});
