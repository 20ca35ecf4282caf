import {listCardTransactions, queueCardOutcome, setReaderAvailable} from './support/fakeCardReader';
import {expect, test} from './support/fixtures';

async function startPayment(device, owner, priceMinor) {
  const title = await owner.post('/titles', {title: 'Middlemarch', priceMinor, onHand: 3});
  await device.signIn(owner);
  await device.addToBasket('Middlemarch');
  await device.pressButton(/^Pay /);
  return title;
}

async function payPartByCard(device, digits) {
  await device.pressButton('Split');
  await device.pressKeypad(digits);
  await device.pressButton(/^Pay .*: Card$/);
  await device.getText(/ of .* paid/).waitFor();
}

async function getServerSale(server, owner) {
  const [{id}] = await server.dataSource.query('SELECT id FROM sale');
  return owner.get(`/sales/${id}`);
}

test('acceptance check 5: a declined card shows its message and leaves the sale open', async ({
  device,
  owner,
  server,
}) => {
  await startPayment(device, owner, 1800);
  await queueCardOutcome(device, 'decline');

  await device.pressButton('Card');

  await expect(device.getText('Not enough funds on the card.')).toBeVisible();
  await expect(device.getButton('Try the card again')).toBeEnabled();
  expect(await getServerSale(server, owner)).toMatchObject({status: 'open', payments: [{status: 'failed'}]});
});

test('acceptance check 6: an account refuses 1000 over its limit and accepts 500', async ({device, owner}) => {
  const {id} = await owner.post('/customers', {
    name: 'Abbey School',
    creditLimitMinor: 5000,
    openingBalanceMinor: 4500,
  });
  await startPayment(device, owner, 1000);
  await device.pressButton('Account');
  await device.pressButton(/Abbey School/);

  await device.pressButton('Put £10.00 on account');
  await expect(device.getText(/£5\.00 over/)).toBeVisible();
  await device.pressButton('Put only £5.00 on account');

  await expect(device.getText('£5.00 of £10.00 paid')).toBeVisible();
  expect(await owner.get(`/customers/${id}`)).toMatchObject({balanceMinor: 5000});
});

test('4700 paid with 1500 by card and 5000 in cash gives change of 1800', async ({device, owner, server}) => {
  await startPayment(device, owner, 4700);
  await payPartByCard(device, '1500');

  await device.pressKeypad('5000');
  await device.pressButton('Complete sale');

  await expect(device.getText('Receipt 1 ·')).toBeVisible();
  await expect(device.getField('Change £18.00')).toBeVisible();
  expect(await getServerSale(server, owner)).toMatchObject({
    status: 'paid',
    payments: [
      {tender: 'card', amount: 1500},
      {tender: 'cash', amount: 3200},
    ],
  });
});

test('a reader that charges and then times out is paid once', async ({device, owner}) => {
  await startPayment(device, owner, 1800);
  await queueCardOutcome(device, 'chargeThenTimeout', 1000);
  await device.pressButton('Card');
  await device.getText('Waiting for the card').waitFor();
  await setReaderAvailable(device, false);
  await device.getText('Check the card machine').waitFor();

  await setReaderAvailable(device, true);
  await device.pressButton('Ask the reader again');

  await expect(device.getText('Receipt 1 ·')).toBeVisible();
  expect(await listCardTransactions(device)).toMatchObject([{kind: 'charge', amount: 1800}]);
});

test('a restart during a charge resumes the sale and charges once', async ({device, owner}) => {
  await startPayment(device, owner, 1800);
  await queueCardOutcome(device, 'chargeThenTimeout', 60_000);
  await device.pressButton('Card');
  await device.getText('Waiting for the card').waitFor();

  await device.page.reload();

  await expect(device.getText('Receipt 1 ·')).toBeVisible();
  expect(await listCardTransactions(device)).toMatchObject([{kind: 'charge', amount: 1800}]);
});

test('going back from a part-paid sale refunds the card and keeps the basket', async ({device, owner, server}) => {
  await startPayment(device, owner, 4700);
  await payPartByCard(device, '1500');

  await device.pressButton('Back to basket');
  await device.pressButton('Cancel the sale');
  await device.pressButton('Done');

  await expect(device.getButton('Pay £47.00')).toBeVisible();
  expect(await listCardTransactions(device)).toMatchObject([
    {kind: 'charge', amount: 1500},
    {kind: 'refund', amount: 1500},
  ]);
  expect(await getServerSale(server, owner)).toMatchObject({status: 'voided', refundDue: 0});
});

test('a sale that was set aside offline is cancelled from Sales', async ({device, owner, server}) => {
  await startPayment(device, owner, 4700);
  await payPartByCard(device, '1500');
  await device.page.context().setOffline(true);
  await device.pressButton('Back to basket');
  await device.pressButton('Set aside');
  await device.page.context().setOffline(false);

  await device.openSection('Sales');
  await device.pressButton('Needs attention 1');
  await device.pressButton(/£47\.00/);
  await device.pressButton('Cancel sale');
  await device.pressButton('Cancel the sale');
  await device.pressButton('Done');

  expect(await getServerSale(server, owner)).toMatchObject({status: 'voided', refundDue: 0});
});
