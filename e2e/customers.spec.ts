import {readFile} from 'node:fs/promises';
import {shareFile} from './support/files';
import {expect, test} from './support/fixtures';

test('a customer created at the till is sent with a cash sale', async ({device, owner}) => {
  await owner.post('/titles', {title: 'Middlemarch', priceMinor: 1000, onHand: 3});
  await device.signIn(owner);
  await device.addToBasket('Middlemarch');

  await device.pressButton('Attach customer');
  await device.getField('Name, e-mail or phone').fill('Ann Smith');
  await device.pressButton('New customer');
  await device.pressButton('Add customer');
  await device.getButton('Remove customer').waitFor();
  await device.pressButton(/^Pay /);
  await device.pressButton('Complete sale');

  await expect.poll(async () => (await owner.get('/sales')).items).toMatchObject([{customerName: 'Ann Smith'}]);
});

test('a card payment lowers the balance and the statement is shared', async ({device, owner}) => {
  await owner.post('/customers', {name: 'Abbey School', creditLimitMinor: 5000, openingBalanceMinor: 4500});
  await device.signIn(owner);
  await device.openSection('Customers');
  await device.pressButton(/^Abbey School/);

  await device.pressButton('Record payment');
  await device.pressButton('Card');
  await device.getField('Amount (GBP)').fill('20');
  await device.pressButton('Charge card');
  await expect(device.getField('Balance £25.00')).toBeVisible();

  await device.pressButton('Statement');
  await expect(device.getField('Closing balance £25.00')).toBeVisible();
  const download = await shareFile(device, 'Share PDF');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});
